import {AppError} from '../AppError';
import {BACKUP_FORMAT_VERSION, MAX_BACKUP_SIZE_BYTES} from './backup';

export class BackupTooLargeError extends AppError {
  constructor(sizeBytes: number) {
    super(`sizeBytes ${sizeBytes} exceeds the limit of ${MAX_BACKUP_SIZE_BYTES}`, {
      code: 'backupTooLarge',
    });
  }
}

export class BackupReadError extends AppError {
  constructor(cause: string) {
    super(`backup file cannot be read: ${cause}`, {code: 'backupReadFailed'});
  }
}

export class UnrecognizedBackupError extends AppError {
  constructor() {
    super('file is not a JSON object with the backup format', {code: 'backupUnrecognized'});
  }
}

export class NewerBackupError extends AppError {
  constructor(formatVersion: number) {
    super(`formatVersion ${formatVersion} exceeds the supported ${BACKUP_FORMAT_VERSION}`, {
      code: 'backupNewer',
    });
  }
}

export class CorruptBackupError extends AppError {
  constructor(cause: string) {
    super(`backup envelope is corrupt: ${cause}`, {code: 'backupCorrupt'});
  }
}

export class WrongPassphraseError extends AppError {
  constructor() {
    super('authentication tag does not match the derived key', {code: 'wrongPassphrase'});
  }
}

export class InvalidBackupContentsError extends AppError {
  constructor(cause: string) {
    super(`backup payload is invalid: ${cause}`, {code: 'backupContentsInvalid'});
  }
}

export class SyncBeforeImportError extends AppError {
  constructor(cause: string) {
    super(`sync before import failed: ${cause}`, {code: 'syncBeforeImportFailed'});
  }
}

export class ExportTooLargeError extends AppError {
  constructor(minSizeBytes: number) {
    super(`minSizeBytes ${minSizeBytes} exceeds the limit of ${MAX_BACKUP_SIZE_BYTES}`, {
      code: 'backupExportTooLarge',
    });
  }
}

export class BackupWriteError extends AppError {
  constructor(cause: string) {
    super(`backup file cannot be written: ${cause}`, {code: 'backupWriteFailed'});
  }
}
