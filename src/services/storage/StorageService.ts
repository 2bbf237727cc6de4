import {Database} from '@db/Database';
import {selectSettings} from '@db/queries/settingsQueries';
import {AppError, getErrorMessage} from '@domain/AppError';
import type {PlatformServices} from '@platform/PlatformServices';
import type {SecretName} from '@platform/SecretStore';

import {EraseFailedError, RecordsUnreadableError} from './errors';

export const DATABASE_FILE_NAME = 'cashfold.db';

const REPLACEMENT_FILE_NAME = 'cashfold-replacement.db';
const KEY_LENGTH_BYTES = 32;
const CREDENTIAL_NAMES: SecretName[] = ['pinHash', 'replacementPinHash', 'syncCredentials'];

/** Owns the database file and its key. */
export class StorageService {
  constructor(
    private readonly database: Database,
    private readonly platform: PlatformServices,
  ) {}

  isDatabaseOpen(): boolean {
    return this.database.isOpen();
  }

  async openDatabase(): Promise<void> {
    const {databaseDriver} = this.platform;
    try {
      await this.database.open(async () => {
        await this.resolvePendingReplacement();
        return databaseDriver.openDatabase(DATABASE_FILE_NAME, await this.getOrCreateKey());
      });
      // The settings hold the lock mode, without which no record may be shown.
      await this.database.read(selectSettings);
    } catch (error) {
      await this.database.close();
      throw error instanceof AppError ? error : new RecordsUnreadableError(getErrorMessage(error));
    }
  }

  closeDatabase(): Promise<void> {
    return this.database.close();
  }

  /**
   * Builds a database under a new key, then opens it in place of the current one, whose key is not
   * needed. The PIN and the sync credentials are deleted. When `populate` rejects, nothing changes.
   */
  async replaceDatabase(populate: (database: Database) => Promise<void>): Promise<void> {
    const {databaseDriver, secretStore} = this.platform;
    await secretStore.deleteSecret('replacementDatabaseKey');
    await databaseDriver.deleteDatabase(REPLACEMENT_FILE_NAME);

    const keyHex = this.generateKey();
    const replacement = new Database();
    await replacement.open(() => databaseDriver.openDatabase(REPLACEMENT_FILE_NAME, keyHex));
    try {
      await populate(replacement);
    } finally {
      await replacement.close();
    }

    // The commit point: a stored key marks the replacement file as complete.
    await secretStore.setSecret('replacementDatabaseKey', keyHex);
    await this.openDatabase();
  }

  /** Leaves the device as after a fresh install, with an empty database open. */
  async eraseRecords(): Promise<void> {
    await this.deleteTemporaryFiles();
    try {
      await this.replaceDatabase(() => Promise.resolve());
    } catch (error) {
      throw new EraseFailedError(getErrorMessage(error));
    }
  }

  /** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
  deleteTemporaryFiles(): Promise<void> {
    return this.platform.fileAccess.deleteTemporaryFiles().catch(() => undefined);
  }

  /** Installs a complete replacement file and deletes an incomplete one. Each step is idempotent. */
  private async resolvePendingReplacement(): Promise<void> {
    const {databaseDriver, secretStore} = this.platform;
    if (!(await databaseDriver.hasDatabase(REPLACEMENT_FILE_NAME))) {
      return;
    }
    const keyHex = await secretStore.getSecret('replacementDatabaseKey');
    if (keyHex === null) {
      await databaseDriver.deleteDatabase(REPLACEMENT_FILE_NAME);
      return;
    }

    await databaseDriver.deleteDatabase(DATABASE_FILE_NAME);
    await this.deleteCredentials();
    // On Android, only deletion discards a Keystore key that has become unusable.
    await secretStore.deleteSecret('databaseKey');
    await secretStore.setSecret('databaseKey', keyHex);
    await databaseDriver.renameDatabase(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
    await secretStore.deleteSecret('replacementDatabaseKey');
  }

  private async getOrCreateKey(): Promise<string> {
    const {databaseDriver, secretStore} = this.platform;
    const storedKeyHex = await secretStore.getSecret('databaseKey');
    if (await databaseDriver.hasDatabase(DATABASE_FILE_NAME)) {
      if (storedKeyHex === null) {
        throw new RecordsUnreadableError('databaseKey is missing from the secret store');
      }
      return storedKeyHex;
    }

    // iOS keeps the keychain items of an earlier installation.
    await this.deleteCredentials();
    if (storedKeyHex !== null) {
      return storedKeyHex;
    }
    const keyHex = this.generateKey();
    await secretStore.setSecret('databaseKey', keyHex);
    return keyHex;
  }

  private generateKey(): string {
    const {cryptography} = this.platform;
    const keyBytes = cryptography.generateRandomBytes(KEY_LENGTH_BYTES);
    return cryptography.convertBytesToText(keyBytes, 'hex');
  }

  private async deleteCredentials(): Promise<void> {
    for (const name of CREDENTIAL_NAMES) {
      await this.platform.secretStore.deleteSecret(name);
    }
  }
}
