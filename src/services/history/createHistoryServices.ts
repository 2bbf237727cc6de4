import type {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {ExportService} from '../export/ExportService';
import {HistoryService} from './HistoryService';

export function createHistoryServices(database: Database, platform: PlatformServices) {
  return {
    historyService: new HistoryService(database),
    exportService: new ExportService(database, platform),
  };
}
