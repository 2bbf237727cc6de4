import type {RecordCounts} from '@domain/backup/backup';
import type {Timestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

/** The live containers, and the deleted ones that a transfer refers to. */
export async function selectExportedContainerIds(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM containers
     WHERE deleted_at IS NULL
       OR EXISTS (SELECT 1 FROM container_transactions WHERE container_id = containers.id)`,
  );
  return new Set(rows.map(row => row.id));
}

export async function selectAllTransactionIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{id: string}>('SELECT id FROM transactions ORDER BY id');
  return rows.map(row => row.id);
}

export async function selectRecordCounts(executor: SqlExecutor): Promise<RecordCounts> {
  const [counts] = await executor.execute<RecordCounts>(
    `SELECT (SELECT COUNT(*) FROM containers WHERE deleted_at IS NULL) AS containerCount,
       (SELECT COUNT(*) FROM transactions) AS transactionCount`,
  );
  return counts ?? {containerCount: 0, transactionCount: 0};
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

/** Leaves no deleted container behind, so a later sync deletes nothing on other devices. */
export async function deleteAllRecords(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM holdings');
  await executor.execute('DELETE FROM transaction_lines');
  await executor.execute('DELETE FROM transactions');
  await executor.execute('DELETE FROM containers');
  await executor.execute('DELETE FROM denominations');
}
