import type {BreakdownLine} from '@domain/history/breakdown';
import type {FlowTotal, HistoryCursor, HistoryFilter} from '@domain/history/history';
import type {Transaction} from '@domain/ledger/transaction';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';
import {CONTAINER_FLOW_EXPRESSION, FLOW_EXPRESSION} from './flowExpression';
import {createHistoryCondition} from './historyConditions';
import {toTransaction, TRANSACTION_COLUMNS, type TransactionRow} from './transactionQueries';

export interface TransactionWithFlow extends Transaction {
  /** The signed flow into the filter's container, or into all live containers. */
  flowMinor: number;
}

function getHistorySource({containerId}: HistoryFilter) {
  return containerId === null
    ? {table: 'transactions', flowSql: FLOW_EXPRESSION}
    : {table: 'container_transactions', flowSql: CONTAINER_FLOW_EXPRESSION};
}

/** The `limit` transactions beyond `cursor`, nearest first. A null cursor starts at the newest. */
export async function selectHistoryTransactions(
  executor: SqlExecutor,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
  limit: number,
): Promise<TransactionWithFlow[]> {
  const {table, flowSql} = getHistorySource(filter);
  const condition = await createHistoryCondition(executor, filter, cursor);
  const order = cursor?.direction === 'newer' ? 'ASC' : 'DESC';
  const rows = await executor.execute<TransactionRow & {flowMinor: number}>(
    `SELECT ${TRANSACTION_COLUMNS}, ${flowSql} AS flowMinor FROM ${table}
     WHERE ${condition.sql}
     ORDER BY occurred_at ${order}, id ${order} LIMIT ?`,
    [...condition.parameters, limit],
  );
  return rows.map(row => ({...toTransaction(row), flowMinor: row.flowMinor}));
}

/**
 * One row per currency that has a matching transaction, the most frequent currency first. The inner
 * ORDER BY, which `LIMIT -1` preserves, selects the index that the history page has already cached.
 */
export async function selectFlowTotals(
  executor: SqlExecutor,
  filter: HistoryFilter,
): Promise<FlowTotal[]> {
  const {table, flowSql} = getHistorySource(filter);
  const condition = await createHistoryCondition(executor, filter);
  return executor.execute(
    `SELECT currency_code AS currencyCode, COUNT(*) AS transactionCount,
       SUM(MAX(flow_minor, 0)) AS inflowMinor, SUM(MAX(-flow_minor, 0)) AS outflowMinor
     FROM (
       SELECT currency_code, ${flowSql} AS flow_minor FROM ${table}
       WHERE ${condition.sql} ORDER BY occurred_at LIMIT -1
     )
     GROUP BY currency_code ORDER BY transactionCount DESC, currency_code`,
    condition.parameters,
  );
}

/** By transaction id: its lines, bills before coins, by descending value. */
export async function selectBreakdownLines(
  executor: SqlExecutor,
  transactionIds: string[],
): Promise<Map<string, BreakdownLine[]>> {
  const rows = await executor.execute<BreakdownLine & {transactionId: string}>(
    `SELECT transaction_id AS transactionId, denomination_id AS denominationId, direction, quantity,
       currency_code AS currencyCode, kind, line.value_minor AS valueMinor
     FROM transaction_lines AS line
     CROSS JOIN denominations ON denominations.id = denomination_id
     WHERE transaction_id IN (${createPlaceholders(transactionIds)})
     ORDER BY kind, valueMinor DESC`,
    transactionIds,
  );

  const linesById = new Map<string, BreakdownLine[]>(transactionIds.map(id => [id, []]));
  for (const row of rows) {
    linesById.get(row.transactionId)?.push(row);
  }
  return linesById;
}
