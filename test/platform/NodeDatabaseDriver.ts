import fs from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

/** Writes real SQLCipher 4 files, the format that op-sqlite uses on a phone. */
export class NodeDatabaseDriver {
  /** Awaited before each statement. Throwing from it makes the statement fail. */
  onStatement = (_sql: string) => {};

  private readonly connections = new Set();

  constructor(readonly directoryPath: string) {}

  getFilePath(fileName: string) {
    return path.join(this.directoryPath, fileName);
  }

  async hasDatabase(fileName: string) {
    return fs.existsSync(this.getFilePath(fileName));
  }

  async openDatabase(fileName: string, keyHex: string) {
    const connection = new SqliteDatabase(this.getFilePath(fileName));
    try {
      connection.pragma("cipher = 'sqlcipher'");
      connection.pragma('legacy = 4');
      connection.pragma(`key = "x'${keyHex}'"`);
      connection.prepare('SELECT count(*) FROM sqlite_master').get();
    } catch (error) {
      connection.close();
      throw error;
    }
    this.connections.add(connection);

    return {
      execute: async (sql: string, parameters = []) => {
        await this.onStatement(sql);
        const statement = connection.prepare(sql);
        if (statement.reader) {
          return statement.all(parameters);
        }
        statement.run(parameters);
        return [];
      },
      close: async () => {
        connection.close();
      },
    };
  }

  async deleteDatabase(fileName: string) {
    for (const suffix of ['-wal', '-shm', '-journal', '']) {
      fs.rmSync(this.getFilePath(fileName + suffix), {force: true});
    }
  }

  async renameDatabase(sourceFileName: string, targetFileName: string) {
    fs.renameSync(this.getFilePath(sourceFileName), this.getFilePath(targetFileName));
  }

  closeConnections() {
    this.connections.forEach(connection => connection.close());
  }
}
