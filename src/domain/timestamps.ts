/** ISO 8601 in UTC with milliseconds, so text order equals time order. */
export type Timestamp = string;

export const EPOCH_TIMESTAMP: Timestamp = toTimestamp(0);

export function toTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** The later of `nowMs` and 1 ms after `previous`, so that a wrong clock reorders nothing. */
export function getNextTimestamp(nowMs: number, previous: Timestamp): Timestamp {
  return toTimestamp(Math.max(nowMs, Date.parse(previous) + 1));
}

/** Orders entities by `createdAt`, then by id. */
export function getCreationSortKey({createdAt, id}: {createdAt: Timestamp; id: string}): string {
  return createdAt + id;
}
