import type {UnknownAction} from '@reduxjs/toolkit';

import type {JoinPreview, JoinStrategy} from '@domain/sync/joinPreview';
import type {SyncAccountInput, SyncEvent} from '@domain/sync/syncState';
import type {Unsubscribe} from '@platform/PlatformServices';

import {baseApi, LEDGER_TAGS} from '../baseApi';
import type {AppThunk} from '../createStore';
import {syncProgressed, syncStarted, syncStopped} from '../slices/syncSlice';

// These are plain thunks because an endpoint would delay every invalidation while it waits for the
// network, and would keep its argument, the sync key, in the store.

function toAction(event: SyncEvent): UnknownAction {
  switch (event.type) {
    case 'started':
      return syncStarted();
    case 'progressed':
      return syncProgressed(event.progress);
    case 'stopped':
      return syncStopped(event.error);
    case 'ledgerChanged':
      return baseApi.util.invalidateTags([...LEDGER_TAGS]);
    case 'overviewChanged':
      return baseApi.util.invalidateTags(['Sync']);
  }
}

export function startAutoSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {autoSyncService, syncEvents}) => {
    const unsubscribeFromEvents = syncEvents.subscribe(event => dispatch(toAction(event)));
    const unsubscribeFromTriggers = autoSyncService.subscribeToTriggers();
    return () => {
      unsubscribeFromTriggers();
      unsubscribeFromEvents();
    };
  };
}

export function requestSync(): AppThunk {
  return (_dispatch, _getState, {syncService}) => syncService.syncInBackground();
}

export function setSyncEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {syncService}) =>
    isEnabled ? syncService.enableSync() : syncService.disableSync();
}

export function disconnectDevice(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {syncService}) => syncService.disconnect();
}

export function deleteSyncAccount(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {syncService}) => syncService.deleteAccount();
}

export function startSync(input: Omit<SyncAccountInput, 'syncCode'>): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {syncSetupService}) => syncSetupService.startSync(input);
}

export function prepareJoin(input: SyncAccountInput): AppThunk<Promise<JoinPreview>> {
  return (_dispatch, _getState, {syncSetupService}) => syncSetupService.prepareJoin(input);
}

export function completeJoin(strategy: JoinStrategy): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {syncSetupService}) => syncSetupService.completeJoin(strategy);
}

export function cancelSyncSetup(): AppThunk {
  return (_dispatch, _getState, {syncSetupService}) => syncSetupService.cancelSetup();
}
