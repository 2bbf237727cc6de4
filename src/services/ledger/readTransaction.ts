import {selectTransactionsWithLines} from '@db/queries/transactionQueries';
import {TransactionNotFoundError} from '@domain/ledger/errors';
import type {TransactionWithLines} from '@domain/ledger/transaction';
import type {SqlExecutor} from '@platform/DatabaseDriver';

export async function readTransaction(
  executor: SqlExecutor,
  transactionId: string,
): Promise<TransactionWithLines> {
  const [transaction] = await selectTransactionsWithLines(executor, [transactionId]);
  if (transaction === undefined) {
    throw new TransactionNotFoundError(transactionId);
  }
  return transaction;
}
