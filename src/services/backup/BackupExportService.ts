import {millisecondsInDay} from 'date-fns/constants';

import type {Database} from '@db/Database';
import {hasPendingChangeBetween} from '@db/queries/pendingRecordQueries';
import {selectSettings} from '@db/queries/settingsQueries';
import {getErrorMessage} from '@domain/AppError';
import {type ExportedBackup, getBackupFileName} from '@domain/backup/backup';
import {BackupWriteError} from '@domain/backup/errors';
import {createStepListener, type ProgressListener} from '@domain/backup/progress';
import type {FileDestination} from '@domain/fileDestination';
import {EPOCH_TIMESTAMP, toTimestamp} from '@domain/timestamps';
import type {PlatformServices} from '@platform/PlatformServices';

import {BackupCodec} from './BackupCodec';
import {assertExportableSize, serializePayload} from './serializePayload';

const REMINDER_INTERVAL_MS = 30 * millisecondsInDay;

export class BackupExportService {
  private readonly codec: BackupCodec;

  constructor(
    private readonly database: Database,
    private readonly platform: PlatformServices,
  ) {
    this.codec = new BackupCodec(platform.cryptography);
  }

  async createBackup(passphrase: string, onProgress?: ProgressListener): Promise<ExportedBackup> {
    const {encryptedPayload, summary} = await this.encryptRecords(passphrase, onProgress);
    const bytes = this.codec.encodeFile(encryptedPayload);
    assertExportableSize(bytes.length);
    return {fileName: getBackupFileName(summary.exportedAt), bytes, summary};
  }

  /** Resolves with true when the system confirms that the file was saved or shared. */
  async sendBackup(backup: ExportedBackup, destination: FileDestination): Promise<boolean> {
    const {fileAccess} = this.platform;
    const file = {name: backup.fileName, mimeType: 'application/json', bytes: backup.bytes};
    try {
      return await (destination === 'save'
        ? fileAccess.saveFile(file)
        : fileAccess.shareFile(file));
    } catch (error) {
      throw new BackupWriteError(getErrorMessage(error));
    }
  }

  /**
   * Whether a change older than the reminder interval is neither exported nor synced. A dismissal
   * suppresses the reminder for one interval.
   */
  isReminderDue(): Promise<boolean> {
    const cutoffAt = toTimestamp(this.platform.clock.getWallTimeMs() - REMINDER_INTERVAL_MS);
    return this.database.read(async executor => {
      const {lastExportAt, backupReminderDismissedAt} = await selectSettings(executor);
      if (backupReminderDismissedAt !== null && backupReminderDismissedAt > cutoffAt) {
        return false;
      }
      return hasPendingChangeBetween(executor, lastExportAt ?? EPOCH_TIMESTAMP, cutoffAt);
    });
  }

  /** The payload text does not outlive this call, so it can be collected before encoding. */
  private async encryptRecords(passphrase: string, onProgress?: ProgressListener) {
    const exportedAt = toTimestamp(this.platform.clock.getWallTimeMs());
    const {payloadText, summary} = await this.database.read(executor =>
      serializePayload(executor, exportedAt, createStepListener(onProgress, 0, 0.7)),
    );
    return {encryptedPayload: await this.codec.encryptPayload(payloadText, passphrase), summary};
  }
}
