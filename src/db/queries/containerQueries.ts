import type {Container} from '@domain/ledger/container';
import type {Timestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {insertRows, type UpsertOptions} from '../insertRows';

const CONTAINER_COLUMNS = `id, name, currency_code AS currencyCode, sort_index AS sortIndex, icon,
  color, goal_minor AS goalMinor, created_at AS createdAt, updated_at AS updatedAt,
  deleted_at AS deletedAt`;

/** Includes deleted containers. */
export function selectAllContainers(executor: SqlExecutor): Promise<Container[]> {
  return executor.execute(`SELECT ${CONTAINER_COLUMNS} FROM containers ORDER BY sort_index, id`);
}

export function selectLiveContainers(executor: SqlExecutor): Promise<Container[]> {
  return executor.execute(
    `SELECT ${CONTAINER_COLUMNS} FROM containers WHERE deleted_at IS NULL ORDER BY sort_index, id`,
  );
}

/** By live container id: the currency of its earliest transaction, or null when it has none. */
export async function selectEarliestCurrencyCodes(
  executor: SqlExecutor,
): Promise<Map<string, string | null>> {
  const rows = await executor.execute<{id: string; currencyCode: string | null}>(
    `SELECT id, (
       SELECT currency_code FROM (
         SELECT currency_code, created_at, id FROM container_transactions
         WHERE container_id = containers.id ORDER BY created_at, id LIMIT 1
       )
     ) AS currencyCode
     FROM containers WHERE deleted_at IS NULL`,
  );
  return new Map(rows.map(row => [row.id, row.currencyCode]));
}

export async function selectLatestMovementAt(
  executor: SqlExecutor,
  containerId: string,
): Promise<Timestamp | null> {
  const [row] = await executor.execute<{occurredAt: Timestamp}>(
    `SELECT occurred_at AS occurredAt FROM container_transactions
     WHERE container_id = ? AND type != 'recount' AND undone = 0
     ORDER BY occurred_at DESC LIMIT 1`,
    [containerId],
  );
  return row?.occurredAt ?? null;
}

export function upsertContainers(
  executor: SqlExecutor,
  containers: Container[],
  {isPending = true}: UpsertOptions = {},
): Promise<void> {
  return insertRows(
    executor,
    values => `
      INSERT INTO containers (id, name, currency_code, sort_index, icon, color, goal_minor,
        created_at, updated_at, deleted_at, is_pending)
      VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, currency_code = excluded.currency_code,
        sort_index = excluded.sort_index, icon = excluded.icon, color = excluded.color,
        goal_minor = excluded.goal_minor, updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at, is_pending = excluded.is_pending`,
    containers.map(container => [
      container.id,
      container.name,
      container.currencyCode,
      container.sortIndex,
      container.icon,
      container.color,
      container.goalMinor,
      container.createdAt,
      container.updatedAt,
      container.deletedAt,
      Number(isPending),
    ]),
  );
}
