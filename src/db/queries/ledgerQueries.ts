import type {SqlExecutor} from '@platform/DatabaseDriver';

/** Leaves no deleted container behind, so a later sync deletes nothing on other devices. */
export async function deleteAllRecords(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM holdings');
  await executor.execute('DELETE FROM transaction_lines');
  await executor.execute('DELETE FROM transactions');
  await executor.execute('DELETE FROM containers');
  await executor.execute('DELETE FROM denominations');
}
