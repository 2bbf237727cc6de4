import {SyncApiClient} from '@api/SyncApiClient';
import {selectAllContainers} from '@db/queries/containerQueries';
import {deleteAllRecords} from '@db/queries/ledgerQueries';
import {deleteAllStagedRecords} from '@db/queries/stagedRecordQueries';
import {upsertSyncState} from '@db/queries/syncStateQueries';
import type {Container} from '@domain/ledger/container';
import {
  assertNotCancelled,
  ExistingCredentialsError,
  SyncCancelledError,
} from '@domain/sync/errors';
import {createJoinPreview, type JoinPreview, type JoinStrategy} from '@domain/sync/joinPreview';
import {createSyncCode, SYNC_CODE_LENGTH} from '@domain/sync/syncCode';
import {INITIAL_SYNC_STATE, type SyncAccountInput} from '@domain/sync/syncState';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {deriveSyncKeys} from './deriveSyncKeys';
import {forEachStagedBatch} from './merge/forEachStagedBatch';
import {mergeStagedRecords} from './merge/mergeStagedRecords';
import {prepareFullResync} from './prepareFullResync';
import {revokeTokenInBackground} from './revokeTokenInBackground';
import type {SyncContext} from './SyncContext';
import {saveCredentials, type SyncCredentials} from './syncCredentials';
import type {SyncService} from './SyncService';
import {SyncSession} from './SyncSession';

async function readJoinPreview(executor: SqlExecutor): Promise<JoinPreview> {
  const syncedContainers: Container[] = [];
  await forEachStagedBatch(executor, {isTransaction: false}, ({containers, errors: [error]}) => {
    if (error !== undefined) {
      throw error;
    }
    syncedContainers.push(...containers);
  });
  return createJoinPreview(await selectAllContainers(executor), syncedContainers);
}

/** Gives a device its credentials, for a new account or an existing one. */
export class SyncSetupService {
  private abortController = new AbortController();
  /** The credentials of a setup that has registered but not completed. */
  private unsavedCredentials: SyncCredentials | null = null;
  private runningJoin: Promise<void> | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly syncService: SyncService,
  ) {}

  /** Creates an account with a new sync code. The first push continues in the background. */
  async startSync(input: Omit<SyncAccountInput, 'syncCode'>): Promise<void> {
    const randomBytes = this.context.platform.cryptography.generateRandomBytes(SYNC_CODE_LENGTH);
    const credentials = await this.registerDevice(
      {...input, syncCode: createSyncCode(randomBytes)},
      {shouldCreateAccount: true},
    );
    await this.completeSetup(credentials, {isCodeSaved: false});
  }

  /** Stages the account's records. Local records change only in `completeJoin`. */
  async prepareJoin(input: SyncAccountInput): Promise<JoinPreview> {
    const {database, syncEvents} = this.context;
    const {signal} = this.abortController;
    const credentials = await this.registerDevice(input, {shouldCreateAccount: false});
    try {
      await new SyncSession(this.context, credentials, signal).pullRecords();
      return await database.read(readJoinPreview);
    } finally {
      syncEvents.emitEvent({type: 'stopped', error: null});
    }
  }

  /** Merges what `prepareJoin` staged. A repeated call must not delete what the first merged. */
  completeJoin(strategy: JoinStrategy): Promise<void> {
    this.runningJoin ??= this.runJoin(strategy).finally(() => {
      this.runningJoin = null;
    });
    return this.runningJoin;
  }

  /** Aborts an incomplete setup and discards what it staged. Does nothing after a completed one. */
  cancelSetup(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.discardRegistration();
  }

  /** An unreadable record rolls the whole merge back. */
  private async runJoin(strategy: JoinStrategy): Promise<void> {
    const {database, syncEvents} = this.context;
    const {signal} = this.abortController;
    const credentials = this.unsavedCredentials;
    if (credentials === null) {
      throw new SyncCancelledError();
    }

    function reportProgress(completedCount: number, totalCount: number) {
      assertNotCancelled(signal);
      syncEvents.emitEvent({
        type: 'progressed',
        progress: {phase: 'merge', completedCount, totalCount},
      });
    }

    try {
      await database.write(async executor => {
        if (strategy === 'useSynced') {
          await deleteAllRecords(executor);
        }
        const {recordError} = await mergeStagedRecords(executor, reportProgress);
        if (recordError !== undefined) {
          throw recordError;
        }
        assertNotCancelled(signal);
      });
    } finally {
      syncEvents.emitEvent({type: 'stopped', error: null});
    }
    syncEvents.emitEvent({type: 'ledgerChanged'});
    await this.completeSetup(credentials, {isCodeSaved: true});
  }

  private discardRegistration(): void {
    const {database, platform} = this.context;
    if (this.unsavedCredentials !== null) {
      revokeTokenInBackground(platform, this.unsavedCredentials);
      this.unsavedCredentials = null;
      // After a failure nothing merges these rows, and the next setup deletes them.
      database.write(deleteAllStagedRecords).catch(() => undefined);
    }
  }

  private async registerDevice(
    {serverUrl, syncCode, syncKey}: SyncAccountInput,
    {shouldCreateAccount}: {shouldCreateAccount: boolean},
  ): Promise<SyncCredentials> {
    const {database, platform} = this.context;
    const {signal} = this.abortController;
    if (await this.syncService.hasCredentials()) {
      throw new ExistingCredentialsError();
    }
    this.discardRegistration();

    const keys = await deriveSyncKeys(platform.cryptography, {syncKey, syncCode});
    const apiClient = new SyncApiClient(platform, {serverUrl}, signal);
    const token = await apiClient.registerDevice({authKey: keys.authKey, shouldCreateAccount});
    await database.write(async executor => {
      await upsertSyncState(executor, INITIAL_SYNC_STATE);
      await prepareFullResync(executor);
    });
    assertNotCancelled(signal);
    this.unsavedCredentials = {...keys, serverUrl, syncCode, token};
    return this.unsavedCredentials;
  }

  private async completeSetup(
    credentials: SyncCredentials,
    {isCodeSaved}: {isCodeSaved: boolean},
  ): Promise<void> {
    const {database, platform, syncEvents} = this.context;
    this.unsavedCredentials = null;
    await saveCredentials(platform.secretStore, credentials);
    await database.write(executor => upsertSyncState(executor, {isEnabled: true, isCodeSaved}), {
      shouldNotify: false,
    });
    syncEvents.emitEvent({type: 'overviewChanged'});
    this.syncService.syncInBackground();
  }
}
