import {selectAllContainers} from '@db/queries/containerQueries';
import {selectAllDenominations} from '@db/queries/denominationQueries';
import {selectLocalVersions} from '@db/queries/mergeQueries';
import {countStagedTransactions, deleteStagedRecords} from '@db/queries/stagedRecordQueries';
import {upsertTransactions} from '@db/queries/transactionQueries';
import {isContainerLive} from '@domain/ledger/container';
import {isTransactionConsistent} from '@domain/ledger/entitySchemas';
import {getContainerIds, type TransactionWithLines} from '@domain/ledger/transaction';
import {UnreadableRecordError} from '@domain/sync/errors';
import {mergeTransaction} from '@domain/sync/merge';
import {planMerge} from '@domain/sync/planMerge';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {applyMergePlan} from './applyMergePlan';
import {forEachStagedBatch} from './forEachStagedBatch';
import {HoldingUpdater} from './HoldingUpdater';
import type {MergeProgressListener, MergeResult} from './mergeResult';

async function readReferences(executor: SqlExecutor) {
  const containers = await selectAllContainers(executor);
  const denominations = await selectAllDenominations(executor);
  const liveContainers = containers.filter(isContainerLive);
  return {
    containerIds: new Set(containers.map(({id}) => id)),
    liveContainerIds: new Set(liveContainers.map(({id}) => id)),
    denominationsById: new Map(denominations.map(denomination => [denomination.id, denomination])),
  };
}

/** Resolves with the number of transactions that changed. */
async function mergeTransactions(
  executor: SqlExecutor,
  remoteTransactions: TransactionWithLines[],
  holdingUpdater: HoldingUpdater,
): Promise<number> {
  const localTransactions = await selectLocalVersions(executor, remoteTransactions);
  const plan = planMerge(localTransactions, remoteTransactions, mergeTransaction);
  await applyMergePlan(executor, 'transaction', plan, upsertTransactions);
  for (const change of plan.changes) {
    await holdingUpdater.addChange(change);
  }
  return plan.changes.length;
}

/**
 * Skips a transaction whose references have not arrived, which leaves it staged. Drops one whose
 * containers are all deleted.
 */
export async function mergeStagedTransactions(
  executor: SqlExecutor,
  onProgress: MergeProgressListener,
): Promise<MergeResult> {
  const result: MergeResult = {changeCount: 0, recordError: undefined};
  const totalCount = await countStagedTransactions(executor);
  if (totalCount === 0) {
    return result;
  }
  const {containerIds, liveContainerIds, denominationsById} = await readReferences(executor);
  const holdingUpdater = new HoldingUpdater(executor, liveContainerIds);
  let completedCount = 0;

  function hasReferences(transaction: TransactionWithLines): boolean {
    return (
      getContainerIds(transaction).every(id => containerIds.has(id)) &&
      transaction.lines.every(line => denominationsById.has(line.denominationId))
    );
  }

  function hasLiveContainer(transaction: TransactionWithLines): boolean {
    return getContainerIds(transaction).some(id => liveContainerIds.has(id));
  }

  await forEachStagedBatch(executor, {isTransaction: true}, async batch => {
    onProgress(completedCount, totalCount);
    const resolvedTransactions = batch.transactions.filter(hasReferences);
    const validTransactions = resolvedTransactions.filter(transaction =>
      isTransactionConsistent(transaction, denominationsById),
    );
    result.changeCount += await mergeTransactions(
      executor,
      validTransactions.filter(hasLiveContainer),
      holdingUpdater,
    );
    await deleteStagedRecords(
      executor,
      validTransactions.flatMap(({id}) => batch.sequencesByEntityId.get(id) ?? []),
    );

    result.recordError ??= batch.errors[0];
    if (validTransactions.length < resolvedTransactions.length) {
      result.recordError ??= new UnreadableRecordError('transaction fields are inconsistent');
    }
    completedCount += batch.transactions.length;
  });
  await holdingUpdater.saveHoldings();
  return result;
}
