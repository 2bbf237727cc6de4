import type {CurrencyTotal} from '@domain/ledger/container';
import {createHolding, type Holding, type SignedHolding} from '@domain/ledger/holding';
import type {Transaction} from '@domain/ledger/transaction';
import type {SqlExecutor, SqlValue} from '@platform/DatabaseDriver';

import {createPlaceholders} from '../createPlaceholders';
import {insertRows} from '../insertRows';
import {DENOMINATION_COLUMNS, type DenominationRow, toDenomination} from './denominationQueries';

export function selectSignedHoldings(
  executor: SqlExecutor,
  containerIds: string[],
): Promise<SignedHolding[]> {
  return executor.execute(
    `SELECT container_id AS containerId, denomination_id AS denominationId,
       signed_count AS signedCount
     FROM holdings
     WHERE container_id IN (${createPlaceholders(containerIds)}) AND signed_count != 0
     ORDER BY container_id, denomination_id`,
    containerIds,
  );
}

/** Bills before coins, by descending value. */
export async function selectHoldings(
  executor: SqlExecutor,
  containerId: string,
): Promise<Holding[]> {
  const rows = await executor.execute<DenominationRow & {signedCount: number}>(
    `SELECT ${DENOMINATION_COLUMNS}, signed_count AS signedCount
     FROM holdings JOIN denominations ON id = denomination_id
     WHERE container_id = ? AND signed_count != 0
     ORDER BY kind, value_minor DESC`,
    [containerId],
  );
  return rows.map(({signedCount, ...row}) => createHolding(toDenomination(row), signedCount));
}

interface ContainerTotalRow extends CurrencyTotal {
  containerId: string;
  minSignedCount: number;
}

/** One row per container and currency that has a count or a shortfall. */
export function selectContainerTotals(executor: SqlExecutor): Promise<ContainerTotalRow[]> {
  return executor.execute(
    `SELECT container_id AS containerId, currency_code AS currencyCode,
       SUM(MAX(signed_count, 0) * value_minor) AS totalMinor, MIN(signed_count) AS minSignedCount
     FROM holdings JOIN denominations ON id = denomination_id
     WHERE signed_count != 0
     GROUP BY container_id, currency_code`,
  );
}

export function applyHoldingChanges(
  executor: SqlExecutor,
  changes: SignedHolding[],
): Promise<void> {
  return insertRows(
    executor,
    values => `
      INSERT INTO holdings (container_id, denomination_id, signed_count) VALUES ${values}
      ON CONFLICT (container_id, denomination_id)
      DO UPDATE SET signed_count = signed_count + excluded.signed_count`,
    changes.map(change => [change.containerId, change.denominationId, change.signedCount]),
  );
}

export async function deleteHoldings(executor: SqlExecutor, containerId: string): Promise<void> {
  await executor.execute('DELETE FROM holdings WHERE container_id = ?', [containerId]);
}

type RecountRow = Pick<Transaction, 'id' | 'createdAt' | 'occurredAt'>;

export async function selectLatestRecount(
  executor: SqlExecutor,
  containerId: string,
  currencyCode: string,
): Promise<RecountRow | null> {
  const [row] = await executor.execute<RecountRow>(
    `SELECT id, created_at AS createdAt, occurred_at AS occurredAt FROM transactions
     WHERE target_container_id = ? AND currency_code = ? AND type = 'recount' AND undone = 0
     ORDER BY created_at DESC, id DESC LIMIT 1`,
    [containerId, currencyCode],
  );
  return row ?? null;
}

/**
 * Inserts the holdings of the live containers, summed over the transactions that match
 * `conditionSql`. A non-undone recount contributes what it counted, and overrides the transactions
 * created before it. `sides` stands in for the `container_transactions` view, through which SQLite
 * would read every page of a large ledger once per container.
 */
async function insertComputedHoldings(
  executor: SqlExecutor,
  conditionSql: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  await executor.execute(
    `WITH sides (sign) AS (VALUES (-1), (1))
     INSERT INTO holdings (container_id, denomination_id, signed_count)
     SELECT containers.id, denomination_id,
       SUM(sign * IIF(direction = 'sourceToTarget', quantity, -quantity))
     FROM transactions AS entry
     CROSS JOIN sides
     CROSS JOIN containers
       ON containers.id = IIF(sign = 1, target_container_id, source_container_id)
     CROSS JOIN transaction_lines ON transaction_id = entry.id
     WHERE ${conditionSql} AND deleted_at IS NULL AND undone = 0
       AND (type != 'recount' OR direction = 'sourceToTarget')
       AND NOT EXISTS (
         SELECT 1 FROM transactions AS recount
         WHERE recount.type = 'recount' AND recount.undone = 0
           AND recount.target_container_id = containers.id
           AND recount.currency_code = entry.currency_code
           AND (recount.created_at, recount.id) > (entry.created_at, entry.id)
       )
     GROUP BY containers.id, denomination_id`,
    parameters,
  );
}

/** Recomputes a live container's holdings in one currency, reading from its latest recount on. */
export async function rebuildHoldings(
  executor: SqlExecutor,
  containerId: string,
  currencyCode: string,
): Promise<void> {
  const recount = await selectLatestRecount(executor, containerId, currencyCode);
  await executor.execute(
    `DELETE FROM holdings
     WHERE container_id = ?
       AND denomination_id IN (SELECT id FROM denominations WHERE currency_code = ?)`,
    [containerId, currencyCode],
  );
  // The unary plus keeps SQLite from choosing the index on currency_code.
  await insertComputedHoldings(
    executor,
    `(source_container_id = ? OR target_container_id = ?) AND entry.created_at >= ?
       AND containers.id = ? AND +entry.currency_code = ?`,
    [containerId, containerId, recount?.createdAt ?? '', containerId, currencyCode],
  );
}

/** Recomputes the holdings of every live container. It reads every transaction. */
export async function rebuildAllHoldings(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM holdings');
  await insertComputedHoldings(executor, 'TRUE');
}
