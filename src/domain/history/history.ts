import type {Flow} from '../ledger/flow';
import type {Transaction, TransactionType} from '../ledger/transaction';
import type {UndoBlocker} from '../ledger/undo';
import type {BreakdownLine} from './breakdown';
import type {TimeRange} from './period';

/** A null field restricts nothing. */
export interface HistoryFilter {
  containerId: string | null;
  type: TransactionType | null;
  timeRange: TimeRange | null;
  /** `locale` decides how an amount in `text` is read. */
  search: {text: string; locale: string} | null;
}

/** Selects the transactions on one side of the transaction with this sort key, excluding it. */
export interface HistoryCursor extends Pick<Transaction, 'occurredAt' | 'id'> {
  direction: 'older' | 'newer';
}

export interface HistoryEntry extends Transaction {
  isUndoable: boolean;
}

export interface HistoryPage {
  /** Newest first by `occurredAt`, then by id. */
  entries: HistoryEntry[];
  newerCursor: HistoryCursor | null;
  olderCursor: HistoryCursor | null;
}

export interface FlowTotal extends Flow {
  currencyCode: string;
  /** Includes the transactions that are not flows. */
  transactionCount: number;
}

export interface TransactionDetail extends Transaction {
  lines: BreakdownLine[];
  undoBlocker: UndoBlocker | null;
}

export function createCursor(
  transaction: Transaction | undefined,
  direction: HistoryCursor['direction'],
): HistoryCursor | null {
  return transaction ? {direction, occurredAt: transaction.occurredAt, id: transaction.id} : null;
}

export function countTransactions(totals: FlowTotal[]): number {
  return totals.reduce((sum, total) => sum + total.transactionCount, 0);
}
