import {INITIAL_SYNC_STATE, type SyncState} from '@domain/sync/syncState';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {selectValues, upsertValues} from './keyValueQueries';

export function selectSyncState(executor: SqlExecutor): Promise<SyncState> {
  return selectValues(executor, 'sync_state', INITIAL_SYNC_STATE);
}

export function upsertSyncState(executor: SqlExecutor, changes: Partial<SyncState>): Promise<void> {
  return upsertValues(executor, 'sync_state', changes);
}
