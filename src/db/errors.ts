import {AppError} from '@domain/AppError';

export class NewerDatabaseError extends AppError {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supportedVersion ${supportedVersion}`, {
      code: 'newerDatabase',
    });
  }
}

export class StorageFullError extends AppError {
  constructor() {
    super('SQLite reported SQLITE_FULL', {code: 'storageFull'});
  }
}
