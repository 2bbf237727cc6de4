import {deleteStagedRecords} from '@db/queries/stagedRecordQueries';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {forEachStagedBatch} from './forEachStagedBatch';
import {mergeContainers} from './mergeContainers';
import {mergeDenominations} from './mergeDenominations';
import type {MergeProgressListener, MergeResult} from './mergeResult';
import {mergeStagedTransactions} from './mergeStagedTransactions';

/** Merges every readable staged record and updates the holdings. Unreadable ones stay staged. */
export async function mergeStagedRecords(
  executor: SqlExecutor,
  onProgress: MergeProgressListener,
): Promise<MergeResult> {
  const result: MergeResult = {changeCount: 0, recordError: undefined};
  await forEachStagedBatch(executor, {isTransaction: false}, async batch => {
    result.changeCount += await mergeContainers(executor, batch.containers);
    result.changeCount += await mergeDenominations(executor, batch.denominations);
    result.recordError ??= batch.errors[0];
    await deleteStagedRecords(executor, [...batch.sequencesByEntityId.values()]);
  });

  const transactionResult = await mergeStagedTransactions(executor, onProgress);
  return {
    changeCount: result.changeCount + transactionResult.changeCount,
    recordError: result.recordError ?? transactionResult.recordError,
  };
}
