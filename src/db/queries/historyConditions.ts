import type {HistoryCursor, HistoryFilter} from '@domain/history/history';
import {parseSearchTerms, type SearchTerm} from '@domain/history/searchTerms';
import type {SqlExecutor, SqlValue} from '@platform/DatabaseDriver';

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function joinConditions(conditions: SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: conditions.map(({sql}) => `(${sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(({parameters}) => parameters),
  };
}

// Unlike LIKE, instr has no wildcard characters.
function createSearchCondition({text, amountRanges}: SearchTerm): SqlCondition {
  const noteCondition = {sql: 'instr(search_text, ?) > 0', parameters: [text]};
  const amountConditions = amountRanges.map(({currencyCode, minMinor, maxMinor}) => ({
    sql: 'currency_code = ? AND abs(total_minor) BETWEEN ? AND ?',
    parameters: [currencyCode, minMinor, maxMinor],
  }));
  return joinConditions([noteCondition, ...amountConditions], 'OR');
}

async function selectUsedCurrencyCodes(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{currencyCode: string}>(
    'SELECT DISTINCT currency_code AS currencyCode FROM denominations',
  );
  return rows.map(row => row.currencyCode);
}

/** With a `containerId`, the condition applies to the `container_transactions` view. */
export async function createHistoryCondition(
  executor: SqlExecutor,
  {containerId, type, timeRange, search}: HistoryFilter,
  cursor: HistoryCursor | null = null,
): Promise<SqlCondition> {
  const conditions: SqlCondition[] = [{sql: 'TRUE', parameters: []}];
  if (cursor !== null) {
    conditions.push({
      sql: `(occurred_at, id) ${cursor.direction === 'older' ? '<' : '>'} (?, ?)`,
      parameters: [cursor.occurredAt, cursor.id],
    });
  }
  if (containerId !== null) {
    conditions.push({sql: 'container_id = ?', parameters: [containerId]});
  }
  if (type !== null) {
    conditions.push({sql: 'type = ?', parameters: [type]});
  }
  // The cursor replaces the bound on its side. Given both, SQLite seeks to the bound and scans.
  if (timeRange !== null && cursor?.direction !== 'newer') {
    conditions.push({sql: 'occurred_at >= ?', parameters: [timeRange.start]});
  }
  if (timeRange !== null && cursor?.direction !== 'older') {
    conditions.push({sql: 'occurred_at <= ?', parameters: [timeRange.end]});
  }
  if (search !== null) {
    const currencyCodes = await selectUsedCurrencyCodes(executor);
    const terms = parseSearchTerms(search.text, currencyCodes, search.locale);
    conditions.push(...terms.map(createSearchCondition));
  }
  return joinConditions(conditions, 'AND');
}
