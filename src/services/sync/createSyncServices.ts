import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {AutoSyncService} from './AutoSyncService';
import {SyncEventEmitter} from './SyncEventEmitter';
import {SyncOverviewService} from './SyncOverviewService';
import {SyncService} from './SyncService';
import {SyncSetupService} from './SyncSetupService';

export function createSyncServices(database: Database, platform: PlatformServices) {
  const syncEvents = new SyncEventEmitter();
  const context = {database, platform, syncEvents};
  const syncService = new SyncService(context);
  return {
    autoSyncService: new AutoSyncService(context, syncService),
    syncEvents,
    syncOverviewService: new SyncOverviewService(context),
    syncService,
    syncSetupService: new SyncSetupService(context, syncService),
  };
}
