import {SyncApiClient} from '@api/SyncApiClient';
import {upsertSyncState} from '@db/queries/syncStateQueries';
import {type ErrorPayload, toErrorPayload} from '@domain/AppError';
import {InvalidTokenError} from '@domain/sync/errors';
import {INITIAL_SYNC_STATE} from '@domain/sync/syncState';

import {prepareFullResync} from './prepareFullResync';
import {revokeTokenInBackground} from './revokeTokenInBackground';
import type {SyncContext} from './SyncContext';
import {
  findCredentials,
  getCredentials,
  saveCredentials,
  type SyncCredentials,
} from './syncCredentials';
import {SyncScheduler} from './SyncScheduler';
import {SyncSession} from './SyncSession';

/** Runs, pauses and ends the sync of a device that has credentials. */
export class SyncService {
  private readonly scheduler = new SyncScheduler(signal => this.runSync(signal));

  constructor(private readonly context: SyncContext) {}

  async hasCredentials(): Promise<boolean> {
    return (await findCredentials(this.context.platform.secretStore)) !== null;
  }

  /**
   * Resolves when a complete sync that started after this call has succeeded, and otherwise rejects
   * with the cause. It also runs while sync is turned off.
   */
  syncNow(): Promise<void> {
    return this.scheduler.scheduleRun();
  }

  /** The outcome is reported as a `SyncEvent`. */
  syncInBackground(): void {
    this.syncNow().catch(() => undefined);
  }

  /** Registers again, which recreates a deleted account, and starts a full resync. */
  async enableSync(): Promise<void> {
    const {database, platform, syncEvents} = this.context;
    const credentials = await getCredentials(platform.secretStore);
    const token = await this.registerDevice(credentials);

    // Rejects if the device was disconnected during the request.
    await getCredentials(platform.secretStore);
    await saveCredentials(platform.secretStore, {...credentials, token});
    this.cancelSync();
    await database.write(
      async executor => {
        await prepareFullResync(executor);
        await upsertSyncState(executor, {isEnabled: true, isAccountMissing: false});
      },
      {shouldNotify: false},
    );
    revokeTokenInBackground(platform, credentials);
    syncEvents.emitEvent({type: 'overviewChanged'});
    this.syncInBackground();
  }

  /** Cancels the running sync and keeps the credentials. */
  async disableSync(): Promise<void> {
    const {database, syncEvents} = this.context;
    this.cancelSync();
    await database.write(executor => upsertSyncState(executor, {isEnabled: false}));
    // A trigger that was queued ahead of the write has read isEnabled as true.
    this.cancelSync();
    syncEvents.emitEvent({type: 'overviewChanged'});
  }

  /** Cancels the running sync and forgets the credentials, without waiting for the network. */
  async disconnect(): Promise<void> {
    const {database, platform, syncEvents} = this.context;
    const credentials = await findCredentials(platform.secretStore);
    if (credentials === null) {
      return;
    }
    await platform.secretStore.deleteSecret('syncCredentials');
    this.cancelSync();
    revokeTokenInBackground(platform, credentials);
    syncEvents.emitEvent({type: 'overviewChanged'});
    await database.write(async executor => {
      await prepareFullResync(executor);
      await upsertSyncState(executor, INITIAL_SYNC_STATE);
    });
  }

  /** Erases the account on the server, then disconnects. Local records stay. */
  async deleteAccount(): Promise<void> {
    const {platform} = this.context;
    const credentials = await getCredentials(platform.secretStore);
    try {
      await new SyncApiClient(platform, credentials).deleteAccount();
    } catch (error) {
      if (!(error instanceof InvalidTokenError)) {
        throw error;
      }
      // A server restored from an older dump can lack the token and still hold the account.
      const token = await this.registerDevice(credentials);
      await new SyncApiClient(platform, {...credentials, token}).deleteAccount();
    }
    await this.disconnect();
  }

  /** Resolves with a new token. The server creates the account if it lacks it. */
  private registerDevice({serverUrl, authKey}: SyncCredentials): Promise<string> {
    const apiClient = new SyncApiClient(this.context.platform, {serverUrl});
    return apiClient.registerDevice({authKey, shouldCreateAccount: true});
  }

  private cancelSync(): void {
    this.scheduler.cancelRuns();
    this.context.syncEvents.emitEvent({type: 'stopped', error: null});
  }

  private async runSync(signal: AbortSignal): Promise<void> {
    const {platform, syncEvents} = this.context;
    let errorPayload: ErrorPayload | null = null;
    syncEvents.emitEvent({type: 'started'});
    try {
      const credentials = await getCredentials(platform.secretStore);
      await new SyncSession(this.context, credentials, signal).runSync();
    } catch (error) {
      errorPayload = toErrorPayload(error);
      throw error;
    } finally {
      if (!signal.aborted) {
        syncEvents.emitEvent({type: 'stopped', error: errorPayload});
        syncEvents.emitEvent({type: 'overviewChanged'});
      }
    }
  }
}
