import {selectSignedHoldings} from '@db/queries/holdingQueries';
import {selectLatestTransactionIds} from '@db/queries/transactionQueries';
import {getContainerIds, type Transaction} from '@domain/ledger/transaction';
import type {UndoContext} from '@domain/ledger/undo';
import type {SqlExecutor} from '@platform/DatabaseDriver';

export async function readUndoContext(
  executor: SqlExecutor,
  transaction: Transaction,
): Promise<UndoContext> {
  return {
    latestTransactionIds: await selectLatestTransactionIds(executor),
    holdings: await selectSignedHoldings(executor, getContainerIds(transaction)),
  };
}
