import type {IntervalBounds} from '@domain/insights/timeline';
import type {Flow} from '@domain/ledger/flow';
import type {Timestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {FLOW_EXPRESSION} from './flowExpression';

// These sort before and after every timestamp.
const LOWER_BOUND = '';
const UPPER_BOUND = '~';

/** The earliest `occurredAt` of the currency's non-undone transactions. */
export async function selectEarliestOccurredAt(
  executor: SqlExecutor,
  currencyCode: string,
): Promise<Timestamp | null> {
  const [row] = await executor.execute<{occurredAt: Timestamp}>(
    `SELECT occurred_at AS occurredAt FROM transactions
     WHERE currency_code = ? AND undone = 0 ORDER BY occurred_at LIMIT 1`,
    [currencyCode],
  );
  return row?.occurredAt ?? null;
}

/**
 * One flow per range, in the order of `ranges`. Each range is aggregated in its own subquery,
 * because GROUP BY would sort every transaction first. `LIMIT -1` prevents subquery flattening,
 * which would evaluate FLOW_EXPRESSION once for each use of `flow`.
 */
export async function selectFlows(
  executor: SqlExecutor,
  currencyCode: string,
  ranges: IntervalBounds[],
): Promise<Flow[]> {
  const bounds = ranges.map(({startAt, endAt}) => [startAt ?? LOWER_BOUND, endAt ?? UPPER_BOUND]);
  const rows = await executor.execute<{flowJson: string}>(
    `SELECT (
       SELECT json_object(
         'inflowMinor', COALESCE(SUM(flow) FILTER (WHERE flow > 0), 0),
         'outflowMinor', COALESCE(SUM(-flow) FILTER (WHERE flow < 0), 0)
       )
       FROM (
         SELECT ${FLOW_EXPRESSION} AS flow FROM transactions
         WHERE currency_code = ?
           AND occurred_at >= bounds.value ->> 0 AND occurred_at < bounds.value ->> 1
         LIMIT -1
       )
     ) AS flowJson
     FROM json_each(?) AS bounds ORDER BY bounds.key`,
    [currencyCode, JSON.stringify(bounds)],
  );
  return rows.map(row => JSON.parse(row.flowJson));
}
