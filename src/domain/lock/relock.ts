const BACKGROUND_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Both clocks count, because one stops while the device sleeps and the user can set the other. */
export function isRelockRequired(leftAt: ClockReading, returnedAt: ClockReading): boolean {
  const wallElapsedMs = returnedAt.wallTimeMs - leftAt.wallTimeMs;
  const monotonicElapsedMs = returnedAt.monotonicTimeMs - leftAt.monotonicTimeMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) > BACKGROUND_TIMEOUT_MS;
}
