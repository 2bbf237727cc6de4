import {compare, hash} from 'bcryptjs';

import type {Database} from '@db/Database';
import {StorageFullError} from '@db/errors';
import {selectSettings, upsertSettings} from '@db/queries/settingsQueries';
import {getErrorMessage} from '@domain/AppError';
import {
  InvalidPinError,
  PinAttemptNotStoredError,
  PinHashUnreadableError,
  PinLockoutError,
  WrongPinError,
} from '@domain/lock/errors';
import {
  createLockoutState,
  getLockoutDurationMs,
  getRemainingLockoutMs,
  INITIAL_LOCKOUT_STATE,
} from '@domain/lock/lockout';
import {isValidPin} from '@domain/lock/pin';
import type {LockMode, Settings} from '@domain/settings';
import type {Clock} from '@platform/PlatformServices';
import type {SecretStore} from '@platform/SecretStore';

// About 200 ms on Hermes, during which nothing renders. Each increment doubles that.
const BCRYPT_COST = 7;

/** Owns the lock mode, the PIN and its lockout. */
export class LockService {
  constructor(
    private readonly database: Database,
    private readonly secretStore: SecretStore,
    private readonly clock: Clock,
  ) {}

  /** Stores `pin` and makes it the lock. The caller has authenticated with the current lock. */
  async setPin(pin: string): Promise<void> {
    if (!isValidPin(pin)) {
      throw new InvalidPinError();
    }
    // A bcrypt hash contains its random salt.
    const pinHash = await hash(pin, BCRYPT_COST);
    // Overwriting a secret is not atomic. Without the copy, an interruption would leave no PIN.
    await this.secretStore.setSecret('replacementPinHash', pinHash);
    await this.secretStore.setSecret('pinHash', pinHash);
    await this.secretStore.deleteSecret('replacementPinHash');

    // A changed PIN is already in effect, so a failed write must not report it as unchanged.
    const {lockMode} = await this.database.read(selectSettings);
    if (lockMode !== 'pin') {
      await this.updateSettings({lockMode: 'pin', ...INITIAL_LOCKOUT_STATE});
    }
  }

  /** Switches to a mode without a PIN. The caller has authenticated with the current lock. */
  async setLockMode(lockMode: Exclude<LockMode, 'pin'>): Promise<void> {
    await this.updateSettings({lockMode});
    await this.secretStore.deleteSecret('pinHash');
    await this.secretStore.deleteSecret('replacementPinHash');
  }

  /** Resolves only when `pin` is correct and no lockout is in effect. */
  async verifyPin(pin: string): Promise<void> {
    const pinHash = await this.getPinHash();
    try {
      // Stored before the comparison, so that process termination or a full disk cannot leave an
      // attempt uncounted.
      await this.recordFailedAttempt();
      if (!(await compare(pin, pinHash))) {
        throw new WrongPinError();
      }
      await this.updateSettings(INITIAL_LOCKOUT_STATE);
    } catch (error) {
      throw error instanceof StorageFullError ? new PinAttemptNotStoredError() : error;
    }
  }

  /** Restarts a lockout that exceeds its duration because the clock was set backwards. */
  async getRemainingLockoutSeconds(): Promise<number> {
    const settings = await this.database.read(selectSettings);
    const nowMs = this.clock.getWallTimeMs();
    const remainingMs = getRemainingLockoutMs(settings, nowMs);
    const durationMs = getLockoutDurationMs(settings.failedPinAttempts);
    if (remainingMs > durationMs) {
      await this.updateSettings(createLockoutState(settings.failedPinAttempts, nowMs));
    }
    return Math.ceil(Math.min(remainingMs, durationMs) / 1000);
  }

  private recordFailedAttempt(): Promise<void> {
    return this.database.write(async executor => {
      const settings = await selectSettings(executor);
      const nowMs = this.clock.getWallTimeMs();
      const remainingMs = getRemainingLockoutMs(settings, nowMs);
      if (remainingMs > 0) {
        throw new PinLockoutError(remainingMs);
      }
      await upsertSettings(executor, createLockoutState(settings.failedPinAttempts + 1, nowMs));
    });
  }

  private async getPinHash(): Promise<string> {
    let pinHash: string | null;
    try {
      pinHash =
        (await this.secretStore.getSecret('pinHash')) ??
        (await this.secretStore.getSecret('replacementPinHash'));
    } catch (error) {
      throw new PinHashUnreadableError(getErrorMessage(error));
    }
    if (pinHash === null) {
      throw new PinHashUnreadableError('the secret store has no entry');
    }
    return pinHash;
  }

  private updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.database.write(executor => upsertSettings(executor, changes));
  }
}
