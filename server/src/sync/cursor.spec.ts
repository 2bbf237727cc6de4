import {formatCursor, getNextCursor, parseCursor} from './cursor';

describe('parseCursor', () => {
  it.each([
    ['1970-01-01T00:00:01Z', 1_000_000n],
    ['1970-01-01T00:00:01.5Z', 1_500_000n],
    ['1970-01-01T00:00:01.002Z', 1_002_000n],
    ['1970-01-01T00:00:01.0023Z', 1_002_300n],
    ['1970-01-01T00:00:01.002003Z', 1_002_003n],
    ['1970-01-01T00:00:01.999999999Z', 1_999_999n],
    ['1970-01-01T01:00:01.002003+01:00', 1_002_003n],
  ])('converts %s to %s microseconds', (isoTime, expected) => {
    expect(parseCursor(isoTime)).toBe(expected);
  });
});

describe('formatCursor', () => {
  it.each([
    [0n, '1970-01-01T00:00:00.000000Z'],
    [1_002_003n, '1970-01-01T00:00:01.002003Z'],
    [1_798_761_599_999_999n, '2026-12-31T23:59:59.999999Z'],
  ])('formats %s microseconds as %s', (cursor, expected) => {
    expect(formatCursor(cursor)).toBe(expected);
  });
});

describe('getNextCursor', () => {
  const now = new Date(5);

  it('returns the clock time when it is after latestCursor', () => {
    expect(getNextCursor(4000n, now)).toBe(5000n);
  });

  it('adds a microsecond when the clock equals latestCursor', () => {
    expect(getNextCursor(5000n, now)).toBe(5001n);
  });

  it('adds a microsecond when the clock is before latestCursor', () => {
    expect(getNextCursor(9000n, now)).toBe(9001n);
  });
});
