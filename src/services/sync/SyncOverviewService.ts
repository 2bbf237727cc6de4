import {deleteDeletionNotices, selectDeletionNotices} from '@db/queries/deletionNoticeQueries';
import {selectSyncState, upsertSyncState} from '@db/queries/syncStateQueries';
import type {SyncOverview} from '@domain/sync/syncState';

import type {SyncContext} from './SyncContext';
import {findCredentials} from './syncCredentials';

/** What the screens show about sync. No method uses the network. */
export class SyncOverviewService {
  constructor(private readonly context: SyncContext) {}

  async getOverview(): Promise<SyncOverview> {
    const {database, platform} = this.context;
    const credentials = await findCredentials(platform.secretStore);
    const {isEnabled, isCodeSaved, lastSyncAt} = await database.read(selectSyncState);
    return {
      connection: credentials && {
        serverUrl: credentials.serverUrl,
        syncCode: credentials.syncCode,
        isEnabled,
        isCodeSaved,
        lastSyncAt,
      },
      deletionNotices: await database.read(selectDeletionNotices),
    };
  }

  confirmCodeSaved(): Promise<void> {
    return this.context.database.write(executor => upsertSyncState(executor, {isCodeSaved: true}));
  }

  dismissDeletionNotices(containerIds: string[]): Promise<void> {
    return this.context.database.write(executor => deleteDeletionNotices(executor, containerIds));
  }
}
