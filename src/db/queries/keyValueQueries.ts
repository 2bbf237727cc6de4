import type {SqlExecutor} from '@platform/DatabaseDriver';

import {insertRows} from '../insertRows';

type KeyValueTableName = 'settings' | 'sync_state';

/** A name that has no row takes its value from `defaultValues`. */
export async function selectValues<Values extends object>(
  executor: SqlExecutor,
  tableName: KeyValueTableName,
  defaultValues: Values,
): Promise<Values> {
  const rows = await executor.execute<{name: string; valueJson: string}>(
    `SELECT name, value_json AS valueJson FROM ${tableName}`,
  );
  const storedEntries = rows.map(row => [row.name, JSON.parse(row.valueJson)]);
  return {...defaultValues, ...Object.fromEntries(storedEntries)};
}

export function upsertValues(
  executor: SqlExecutor,
  tableName: KeyValueTableName,
  changes: Record<string, unknown>,
): Promise<void> {
  return insertRows(
    executor,
    // An unchanged value dirties no page, so that an idle poll needs no disk flush for its cursor.
    values => `
      INSERT INTO ${tableName} (name, value_json) VALUES ${values}
      ON CONFLICT (name) DO UPDATE SET value_json = excluded.value_json
      WHERE value_json != excluded.value_json`,
    Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}
