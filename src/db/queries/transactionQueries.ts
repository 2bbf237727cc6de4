import type {Transaction, TransactionLine, TransactionWithLines} from '@domain/ledger/transaction';
import {normalizeSearchText} from '@domain/searchText';
import {EPOCH_TIMESTAMP, type Timestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';
import {insertRows, type UpsertOptions} from '../insertRows';

export type TransactionRow = Omit<Transaction, 'undone'> & {undone: number};

export const TRANSACTION_COLUMNS = `id, type, source_container_id AS sourceContainerId,
  target_container_id AS targetContainerId, occurred_at AS occurredAt, created_at AS createdAt,
  total_minor AS totalMinor, currency_code AS currencyCode, note, undone, undone_at AS undoneAt,
  updated_at AS updatedAt`;

const LINE_COLUMNS = `id, transaction_id AS transactionId, denomination_id AS denominationId,
  value_minor AS valueMinor, quantity, direction`;

export function toTransaction(row: TransactionRow): Transaction {
  return {...row, undone: row.undone === 1};
}

/** Reads up to a few thousand transactions, ordered by `createdAt`. Missing ids are skipped. */
export async function selectTransactionsWithLines(
  executor: SqlExecutor,
  transactionIds: string[],
): Promise<TransactionWithLines[]> {
  const placeholders = createPlaceholders(transactionIds);
  const rows = await executor.execute<TransactionRow>(
    `SELECT ${TRANSACTION_COLUMNS} FROM transactions
     WHERE id IN (${placeholders}) ORDER BY created_at, id`,
    transactionIds,
  );
  const lines = await executor.execute<TransactionLine>(
    `SELECT ${LINE_COLUMNS} FROM transaction_lines
     WHERE transaction_id IN (${placeholders}) ORDER BY transaction_id, line_index`,
    transactionIds,
  );

  const transactionsById = new Map<string, TransactionWithLines>(
    rows.map(row => [row.id, {...toTransaction(row), lines: []}]),
  );
  for (const line of lines) {
    transactionsById.get(line.transactionId)?.lines.push(line);
  }
  return [...transactionsById.values()];
}

/** The newest `createdAt` in the containers, or the epoch when they have no transaction. */
export async function selectLatestCreatedAt(
  executor: SqlExecutor,
  containerIds: string[],
): Promise<Timestamp> {
  const [row] = await executor.execute<{createdAt: Timestamp | null}>(
    `SELECT MAX((
       SELECT created_at FROM container_transactions
       WHERE container_id = containers.id ORDER BY created_at DESC LIMIT 1
     )) AS createdAt
     FROM containers WHERE id IN (${createPlaceholders(containerIds)})`,
    containerIds,
  );
  return row?.createdAt ?? EPOCH_TIMESTAMP;
}

/** By live container id: its latest non-undone transaction by `createdAt`, or null. */
export async function selectLatestTransactionIds(
  executor: SqlExecutor,
): Promise<Map<string, string | null>> {
  const rows = await executor.execute<{containerId: string; transactionId: string | null}>(
    `SELECT id AS containerId, (
       SELECT id FROM (
         SELECT id, created_at FROM container_transactions
         WHERE container_id = containers.id AND undone = 0
         ORDER BY created_at DESC, id DESC LIMIT 1
       )
     ) AS transactionId
     FROM containers WHERE deleted_at IS NULL`,
  );
  return new Map(rows.map(row => [row.containerId, row.transactionId]));
}

/** On an existing transaction, only the note, the undo state and `updatedAt` change. */
export async function upsertTransactions(
  executor: SqlExecutor,
  transactions: TransactionWithLines[],
  {isPending = true}: UpsertOptions = {},
): Promise<void> {
  await insertRows(
    executor,
    values => `
      INSERT INTO transactions (id, type, source_container_id, target_container_id, occurred_at,
        created_at, total_minor, currency_code, note, search_text, undone, undone_at, updated_at,
        is_pending)
      VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET note = excluded.note, search_text = excluded.search_text,
        undone = excluded.undone, undone_at = excluded.undone_at, updated_at = excluded.updated_at,
        is_pending = excluded.is_pending`,
    transactions.map(transaction => [
      transaction.id,
      transaction.type,
      transaction.sourceContainerId,
      transaction.targetContainerId,
      transaction.occurredAt,
      transaction.createdAt,
      transaction.totalMinor,
      transaction.currencyCode,
      transaction.note,
      transaction.note === null ? null : normalizeSearchText(transaction.note),
      Number(transaction.undone),
      transaction.undoneAt,
      transaction.updatedAt,
      Number(isPending),
    ]),
  );
  await insertRows(
    executor,
    values => `
      INSERT INTO transaction_lines (transaction_id, line_index, id, denomination_id, value_minor,
        quantity, direction)
      VALUES ${values}
      ON CONFLICT (transaction_id, line_index) DO NOTHING`,
    transactions.flatMap(transaction =>
      transaction.lines.map((line, lineIndex) => [
        line.transactionId,
        lineIndex,
        line.id,
        line.denominationId,
        line.valueMinor,
        line.quantity,
        line.direction,
      ]),
    ),
  );
}

/** Deletes the transactions whose containers are all deleted, with their lines. */
export async function deleteOrphanedTransactions(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    `WITH deleted_containers AS (SELECT id FROM containers WHERE deleted_at IS NOT NULL)
     DELETE FROM transactions
     WHERE (source_container_id IN deleted_containers OR target_container_id IN deleted_containers)
       AND COALESCE(source_container_id, target_container_id) IN deleted_containers
       AND COALESCE(target_container_id, source_container_id) IN deleted_containers`,
  );
}

export async function selectAllTransactionIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{id: string}>('SELECT id FROM transactions ORDER BY id');
  return rows.map(row => row.id);
}
