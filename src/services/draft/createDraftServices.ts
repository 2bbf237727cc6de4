import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

export function createDraftServices(_database: Database, _platform: PlatformServices) {
  return {};
}
