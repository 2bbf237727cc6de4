import {type DeletionNotice, INITIAL_SYNC_STATE, type SyncState} from '@domain/sync/syncStatus';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders, insertRows} from '../insertRows';
import {selectValues, upsertValues} from './keyValueQueries';

export function selectSyncState(executor: SqlExecutor): Promise<SyncState> {
  return selectValues(executor, 'sync_state', INITIAL_SYNC_STATE);
}

export function upsertSyncState(executor: SqlExecutor, changes: Partial<SyncState>): Promise<void> {
  return upsertValues(executor, 'sync_state', changes);
}

export async function selectDeletionNotices(executor: SqlExecutor): Promise<DeletionNotice[]> {
  const rows = await executor.execute<Omit<DeletionNotice, 'totals'> & {totalsJson: string}>(
    `SELECT container_id AS containerId, container_name AS containerName, totals_json AS totalsJson
     FROM deletion_notices ORDER BY rowid`,
  );
  return rows.map(({totalsJson, ...row}) => ({...row, totals: JSON.parse(totalsJson)}));
}

export function insertDeletionNotices(
  executor: SqlExecutor,
  notices: DeletionNotice[],
): Promise<void> {
  return insertRows(
    executor,
    values => `
      INSERT OR REPLACE INTO deletion_notices (container_id, container_name, totals_json)
      VALUES ${values}`,
    notices.map(notice => [
      notice.containerId,
      notice.containerName,
      JSON.stringify(notice.totals),
    ]),
  );
}

export async function deleteDeletionNotices(
  executor: SqlExecutor,
  containerIds: string[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM deletion_notices WHERE container_id IN (${createPlaceholders(containerIds)})`,
    containerIds,
  );
}

export async function deleteAllDeletionNotices(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM deletion_notices');
}
