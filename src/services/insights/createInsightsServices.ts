import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {InsightsService} from './InsightsService';

export function createInsightsServices(database: Database, platform: PlatformServices) {
  return {insightsService: new InsightsService(database, platform.clock)};
}
