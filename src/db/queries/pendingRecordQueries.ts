import type {EntityType} from '@domain/sync/syncEntity';
import type {Timestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';

const TABLE_NAMES: Record<EntityType, string> = {
  container: 'containers',
  denomination: 'denominations',
  transaction: 'transactions',
};

export async function hasPendingRecords(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM containers WHERE is_pending = 1
     UNION ALL SELECT 1 FROM denominations WHERE is_pending = 1
     UNION ALL SELECT 1 FROM transactions WHERE is_pending = 1
     LIMIT 1`,
  );
  return rows.length > 0;
}

/** Transactions are ordered by `createdAt`. */
export async function selectPendingIds(executor: SqlExecutor, type: EntityType): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM ${TABLE_NAMES[type]} WHERE is_pending = 1
     ORDER BY ${type === 'transaction' ? 'created_at, id' : 'id'}`,
  );
  return rows.map(row => row.id);
}

export async function updatePendingFlags(
  executor: SqlExecutor,
  type: EntityType,
  ids: string[],
  isPending: boolean,
): Promise<void> {
  if (ids.length > 0) {
    await executor.execute(
      `UPDATE ${TABLE_NAMES[type]} SET is_pending = ? WHERE id IN (${createPlaceholders(ids)})`,
      [Number(isPending), ...ids],
    );
  }
}

export async function markAllRecordsPending(executor: SqlExecutor): Promise<void> {
  for (const tableName of Object.values(TABLE_NAMES)) {
    await executor.execute(`UPDATE ${tableName} SET is_pending = 1 WHERE is_pending = 0`);
  }
}

/** Whether a record that the sync server lacks was last changed strictly between the two times. */
export async function hasPendingChangeBetween(
  executor: SqlExecutor,
  startAt: Timestamp,
  endAt: Timestamp,
): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM (
       SELECT updated_at FROM containers WHERE is_pending = 1
       UNION ALL SELECT updated_at FROM denominations WHERE is_pending = 1
       UNION ALL SELECT updated_at FROM transactions WHERE is_pending = 1
     )
     WHERE updated_at > ? AND updated_at < ? LIMIT 1`,
    [startAt, endAt],
  );
  return rows.length > 0;
}
