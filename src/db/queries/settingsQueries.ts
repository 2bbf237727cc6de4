import {DEFAULT_SETTINGS, type Settings} from '@domain/settings';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {selectValues, upsertValues} from './keyValueQueries';

export function selectSettings(executor: SqlExecutor): Promise<Settings> {
  return selectValues(executor, 'settings', DEFAULT_SETTINGS);
}

export function upsertSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return upsertValues(executor, 'settings', changes);
}
