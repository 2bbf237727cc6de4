import type {DeletionNotice} from '@domain/sync/syncState';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';
import {insertRows} from '../insertRows';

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
