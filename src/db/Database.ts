import type {DatabaseConnection, SqlExecutor} from '@platform/DatabaseDriver';
import type {Unsubscribe} from '@platform/PlatformServices';

import {applyMigrations, assertSchemaSupported} from './applyMigrations';
import {runInTransaction} from './runInTransaction';

type Operation<Result> = (executor: SqlExecutor) => Promise<Result>;

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  // A commit is on disk when it returns.
  'PRAGMA synchronous = FULL',
  // Temporary files would hold plaintext.
  'PRAGMA temp_store = MEMORY',
  // Up to 64 MiB of pages, because every cache miss decrypts one.
  'PRAGMA cache_size = -65536',
];

/**
 * The app's one connection. Operations run one at a time, because op-sqlite lets a concurrent
 * statement join an open transaction. An operation that awaits another one therefore deadlocks.
 */
export class Database {
  private connection: DatabaseConnection | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  private readonly writeListeners = new Set<() => void>();

  /** Closes any current connection, then configures and migrates the one that `connect` opens. */
  open(connect: () => Promise<DatabaseConnection>): Promise<void> {
    return this.enqueueTask(async () => {
      await this.closeConnection();
      const connection = await connect();
      try {
        // Setting `journal_mode` can write to the file, so the version check comes first.
        await assertSchemaSupported(connection);
        for (const pragma of CONNECTION_PRAGMAS) {
          await connection.execute(pragma);
        }
        await applyMigrations(connection);
      } catch (error) {
        await connection.close();
        throw error;
      }
      this.connection = connection;
    });
  }

  isOpen(): boolean {
    return this.connection !== null;
  }

  close(): Promise<void> {
    return this.enqueueTask(() => this.closeConnection());
  }

  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.enqueueTask(() => operation(this.getConnection()));
  }

  /** Runs `operation` in one database transaction, and notifies the listeners of its commit. */
  async write<Result>(operation: Operation<Result>, {shouldNotify = true} = {}): Promise<Result> {
    const result = await this.enqueueTask(() => runInTransaction(this.getConnection(), operation));
    if (shouldNotify) {
      this.writeListeners.forEach(listener => listener());
    }
    return result;
  }

  subscribeToWrites(listener: () => void): Unsubscribe {
    this.writeListeners.add(listener);
    return () => this.writeListeners.delete(listener);
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private getConnection(): DatabaseConnection {
    if (this.connection === null) {
      throw new Error('database connection is not open');
    }
    return this.connection;
  }

  private async closeConnection(): Promise<void> {
    const connection = this.connection;
    this.connection = null;
    await connection?.close();
  }
}
