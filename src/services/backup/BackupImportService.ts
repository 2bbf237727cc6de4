import type {Database} from '@db/Database';
import {selectRecordCounts} from '@db/queries/backupQueries';
import {selectLiveContainers} from '@db/queries/containerQueries';
import {deleteAllDeletionNotices} from '@db/queries/deletionNoticeQueries';
import {selectAllDenominations} from '@db/queries/denominationQueries';
import {deleteAllRecords} from '@db/queries/ledgerQueries';
import {upsertSyncState} from '@db/queries/syncStateQueries';
import {getErrorMessage} from '@domain/AppError';
import {
  type BackupContents,
  type ImportTarget,
  MAX_BACKUP_SIZE_BYTES,
  type PickedBackup,
} from '@domain/backup/backup';
import {createDenominationEdits} from '@domain/backup/createDenominationEdits';
import {BackupReadError, BackupTooLargeError, SyncBeforeImportError} from '@domain/backup/errors';
import {parseRawPayload} from '@domain/backup/PayloadParser';
import {createStepListener, type ProgressListener} from '@domain/backup/progress';
import type {PlatformServices} from '@platform/PlatformServices';

import {deleteContainers} from '../ledger/deleteContainers';
import type {StorageService} from '../storage/StorageService';
import type {SyncService} from '../sync/SyncService';
import {BackupCodec} from './BackupCodec';
import {insertBackupContents} from './insertBackupContents';
import {validatePayload} from './validatePayload';

interface ImportOptions {
  /** Disconnects from sync first, so that the import changes only this device. */
  shouldDisconnect?: boolean;
  onProgress?: ProgressListener;
}

function throwReadError(error: unknown): never {
  throw new BackupReadError(getErrorMessage(error));
}

/** Holds no state: the caller passes the result of each step to the next. */
export class BackupImportService {
  private readonly codec: BackupCodec;

  constructor(
    private readonly database: Database,
    private readonly platform: PlatformServices,
    private readonly storageService: StorageService,
    private readonly syncService: SyncService,
  ) {
    this.codec = new BackupCodec(platform.cryptography);
  }

  /** Runs every check that needs no passphrase. Resolves with null when the user cancels. */
  async pickBackup(onProgress?: ProgressListener): Promise<PickedBackup | null> {
    const file = await this.platform.fileAccess.pickFile().catch(throwReadError);
    if (file === null) {
      return null;
    }
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new BackupTooLargeError(file.sizeBytes);
    }
    onProgress?.(0);
    const fileBytes = await file.readBytes(onProgress).catch(throwReadError);
    return {fileName: file.name, encryptedPayload: this.codec.decodeFile(fileBytes)};
  }

  async decryptBackup(
    {encryptedPayload}: PickedBackup,
    passphrase: string,
    onProgress?: ProgressListener,
  ): Promise<BackupContents> {
    // No variable holds the payload text, so it can be collected before validation.
    const payload = await this.codec
      .decryptPayload(encryptedPayload, passphrase)
      .then(parseRawPayload);
    return validatePayload(payload, createStepListener(onProgress, 0.2, 1));
  }

  async getImportTarget(): Promise<ImportTarget> {
    if (!this.storageService.isDatabaseOpen()) {
      return {kind: 'unreadable'};
    }
    if (await this.syncService.hasCredentials()) {
      return {kind: 'synced'};
    }
    const counts = await this.database.read(selectRecordCounts);
    return counts.containerCount === 0 ? {kind: 'empty'} : {kind: 'local', ...counts};
  }

  /** Replaces all records in one database transaction. */
  async importBackup(
    contents: BackupContents,
    {shouldDisconnect = false, onProgress}: ImportOptions = {},
  ): Promise<void> {
    if (shouldDisconnect) {
      await this.syncService.disconnect();
    }
    const target = await this.getImportTarget();
    switch (target.kind) {
      case 'unreadable':
        return this.storageService.replaceDatabase(replacement =>
          replacement.write(executor =>
            insertBackupContents(executor, contents, this.platform, onProgress),
          ),
        );
      case 'synced':
        return this.replaceSyncedRecords(contents, onProgress);
      case 'empty':
      case 'local':
        return this.database.write(async executor => {
          await deleteAllRecords(executor);
          await deleteAllDeletionNotices(executor);
          await insertBackupContents(executor, contents, this.platform, onProgress);
        });
    }
  }

  /** Syncs first, so that the deletions also cover containers that other devices created. */
  private async replaceSyncedRecords(contents: BackupContents, onProgress?: ProgressListener) {
    try {
      await this.syncService.syncNow();
    } catch (error) {
      throw new SyncBeforeImportError(getErrorMessage(error));
    }

    await this.database.write(async executor => {
      const nowMs = this.platform.clock.getWallTimeMs();
      const denominations = createDenominationEdits(
        contents.denominations,
        await selectAllDenominations(executor),
        nowMs,
      );
      await deleteContainers(executor, await selectLiveContainers(executor), nowMs);
      await deleteAllDeletionNotices(executor);
      await insertBackupContents(executor, {...contents, denominations}, this.platform, onProgress);
      // Deletions that stayed on a paused device would later remove entries added in the meantime.
      await upsertSyncState(executor, {isEnabled: true});
    });
  }
}
