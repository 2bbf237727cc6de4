import type {DatabaseConnection, DatabaseDriver} from '@platform/DatabaseDriver';

/** Runs sql.js in public/databaseWorker.js, off the main thread like op-sqlite. */
export class SqlJsDatabaseDriver implements DatabaseDriver {
  /** Awaited before each statement, so that a control can delay it or make it fail. */
  onStatement: (sql: string) => Promise<void> = async () => {};

  private readonly worker: Worker;

  constructor(storeName: string) {
    this.worker = new Worker('/databaseWorker.js', {name: storeName});
  }

  hasDatabase(fileName: string) {
    return this.callWorker<boolean>('hasDatabase', fileName);
  }

  async openDatabase(fileName: string, keyHex: string): Promise<DatabaseConnection> {
    const connectionId = await this.callWorker<number>('openDatabase', fileName, keyHex);
    return {
      execute: async (sql, parameters) => {
        await this.onStatement(sql);
        return this.callWorker('executeStatement', connectionId, sql, parameters);
      },
      close: () => this.callWorker('closeConnection', connectionId),
    };
  }

  writeDatabase(fileName: string, keyHex: string, bytes: Uint8Array) {
    return this.callWorker('writeDatabase', fileName, keyHex, bytes);
  }

  deleteDatabase(fileName: string) {
    return this.callWorker('deleteDatabase', fileName);
  }

  renameDatabase(sourceFileName: string, targetFileName: string) {
    return this.callWorker('renameDatabase', sourceFileName, targetFileName);
  }

  deleteAllDatabases() {
    return this.callWorker('deleteAllDatabases');
  }

  private callWorker<Result = void>(methodName: string, ...methodArguments: unknown[]) {
    return new Promise<Result>((resolve, reject) => {
      const {port1, port2} = new MessageChannel();
      port1.onmessage = ({data}) => {
        port1.close();
        return data.error ? reject(data.error) : resolve(data.result);
      };
      this.worker.postMessage({methodName, methodArguments}, [port2]);
    });
  }
}
