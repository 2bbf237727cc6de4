import {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {createBackupServices} from './backup/createBackupServices';
import {createDraftServices} from './draft/createDraftServices';
import {createHistoryServices} from './history/createHistoryServices';
import {createInsightsServices} from './insights/createInsightsServices';
import {createLockServices} from './lock/createLockServices';
import {createSyncServices} from './sync/createSyncServices';
import {ContainerService} from './ledger/ContainerService';
import {DenominationService} from './ledger/DenominationService';
import {LedgerService} from './ledger/LedgerService';
import {SettingsService} from './settings/SettingsService';
import {StorageService} from './storage/StorageService';

export function createServices(platform: PlatformServices, database = new Database()) {
  const storageService = new StorageService(database, platform);
  const syncServices = createSyncServices(database, platform);
  return {
    containerService: new ContainerService(database, platform.clock),
    denominationService: new DenominationService(database, platform.clock),
    ledgerService: new LedgerService(database, platform.clock),
    settingsService: new SettingsService(database),
    storageService,
    ...syncServices,
    ...createBackupServices(database, platform, {storageService, ...syncServices}),
    ...createDraftServices(database, platform),
    ...createHistoryServices(database, platform),
    ...createInsightsServices(database, platform),
    ...createLockServices(database, platform, storageService),
  };
}

export type Services = ReturnType<typeof createServices>;
