import {SyncApiClient, type SyncPage} from '@api/SyncApiClient';
import {selectPendingIds} from '@db/queries/pendingRecordQueries';
import {upsertStagedRecords} from '@db/queries/stagedRecordQueries';
import {selectSyncState, upsertSyncState} from '@db/queries/syncStateQueries';
import {splitIntoBatches} from '@domain/splitIntoBatches';
import {assertNotCancelled, InvalidTokenError, ResetRequiredError} from '@domain/sync/errors';
import {splitIntoRequests} from '@domain/sync/splitIntoRequests';
import {ENTITY_TYPES, type EntityType, type RecordError} from '@domain/sync/syncEntity';
import type {SyncProgress} from '@domain/sync/syncState';
import {toTimestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {mergeStagedRecords} from './merge/mergeStagedRecords';
import {prepareFullResync} from './prepareFullResync';
import {readEntities} from './readEntities';
import {RecordCipher} from './RecordCipher';
import type {SyncContext} from './SyncContext';
import type {SyncCredentials} from './syncCredentials';

const MAX_PUSH_RECORD_COUNT = 500;

async function readPendingBatches(executor: SqlExecutor) {
  const batches: {type: EntityType; ids: string[]}[] = [];
  for (const type of ENTITY_TYPES) {
    const pendingIds = await selectPendingIds(executor, type);
    batches.push(...splitIntoBatches(pendingIds, MAX_PUSH_RECORD_COUNT).map(ids => ({type, ids})));
  }
  return batches;
}

/** Every record becomes pending, so that the backup reminder no longer counts it as synced. */
async function markAccountMissing(executor: SqlExecutor): Promise<void> {
  await prepareFullResync(executor);
  await upsertSyncState(executor, {isAccountMissing: true});
}

/** One exchange with the server. Once `signal` is aborted, it sends and writes nothing more. */
export class SyncSession {
  private readonly apiClient: SyncApiClient;
  private readonly cipher: RecordCipher;
  private isPushing = false;
  private recordError: RecordError | undefined;

  constructor(
    private readonly context: SyncContext,
    credentials: SyncCredentials,
    private readonly signal: AbortSignal,
  ) {
    this.apiClient = new SyncApiClient(context.platform, credentials, signal);
    this.cipher = new RecordCipher(context.platform.cryptography, credentials);
  }

  /** Pulls, merges and pushes. An unreadable record fails the sync after all others are synced. */
  async runSync(): Promise<void> {
    const {database, platform} = this.context;
    if ((await database.read(selectSyncState)).isAccountMissing) {
      throw new InvalidTokenError();
    }
    try {
      await this.exchangeRecordsWithReset();
    } catch (error) {
      if (error instanceof InvalidTokenError) {
        await this.runWrite(markAccountMissing);
      }
      throw error;
    }
    if (this.recordError !== undefined) {
      throw this.recordError;
    }
    const lastSyncAt = toTimestamp(platform.clock.getWallTimeMs());
    await this.runWrite(executor => upsertSyncState(executor, {lastSyncAt}));
  }

  /** Stages every record after the stored cursor, without merging. */
  async pullRecords(): Promise<void> {
    await this.stagePages(await this.apiClient.pullRecords(await this.readCursor()));
  }

  private async exchangeRecordsWithReset(): Promise<void> {
    try {
      await this.exchangeRecords();
    } catch (error) {
      if (!(error instanceof ResetRequiredError)) {
        throw error;
      }
      await this.runWrite(prepareFullResync);
      await this.exchangeRecords();
    }
  }

  private async exchangeRecords(): Promise<void> {
    this.isPushing = false;
    await this.pullRecords();
    await this.mergeRecords();
    this.isPushing = true;
    await this.pushRecords();
  }

  private async pushRecords(): Promise<void> {
    const {database} = this.context;
    const batches = await database.read(readPendingBatches);
    const totalCount = batches.reduce((sum, batch) => sum + batch.ids.length, 0);
    let completedCount = 0;
    for (const {type, ids} of batches) {
      this.reportProgress({phase: 'push', completedCount, totalCount});
      const entities = await database.read(executor => readEntities(executor, type, ids));
      const records = entities.map(entity => this.cipher.encryptEntity(entity));
      for (const requestRecords of splitIntoRequests(records)) {
        const cursor = await this.readCursor();
        // The previous response merges while this request is in flight.
        const [page] = await Promise.all([
          this.apiClient.pushRecords(cursor, requestRecords),
          this.mergeRecords(),
        ]);
        await this.stagePages(page);
      }
      completedCount += ids.length;
    }
    await this.mergeRecords();
  }

  /** Stages `firstPage` and every page that follows it. */
  private async stagePages(firstPage: SyncPage): Promise<void> {
    let page = firstPage;
    let completedCount = 0;
    while (page.hasMore) {
      completedCount += page.records.length;
      this.reportProgress({phase: 'pull', completedCount, totalCount: null});
      [page] = await Promise.all([this.apiClient.pullRecords(page.cursor), this.stagePage(page)]);
    }
    await this.stagePage(page);
  }

  private async stagePage({records, cursor, isResetRequired}: SyncPage): Promise<void> {
    if (isResetRequired) {
      throw new ResetRequiredError();
    }
    const stagedRecords = records.map(record => ({
      recordId: record.id,
      plaintext: this.cipher.decryptRecord(record),
    }));
    await this.runWrite(async executor => {
      await upsertStagedRecords(executor, stagedRecords);
      await upsertSyncState(executor, {cursor});
    });
  }

  private async mergeRecords(): Promise<void> {
    const {changeCount, recordError} = await this.runWrite(executor =>
      mergeStagedRecords(executor, (completedCount, totalCount) =>
        this.reportProgress({phase: 'merge', completedCount, totalCount}),
      ),
    );
    this.recordError = recordError;
    if (changeCount > 0) {
      this.context.syncEvents.emitEvent({type: 'ledgerChanged'});
    }
  }

  /** Also a cancellation point. Staging and merging a push's response count as part of the push. */
  private reportProgress(progress: SyncProgress): void {
    assertNotCancelled(this.signal);
    if (progress.phase === 'push' || !this.isPushing) {
      this.context.syncEvents.emitEvent({type: 'progressed', progress});
    }
  }

  private async readCursor(): Promise<string | null> {
    return (await this.context.database.read(selectSyncState)).cursor;
  }

  /** Notifies no write listener, because that would trigger another sync. */
  private runWrite<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.context.database.write(
      executor => {
        assertNotCancelled(this.signal);
        return operation(executor);
      },
      {shouldNotify: false},
    );
  }
}
