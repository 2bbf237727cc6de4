import type {SqlExecutor} from '@platform/DatabaseDriver';

import {NewerDatabaseError} from './errors';
import {MIGRATIONS} from './migrations';
import {runInTransaction} from './runInTransaction';

async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{user_version: number}>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function assertSchemaSupported(executor: SqlExecutor): Promise<void> {
  const schemaVersion = await getSchemaVersion(executor);
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(schemaVersion, MIGRATIONS.length);
  }
}

/** Applies each missing migration in a transaction that also sets `user_version`. */
export async function applyMigrations(executor: SqlExecutor): Promise<void> {
  for (const {version, statements} of MIGRATIONS.slice(await getSchemaVersion(executor))) {
    await runInTransaction(executor, async () => {
      for (const statement of statements) {
        await executor.execute(statement);
      }
      // PRAGMA statements accept no bound parameters.
      await executor.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
