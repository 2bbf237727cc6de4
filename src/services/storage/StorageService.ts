import type {Database} from '@db/Database';
import {AppError, getErrorMessage} from '@domain/AppError';
import type {PlatformServices} from '@platform/PlatformServices';

import {RecordsUnreadableError} from './errors';

export const DATABASE_FILE_NAME = 'cashfold.db';

const KEY_LENGTH_BYTES = 32;

/** Owns the database file and its key. */
export class StorageService {
  constructor(
    private readonly database: Database,
    private readonly platform: PlatformServices,
  ) {}

  async openDatabase(): Promise<void> {
    try {
      await this.database.open(async () =>
        this.platform.databaseDriver.openDatabase(DATABASE_FILE_NAME, await this.getOrCreateKey()),
      );
    } catch (error) {
      throw error instanceof AppError ? error : new RecordsUnreadableError(getErrorMessage(error));
    }
  }

  private async getOrCreateKey(): Promise<string> {
    const {cryptography, databaseDriver, secretStore} = this.platform;
    const storedKeyHex = await secretStore.getSecret('databaseKey');
    if (storedKeyHex !== null) {
      return storedKeyHex;
    }
    if (await databaseDriver.hasDatabase(DATABASE_FILE_NAME)) {
      throw new RecordsUnreadableError('databaseKey is missing from the secret store');
    }

    const keyBytes = cryptography.generateRandomBytes(KEY_LENGTH_BYTES);
    const keyHex = cryptography.convertBytesToText(keyBytes, 'hex');
    await secretStore.setSecret('databaseKey', keyHex);
    return keyHex;
  }
}
