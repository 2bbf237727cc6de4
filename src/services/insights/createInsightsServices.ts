import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

export function createInsightsServices(_database: Database, _platform: PlatformServices) {
  return {};
}
