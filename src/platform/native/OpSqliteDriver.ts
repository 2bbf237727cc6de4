import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {isSQLCipher, open, type DB} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

import type {DatabaseConnection, DatabaseDriver, SqlValue} from '../DatabaseDriver';
import {deleteIfExists} from './fileSystem';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** The main file is last, so that an interrupted deletion or rename can be repeated. */
const FILE_SUFFIXES = ['-journal', '-shm', '-wal', ''];

function assertSafeIntegers(parameters: readonly SqlValue[]): void {
  const index = parameters.findIndex(
    value => typeof value === 'number' && !Number.isSafeInteger(value),
  );
  if (index !== -1) {
    throw new RangeError(`parameters[${index}] is not a safe integer: ${parameters[index]}`);
  }
}

class OpSqliteConnection implements DatabaseConnection {
  constructor(private readonly database: DB) {}

  async execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    // op-sqlite binds numbers beyond int32 as doubles, which would store a rounded value.
    assertSafeIntegers(parameters);
    const {rows} = await this.database.execute(sql, [...parameters]);
    return rows as Row[];
  }

  close(): Promise<void> {
    return this.database.closeAsync();
  }
}

export class OpSqliteDriver implements DatabaseDriver {
  private readonly directoryPath =
    Platform.OS === 'ios'
      ? `${LibraryDirectoryPath}/databases`
      : `${DocumentDirectoryPath}/databases`;

  hasDatabase(fileName: string): Promise<boolean> {
    return exists(this.getPath(fileName));
  }

  async openDatabase(fileName: string, keyHex: string): Promise<DatabaseConnection> {
    // Without SQLCipher, or with an empty key, op-sqlite writes plaintext and reports no error.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher: set op-sqlite.sqlcipher to true');
    }
    if (!KEY_PATTERN.test(keyHex)) {
      throw new Error(`keyHex of length ${keyHex.length} is not 64 hexadecimal digits`);
    }

    await mkdir(this.directoryPath, {NSURLIsExcludedFromBackupKey: true});
    // The x'…' form is a raw key. SQLCipher would run bare digits through PBKDF2.
    const connection = new OpSqliteConnection(
      open({name: fileName, location: this.directoryPath, encryptionKey: `x'${keyHex}'`}),
    );
    try {
      // `open` accepts any key. Only a read detects a wrong one.
      await connection.execute('SELECT count(*) FROM sqlite_master');
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  }

  async deleteDatabase(fileName: string): Promise<void> {
    for (const suffix of FILE_SUFFIXES) {
      await deleteIfExists(this.getPath(fileName + suffix));
    }
  }

  async renameDatabase(sourceFileName: string, targetFileName: string): Promise<void> {
    // Android's `moveFile` overwrites its target.
    if (await this.hasDatabase(targetFileName)) {
      throw new Error(`targetFileName ${targetFileName} already exists`);
    }
    for (const suffix of FILE_SUFFIXES) {
      const sourcePath = this.getPath(sourceFileName + suffix);
      if (await exists(sourcePath)) {
        await moveFile(sourcePath, this.getPath(targetFileName + suffix));
      }
    }
  }

  private getPath(fileName: string): string {
    return `${this.directoryPath}/${fileName}`;
  }
}
