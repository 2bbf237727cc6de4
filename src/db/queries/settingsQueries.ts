import {DEFAULT_SETTINGS, type Settings} from '@domain/settings';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {insertRows} from '../insertRows';

export async function selectSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.execute<{name: string; valueJson: string}>(
    'SELECT name, value_json AS valueJson FROM settings',
  );
  const storedEntries = rows.map(row => [row.name, JSON.parse(row.valueJson)]);
  return {...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries)};
}

export function upsertSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return insertRows(
    executor,
    values => `INSERT OR REPLACE INTO settings (name, value_json) VALUES ${values}`,
    Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}
