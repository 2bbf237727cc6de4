import type {Denomination} from '../ledger/denomination';
import {EPOCH_TIMESTAMP, getNextTimestamp} from '../timestamps';

/** Turns imported denominations into edits that win a sync merge and remove no stored value. */
export function createDenominationEdits(
  importedDenominations: Denomination[],
  storedDenominations: Denomination[],
  nowMs: number,
): Denomination[] {
  const storedUpdatedAtById = new Map(
    storedDenominations.map(({id, updatedAt}) => [id, updatedAt]),
  );
  return importedDenominations
    .filter(({id, deletedAt}) => deletedAt === null || !storedUpdatedAtById.has(id))
    .map(denomination => {
      const storedUpdatedAt = storedUpdatedAtById.get(denomination.id) ?? EPOCH_TIMESTAMP;
      return {...denomination, updatedAt: getNextTimestamp(nowMs, storedUpdatedAt)};
    });
}
