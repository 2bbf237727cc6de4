/** The distance from the top of a line or bar chart to its largest value. */
export const PLOT_TOP_PADDING = 8;

/** Removes the axes, labels and scrolling of a gifted-charts line chart. */
export const BARE_PLOT_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  endSpacing: 0,
  yAxisExtraHeight: PLOT_TOP_PADDING,
};

/** gifted-charts renders unlabeled pressable views, which a screen reader must skip. */
export const HIDDEN_FROM_SCREEN_READER = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
} as const;

const DIMMED_ALPHA_HEX = '4D';

/** Dims `hexColor` while an item other than the one at `index` is selected. */
export function getFillColor(
  hexColor: string,
  index: number,
  selectedIndex: number | null,
): string {
  return selectedIndex === null || selectedIndex === index ? hexColor : hexColor + DIMMED_ALPHA_HEX;
}
