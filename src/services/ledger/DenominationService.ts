import type {Database} from '@db/Database';
import {
  selectDenominations,
  selectUsedCustomDenominationIds,
  upsertDenominations,
} from '@db/queries/denominationQueries';
import {
  compareDenominations,
  createDenomination,
  type Denomination,
  type DenominationListItem,
  type FaceValue,
  getDenominationId,
  getMissingCatalogDenominations,
  MAX_CUSTOM_VALUE_MINOR,
} from '@domain/ledger/denomination';
import {
  DenominationNotFoundError,
  DenominationNotRemovableError,
  DuplicateDenominationError,
} from '@domain/ledger/errors';
import {assertPositiveAmount} from '@domain/ledger/validation';
import {getNextTimestamp, toTimestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';
import type {Clock} from '@platform/PlatformServices';

import {ensureCatalogDenominations} from './catalogDenominations';

async function findDenomination(executor: SqlExecutor, faceValue: FaceValue) {
  const denominations = await ensureCatalogDenominations(executor, faceValue.currencyCode);
  const denominationId = getDenominationId(faceValue);
  return denominations.find(({id}) => id === denominationId);
}

async function getDenomination(executor: SqlExecutor, faceValue: FaceValue) {
  const denomination = await findDenomination(executor, faceValue);
  if (denomination === undefined) {
    throw new DenominationNotFoundError(getDenominationId(faceValue));
  }
  return denomination;
}

export class DenominationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Catalog and custom values, hidden ones included. Bills before coins, by descending value. */
  listDenominations(currencyCode: string): Promise<DenominationListItem[]> {
    return this.database.read(async executor => {
      const stored = await selectDenominations(executor, currencyCode);
      const usedIds = await selectUsedCustomDenominationIds(executor, currencyCode);
      // A value that one device removed while another used it stays, hidden.
      return [...stored, ...getMissingCatalogDenominations(currencyCode, stored)]
        .filter(({id, deletedAt}) => deletedAt === null || usedIds.includes(id))
        .map(denomination => ({
          ...denomination,
          hidden: denomination.hidden || denomination.deletedAt !== null,
          isRemovable: denomination.isCustom && !usedIds.includes(denomination.id),
        }))
        .sort(compareDenominations);
    });
  }

  /** Adds a custom value. A hidden or removed denomination of that value becomes visible instead. */
  addDenomination(faceValue: FaceValue): Promise<Denomination> {
    return this.database.write(async executor => {
      assertPositiveAmount(faceValue.valueMinor, MAX_CUSTOM_VALUE_MINOR);
      const existing = await findDenomination(executor, faceValue);
      if (existing?.deletedAt === null && !existing.hidden) {
        throw new DuplicateDenominationError(existing.id);
      }
      const denomination =
        existing ?? createDenomination(faceValue, {isCustom: true, hidden: false});
      return this.saveChanges(executor, denomination, {hidden: false, deletedAt: null});
    });
  }

  setDenominationHidden(faceValue: FaceValue, hidden: boolean): Promise<Denomination> {
    return this.database.write(async executor => {
      const denomination = await getDenomination(executor, faceValue);
      return this.saveChanges(executor, denomination, {hidden, deletedAt: null});
    });
  }

  removeDenomination(faceValue: FaceValue): Promise<Denomination> {
    return this.database.write(async executor => {
      const denomination = await getDenomination(executor, faceValue);
      const usedIds = await selectUsedCustomDenominationIds(executor, faceValue.currencyCode);
      if (!denomination.isCustom || usedIds.includes(denomination.id)) {
        throw new DenominationNotRemovableError(denomination.id);
      }
      const deletedAt = toTimestamp(this.clock.getWallTimeMs());
      return this.saveChanges(executor, denomination, {deletedAt});
    });
  }

  private async saveChanges(
    executor: SqlExecutor,
    denomination: Denomination,
    changes: Partial<Denomination>,
  ): Promise<Denomination> {
    const updatedAt = getNextTimestamp(this.clock.getWallTimeMs(), denomination.updatedAt);
    const updated = {...denomination, ...changes, updatedAt};
    await upsertDenominations(executor, [updated]);
    return updated;
  }
}
