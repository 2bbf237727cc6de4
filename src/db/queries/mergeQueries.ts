import type {TransactionWithLines} from '@domain/ledger/transaction';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';
import {toTransaction, TRANSACTION_COLUMNS, type TransactionRow} from './transactionQueries';

/** Lines are immutable, so each local version shares the `lines` array of its remote version. */
export async function selectLocalVersions(
  executor: SqlExecutor,
  remoteTransactions: TransactionWithLines[],
): Promise<TransactionWithLines[]> {
  const linesById = new Map(remoteTransactions.map(({id, lines}) => [id, lines]));
  const ids = [...linesById.keys()];
  const rows = await executor.execute<TransactionRow>(
    `SELECT ${TRANSACTION_COLUMNS} FROM transactions WHERE id IN (${createPlaceholders(ids)})`,
    ids,
  );
  return rows.map(row => ({...toTransaction(row), lines: linesById.get(row.id) ?? []}));
}
