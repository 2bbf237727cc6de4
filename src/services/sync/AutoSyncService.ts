import {hasPendingRecords} from '@db/queries/pendingRecordQueries';
import {selectSyncState} from '@db/queries/syncStateQueries';
import type {Unsubscribe} from '@platform/PlatformServices';

import type {SyncContext} from './SyncContext';
import type {SyncService} from './SyncService';

export class AutoSyncService {
  constructor(
    private readonly context: SyncContext,
    private readonly syncService: SyncService,
  ) {}

  /**
   * While sync is turned on, syncs at once, on returning to the foreground, on reconnecting, and
   * after each write that leaves a record pending.
   */
  subscribeToTriggers(): Unsubscribe {
    const {database, platform} = this.context;
    const unsubscribeFunctions = [
      platform.appLifecycle.subscribe(state => state === 'active' && this.syncIfEnabled()),
      platform.connectivity.subscribe(isConnected => isConnected && this.syncIfEnabled()),
      database.subscribeToWrites(() => this.syncIfEnabled({requiresPendingRecord: true})),
    ];
    this.syncIfEnabled();
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }

  private syncIfEnabled({requiresPendingRecord = false} = {}): void {
    this.context.database
      .read(async executor => {
        const {isEnabled} = await selectSyncState(executor);
        if (isEnabled && (!requiresPendingRecord || (await hasPendingRecords(executor)))) {
          this.syncService.syncInBackground();
        }
      })
      // The read fails while the database is being replaced. The next trigger syncs.
      .catch(() => undefined);
  }
}
