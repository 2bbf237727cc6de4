import {getErrorMessage} from '@domain/AppError';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {StorageFullError} from './errors';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Commits when `operation` resolves, and rolls back when it rejects. */
export async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  try {
    await executor.execute('BEGIN IMMEDIATE');
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw getErrorMessage(error).includes(SQLITE_FULL_MESSAGE) ? new StorageFullError() : error;
  }
}
