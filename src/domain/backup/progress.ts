/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** A listener for a step that spans `startFraction` to `endFraction` of a larger task. */
export function createStepListener(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return fraction => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
