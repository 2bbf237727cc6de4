import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import type {SyncEventEmitter} from './SyncEventEmitter';

/** The dependencies that the sync services share. */
export interface SyncContext {
  database: Database;
  platform: PlatformServices;
  syncEvents: SyncEventEmitter;
}
