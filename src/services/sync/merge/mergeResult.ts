import type {RecordError} from '@domain/sync/syncEntity';

export interface MergeResult {
  /** The number of entities whose fields changed on this device. */
  changeCount: number;
  /** Why the first unreadable record stays staged. */
  recordError: RecordError | undefined;
}

/** Receives counts of staged transactions. Throwing from it aborts the merge. */
export type MergeProgressListener = (completedCount: number, totalCount: number) => void;
