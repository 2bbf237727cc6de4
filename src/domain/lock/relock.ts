const BACKGROUND_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Both clocks count, because one stops while the device sleeps and the user can set the other. */
export function isRelockRequired(
  backgroundedAt: ClockReading,
  foregroundedAt: ClockReading,
): boolean {
  const wallElapsedMs = foregroundedAt.wallTimeMs - backgroundedAt.wallTimeMs;
  const monotonicElapsedMs = foregroundedAt.monotonicTimeMs - backgroundedAt.monotonicTimeMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) > BACKGROUND_TIMEOUT_MS;
}
