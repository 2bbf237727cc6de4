import {
  applyHoldingChanges,
  rebuildHoldings,
  selectLatestRecount,
} from '@db/queries/holdingQueries';
import {getHoldingDeltas} from '@domain/ledger/holding';
import {getContainerIds, type TransactionWithLines} from '@domain/ledger/transaction';
import type {MergeChange} from '@domain/sync/planMerge';
import {getCreationSortKey} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

/** What a merge does to the holdings of one container in one currency. */
interface HoldingUpdate {
  containerId: string;
  currencyCode: string;
  /** The sort key of the latest recount, which overrides every transaction that sorts lower. */
  recountSortKey: string;
  isRebuildRequired: boolean;
  signedCountsByDenominationId: Map<string, number>;
}

/**
 * Collects the effect of merged transactions on the holdings. A rebuild reads a container's history,
 * so only a recount that is new or newly undone causes one.
 */
export class HoldingUpdater {
  private readonly updates = new Map<string, HoldingUpdate>();

  constructor(
    private readonly executor: SqlExecutor,
    private readonly liveContainerIds: ReadonlySet<string>,
  ) {}

  async addChange({local, merged}: MergeChange<TransactionWithLines>): Promise<void> {
    const wasCounted = local !== undefined && !local.undone;
    const isCounted = !merged.undone;
    if (wasCounted === isCounted) {
      return;
    }
    for (const containerId of getContainerIds(merged)) {
      if (this.liveContainerIds.has(containerId)) {
        addTransaction(await this.getUpdate(containerId, merged.currencyCode), merged);
      }
    }
  }

  async saveHoldings(): Promise<void> {
    for (const {containerId, currencyCode, ...update} of this.updates.values()) {
      if (update.isRebuildRequired) {
        await rebuildHoldings(this.executor, containerId, currencyCode);
      } else {
        const changes = Array.from(
          update.signedCountsByDenominationId,
          ([denominationId, signedCount]) => ({containerId, denominationId, signedCount}),
        );
        await applyHoldingChanges(this.executor, changes);
      }
    }
  }

  private async getUpdate(containerId: string, currencyCode: string): Promise<HoldingUpdate> {
    let update = this.updates.get(containerId + currencyCode);
    if (update === undefined) {
      const recount = await selectLatestRecount(this.executor, containerId, currencyCode);
      update = {
        containerId,
        currencyCode,
        recountSortKey: recount === null ? '' : getCreationSortKey(recount),
        isRebuildRequired: false,
        signedCountsByDenominationId: new Map(),
      };
      this.updates.set(containerId + currencyCode, update);
    }
    return update;
  }
}

/** `transaction` is either new and not undone, or newly undone. */
function addTransaction(update: HoldingUpdate, transaction: TransactionWithLines): void {
  if (transaction.type === 'recount') {
    update.isRebuildRequired = true;
  }
  if (update.isRebuildRequired || getCreationSortKey(transaction) < update.recountSortKey) {
    return;
  }
  const signedCounts = update.signedCountsByDenominationId;
  const changes = getHoldingDeltas(transaction).filter(
    change => change.containerId === update.containerId,
  );
  for (const {denominationId, signedCount} of changes) {
    signedCounts.set(denominationId, (signedCounts.get(denominationId) ?? 0) + signedCount);
  }
}
