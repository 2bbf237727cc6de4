import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import type {StorageService} from '../storage/StorageService';
import type {SyncService} from '../sync/SyncService';
import {BackupExportService} from './BackupExportService';
import {BackupImportService} from './BackupImportService';

export function createBackupServices(
  database: Database,
  platform: PlatformServices,
  {storageService, syncService}: {storageService: StorageService; syncService: SyncService},
) {
  return {
    backupExportService: new BackupExportService(database, platform),
    backupImportService: new BackupImportService(database, platform, storageService, syncService),
  };
}
