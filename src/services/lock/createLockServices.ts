import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import type {StorageService} from '../storage/StorageService';

export function createLockServices(
  _database: Database,
  _platform: PlatformServices,
  _storageService: StorageService,
) {
  return {};
}
