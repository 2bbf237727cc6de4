import {RECORD_STATES, type RecordVersion, type StoredVersion} from './record-version';
import type {SyncRecord} from './sync.dto';

interface MergePlan {
  /** The pushed records that are new or replace a stored version. */
  newerRecords: SyncRecord[];
  /** The net change of the account's ciphertext size; negative when it shrinks. */
  addedByteCount: number;
}

function isNewerVersion(pushed: RecordVersion, stored: RecordVersion): boolean {
  if (pushed.state === stored.state) {
    return pushed.updatedAt > stored.updatedAt;
  }
  return RECORD_STATES.indexOf(pushed.state) > RECORD_STATES.indexOf(stored.state);
}

export function planMerge(
  pushedRecords: SyncRecord[],
  storedVersions: ReadonlyMap<string, StoredVersion>,
): MergePlan {
  const newerRecords: SyncRecord[] = [];
  let addedByteCount = 0;
  for (const record of pushedRecords) {
    const stored = storedVersions.get(record.id);
    if (!stored || isNewerVersion(record, stored)) {
      newerRecords.push(record);
      addedByteCount += Buffer.byteLength(record.ciphertext, 'base64') - (stored?.byteCount ?? 0);
    }
  }
  return {newerRecords, addedByteCount};
}
