import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import type {StorageService} from '../storage/StorageService';
import type {createSyncServices} from '../sync/createSyncServices';

export function createBackupServices(
  _database: Database,
  _platform: PlatformServices,
  _dependencies: {storageService: StorageService} & ReturnType<typeof createSyncServices>,
) {
  return {};
}
