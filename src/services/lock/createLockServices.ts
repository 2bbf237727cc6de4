import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import type {StorageService} from '../storage/StorageService';
import {LockService} from './LockService';

export function createLockServices(
  database: Database,
  platform: PlatformServices,
  _storageService: StorageService,
) {
  return {lockService: new LockService(database, platform.secretStore, platform.clock)};
}
