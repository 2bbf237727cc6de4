import {CREATE_LEDGER} from './001_createLedger';
import {CREATE_HISTORY_INDEXES} from './002_createHistoryIndexes';
import {CREATE_INSIGHTS_INDEXES} from './003_createInsightsIndexes';
import {CREATE_DRAFTS} from './004_createDrafts';
import {CREATE_SYNC} from './005_createSync';

/** Versions are consecutive from 1. A released migration never changes. */
export const MIGRATIONS = [
  {version: 1, statements: CREATE_LEDGER},
  {version: 2, statements: CREATE_HISTORY_INDEXES},
  {version: 3, statements: CREATE_INSIGHTS_INDEXES},
  {version: 4, statements: CREATE_DRAFTS},
  {version: 5, statements: CREATE_SYNC},
];
