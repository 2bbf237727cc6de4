import type {RecordCounts} from '@domain/backup/backup';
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

export async function selectRecordCounts(executor: SqlExecutor): Promise<RecordCounts> {
  const [counts] = await executor.execute<RecordCounts>(
    `SELECT (SELECT COUNT(*) FROM containers WHERE deleted_at IS NULL) AS containerCount,
       (SELECT COUNT(*) FROM transactions) AS transactionCount`,
  );
  return counts ?? {containerCount: 0, transactionCount: 0};
}
