import {SPACING, TYPOGRAPHY} from '@theme';

export const COLUMN_GAP = 8;

// A cell's border and padding, and the gap after its badge.
const CELL_INSET = 22;
const BADGE_INSET = 15;
const MIN_BADGE_WIDTH = 50;
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = TYPOGRAPHY.label.fontSize;
const CHARACTER_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.28;
const SEPARATORS = /[.,\s]/g;

interface GridMetrics {
  windowWidth: number;
  fontScale: number;
  columnCount: number;
}

export interface SubtotalLayout {
  /** The subtotal has a line of its own under the badge. */
  isSubtotalBelow: boolean;
  /** The width available to the subtotal, divided by the font scale. */
  subtotalWidth: number;
}

// An estimate avoids a second layout pass on each press of a stepper.
function estimateWidthEm(text: string): number {
  const characterCount = text.replace(SEPARATORS, '').length;
  return characterCount * CHARACTER_WIDTH_EM + (text.length - characterCount) * SEPARATOR_WIDTH_EM;
}

/** Places the subtotal beside the badge if `subtotalText` fits there at the smallest font size. */
export function getSubtotalLayout(
  badgeText: string,
  subtotalText: string,
  {windowWidth, fontScale, columnCount}: GridMetrics,
): SubtotalLayout {
  const gridWidth = windowWidth - 2 * SPACING.gutter - (columnCount - 1) * COLUMN_GAP;
  const lineWidth = gridWidth / columnCount - CELL_INSET;
  const badgeTextWidth = estimateWidthEm(badgeText) * TYPOGRAPHY.caption.fontSize * fontScale;
  const remainingWidth = lineWidth - Math.max(badgeTextWidth + BADGE_INSET, MIN_BADGE_WIDTH);
  const isSubtotalBelow =
    estimateWidthEm(subtotalText) * MIN_FONT_SIZE * fontScale > remainingWidth;
  return {
    isSubtotalBelow,
    subtotalWidth: (isSubtotalBelow ? lineWidth : remainingWidth) / fontScale,
  };
}

export function getSubtotalFontSize(subtotalText: string, subtotalWidth: number): number {
  const fittingSize = subtotalWidth / estimateWidthEm(subtotalText);
  return Math.min(Math.max(fittingSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
}
