import {markAllRecordsPending} from '@db/queries/pendingRecordQueries';
import {deleteAllStagedRecords} from '@db/queries/stagedRecordQueries';
import {upsertSyncState} from '@db/queries/syncStateQueries';
import type {SqlExecutor} from '@platform/DatabaseDriver';

/** Makes the next sync pull every record, and push every record that the server lacks. */
export async function prepareFullResync(executor: SqlExecutor): Promise<void> {
  await upsertSyncState(executor, {cursor: null});
  await deleteAllStagedRecords(executor);
  await markAllRecordsPending(executor);
}
