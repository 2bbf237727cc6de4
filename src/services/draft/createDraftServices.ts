import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {DraftService} from './DraftService';

export function createDraftServices(database: Database, _platform: PlatformServices) {
  return {draftService: new DraftService(database)};
}
