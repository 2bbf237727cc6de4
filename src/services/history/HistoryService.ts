import type {Database} from '@db/Database';
import {
  selectBreakdownLines,
  selectFlowTotals,
  selectHistoryTransactions,
} from '@db/queries/historyQueries';
import {selectSignedHoldings} from '@db/queries/holdingQueries';
import {
  selectLatestTransactionIds,
  selectTransactionsWithLines,
} from '@db/queries/transactionQueries';
import {
  createCursor,
  type FlowTotal,
  type HistoryCursor,
  type HistoryEntry,
  type HistoryFilter,
  type HistoryPage,
  type TransactionDetail,
} from '@domain/history/history';
import {getContainerIds, type Transaction} from '@domain/ledger/transaction';
import {findUndoBlocker} from '@domain/ledger/undo';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {readTransaction} from '../ledger/readTransaction';
import {readUndoContext} from '../ledger/undoContext';

const PAGE_SIZE = 50;

/** Reads lines and holdings only for the transactions that are the latest of a container. */
async function addUndoEligibility(
  executor: SqlExecutor,
  transactions: Transaction[],
): Promise<HistoryEntry[]> {
  const latestTransactionIds = await selectLatestTransactionIds(executor);
  const latestIds = new Set(latestTransactionIds.values());
  const candidateIds = transactions.map(({id}) => id).filter(id => latestIds.has(id));
  const candidates = await selectTransactionsWithLines(executor, candidateIds);
  const holdings = await selectSignedHoldings(executor, candidates.flatMap(getContainerIds));
  const undoableIds = candidates
    .filter(candidate => findUndoBlocker(candidate, {latestTransactionIds, holdings}) === null)
    .map(({id}) => id);
  return transactions.map(transaction => ({
    ...transaction,
    isUndoable: undoableIds.includes(transaction.id),
  }));
}

export class HistoryService {
  constructor(private readonly database: Database) {}

  /** A null `cursor` selects the newest page. */
  getPage(filter: HistoryFilter, cursor: HistoryCursor | null): Promise<HistoryPage> {
    return this.database.read(async executor => {
      // The extra row shows whether another page follows in the cursor's direction.
      const rows = await selectHistoryTransactions(executor, filter, cursor, PAGE_SIZE + 1);
      const hasMoreRows = rows.length > PAGE_SIZE;
      const entries = await addUndoEligibility(executor, rows.slice(0, PAGE_SIZE));

      const isAscending = cursor?.direction === 'newer';
      if (isAscending) {
        entries.reverse();
      }
      const hasNewerPage = isAscending ? hasMoreRows : cursor !== null;
      const hasOlderPage = isAscending || hasMoreRows;
      return {
        entries,
        newerCursor: hasNewerPage ? createCursor(entries[0], 'newer') : null,
        olderCursor: hasOlderPage ? createCursor(entries.at(-1), 'older') : null,
      };
    });
  }

  getFlowTotals(filter: HistoryFilter): Promise<FlowTotal[]> {
    return this.database.read(executor => selectFlowTotals(executor, filter));
  }

  getTransaction(transactionId: string): Promise<TransactionDetail> {
    return this.database.read(async executor => {
      const transaction = await readTransaction(executor, transactionId);
      const linesById = await selectBreakdownLines(executor, [transactionId]);
      return {
        ...transaction,
        lines: linesById.get(transactionId) ?? [],
        undoBlocker: findUndoBlocker(transaction, await readUndoContext(executor, transaction)),
      };
    });
  }
}
