import {CREATE_LEDGER} from './001_createLedger';

/** Versions are consecutive from 1. A released migration never changes. */
export const MIGRATIONS = [{version: 1, statements: CREATE_LEDGER}];
