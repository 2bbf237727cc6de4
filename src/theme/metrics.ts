export const SPACING = {gutter: 16, gap: 12};

export const RADIUS = {bar: 28, card: 20, control: 16};

export const SIZES = {control: 52, touchTarget: 44, chip: 36};

export const SHADOWS = {
  card: '0 2px 10px rgba(11, 10, 92, 0.04)',
  segment: '0 1px 4px rgba(11, 10, 92, 0.14)',
  floating: '0 8px 24px rgba(5, 5, 30, 0.22)',
};
