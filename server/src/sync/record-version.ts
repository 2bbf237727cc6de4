/** In merge order: a later state replaces an earlier one. */
export const RECORD_STATES = ['active', 'undone', 'deleted'] as const;

export type RecordState = (typeof RECORD_STATES)[number];

export interface RecordVersion {
  state: RecordState;
  /** Always UTC with milliseconds, so string order is chronological order. */
  updatedAt: string;
}

export interface StoredVersion extends RecordVersion {
  id: string;
  byteCount: number;
}
