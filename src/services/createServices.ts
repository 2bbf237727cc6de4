import {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {BackupExportService} from './backup/BackupExportService';
import {BackupImportService} from './backup/BackupImportService';
import {DraftService} from './draft/DraftService';
import {CsvExportService} from './export/CsvExportService';
import {HistoryService} from './history/HistoryService';
import {InsightsService} from './insights/InsightsService';
import {ContainerService} from './ledger/ContainerService';
import {DenominationService} from './ledger/DenominationService';
import {LedgerService} from './ledger/LedgerService';
import {LockService} from './lock/LockService';
import {SettingsService} from './settings/SettingsService';
import {StorageService} from './storage/StorageService';
import {createSyncServices} from './sync/createSyncServices';

export function createServices(platform: PlatformServices, database = new Database()) {
  const {clock, secretStore} = platform;
  const storageService = new StorageService(database, platform);
  const syncServices = createSyncServices(database, platform);
  const {syncService} = syncServices;
  return {
    backupExportService: new BackupExportService(database, platform),
    backupImportService: new BackupImportService(database, platform, storageService, syncService),
    containerService: new ContainerService(database, clock),
    csvExportService: new CsvExportService(database, platform),
    denominationService: new DenominationService(database, clock),
    draftService: new DraftService(database),
    historyService: new HistoryService(database),
    insightsService: new InsightsService(database, clock),
    ledgerService: new LedgerService(database, clock),
    lockService: new LockService(database, secretStore, clock),
    settingsService: new SettingsService(database),
    storageService,
    ...syncServices,
  };
}

export type Services = ReturnType<typeof createServices>;
