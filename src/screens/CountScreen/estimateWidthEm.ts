const CHARACTER_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.28;

/** Estimates the width of an amount in tabular figures, which avoids a second layout pass. */
export function estimateWidthEm(text: string): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  return (text.length - separatorCount) * CHARACTER_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}
