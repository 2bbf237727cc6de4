import {SPACING, TYPOGRAPHY} from '@theme';

import {estimateWidthEm} from './estimateWidthEm';

export const COLUMN_GAP = 8;

// A cell's border and padding, and the gap after its badge.
const CELL_INSET = 22;
const BADGE_INSET = 15;
const MIN_BADGE_WIDTH = 50;
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = TYPOGRAPHY.label.fontSize;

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
