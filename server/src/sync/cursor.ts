// A cursor is the time that the server assigns to a stored record version. It is held as
// microseconds since the Unix epoch because a Date keeps only milliseconds.

const MICROSECONDS_PER_MILLISECOND = 1000n;
const MICROSECOND_DIGITS_PATTERN = /\.\d{3}(\d{1,3})/;

export function parseCursor(isoTime: string): bigint {
  const microsecondDigits = MICROSECOND_DIGITS_PATTERN.exec(isoTime)?.[1] ?? '';
  const microseconds = BigInt(microsecondDigits.padEnd(3, '0'));
  return BigInt(Date.parse(isoTime)) * MICROSECONDS_PER_MILLISECOND + microseconds;
}

export function formatCursor(cursor: bigint): string {
  const date = new Date(Number(cursor / MICROSECONDS_PER_MILLISECOND));
  const microsecondDigits = String(cursor % MICROSECONDS_PER_MILLISECOND).padStart(3, '0');
  return date.toISOString().replace('Z', `${microsecondDigits}Z`);
}

/** Returns a cursor above `latestCursor`, even when the clock is behind it. */
export function getNextCursor(latestCursor: bigint, now: Date): bigint {
  const clockCursor = BigInt(now.getTime()) * MICROSECONDS_PER_MILLISECOND;
  return clockCursor > latestCursor ? clockCursor : latestCursor + 1n;
}
