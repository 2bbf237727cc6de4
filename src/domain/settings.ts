import type {MovementType} from './count/draft';
import type {Timestamp} from './timestamps';

export type Appearance = 'system' | 'light' | 'dark';
export type Language = 'en' | 'es';
export type LockMode = 'none' | 'biometric' | 'pin';

/** Settings belong to one device. They are neither exported nor synced. */
export interface Settings {
  appearance: Appearance;
  language: Language | 'system';
  areAmountsHidden: boolean;
  /** Where the bottom bar's center button opens the Count screen. */
  lastCount: {containerId: string; type: MovementType} | null;
  lockMode: LockMode;
  failedPinAttempts: number;
  lockoutUntil: Timestamp | null;
  lastExportAt: Timestamp | null;
  isProtectionOfferDismissed: boolean;
  backupReminderDismissedAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  language: 'system',
  areAmountsHidden: false,
  lastCount: null,
  lockMode: 'none',
  failedPinAttempts: 0,
  lockoutUntil: null,
  lastExportAt: null,
  isProtectionOfferDismissed: false,
  backupReminderDismissedAt: null,
};
