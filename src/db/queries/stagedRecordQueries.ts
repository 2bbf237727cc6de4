import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';
import {insertRows} from '../insertRows';

interface StagedRecord {
  /** Increases in the order of staging. */
  sequence: number;
  recordId: string;
  /** Null when decryption failed. */
  plaintext: string | null;
}

/** A record replaces the staged version with the same `recordId`. */
export function upsertStagedRecords(
  executor: SqlExecutor,
  records: Omit<StagedRecord, 'sequence'>[],
): Promise<void> {
  return insertRows(
    executor,
    values => `INSERT OR REPLACE INTO staged_records (record_id, plaintext) VALUES ${values}`,
    records.map(record => [record.recordId, record.plaintext]),
  );
}

export function selectStagedRecords(
  executor: SqlExecutor,
  page: {isTransaction: boolean; afterSequence: number; limit: number},
): Promise<Omit<StagedRecord, 'recordId'>[]> {
  return executor.execute(
    `SELECT sequence, plaintext FROM staged_records
     WHERE is_transaction = ? AND sequence > ? ORDER BY sequence LIMIT ?`,
    [Number(page.isTransaction), page.afterSequence, page.limit],
  );
}

export async function countStagedTransactions(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{rowCount: number}>(
    'SELECT COUNT(*) AS rowCount FROM staged_records WHERE is_transaction = 1',
  );
  return row?.rowCount ?? 0;
}

export async function deleteStagedRecords(
  executor: SqlExecutor,
  sequences: number[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM staged_records WHERE sequence IN (${createPlaceholders(sequences)})`,
    sequences,
  );
}

export async function deleteAllStagedRecords(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM staged_records');
}
