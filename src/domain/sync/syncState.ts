import type {ErrorPayload} from '../AppError';
import type {CurrencyTotal} from '../ledger/container';
import type {Timestamp} from '../timestamps';

export type SyncStatus = 'off' | 'idle' | 'syncing' | 'error';

/** The stored state of this device's sync. */
export interface SyncState {
  isEnabled: boolean;
  /** Set when the server refuses the token. No request follows until sync is turned on again. */
  isAccountMissing: boolean;
  isCodeSaved: boolean;
  cursor: string | null;
  lastSyncAt: Timestamp | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isEnabled: false,
  isAccountMissing: false,
  isCodeSaved: false,
  cursor: null,
  lastSyncAt: null,
};

/** A container that another device deleted, as this device last saw it. */
export interface DeletionNotice {
  containerId: string;
  containerName: string;
  totals: CurrencyTotal[];
}

/** What a device needs to reach an account. `syncCode` is in its canonical form. */
export interface SyncAccountInput {
  serverUrl: string;
  syncCode: string;
  syncKey: string;
}

export interface SyncConnection extends Pick<
  SyncState,
  'isEnabled' | 'isCodeSaved' | 'lastSyncAt'
> {
  serverUrl: string;
  syncCode: string;
}

export interface SyncOverview {
  /** Null while the device has no credentials. */
  connection: SyncConnection | null;
  deletionNotices: DeletionNotice[];
}

export interface SyncProgress {
  phase: 'pull' | 'merge' | 'push';
  completedCount: number;
  /** Null in the pull phase, because the server reports no total. */
  totalCount: number | null;
}

export type SyncEvent =
  | {type: 'started'}
  | {type: 'progressed'; progress: SyncProgress}
  /** `error` is null after a success or a cancellation. */
  | {type: 'stopped'; error: ErrorPayload | null}
  | {type: 'ledgerChanged'}
  | {type: 'overviewChanged'};
