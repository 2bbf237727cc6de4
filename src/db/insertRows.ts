import {splitIntoBatches} from '@domain/splitIntoBatches';
import type {SqlExecutor, SqlValue} from '@platform/DatabaseDriver';

import {createPlaceholders} from './createPlaceholders';

// Keeps a statement far below SQLite's limit of 32,766 bound parameters.
const ROWS_PER_STATEMENT = 250;

/** Inserts many rows per statement. `createSql` receives the placeholders of the VALUES clause. */
export async function insertRows(
  executor: SqlExecutor,
  createSql: (valuesClause: string) => string,
  rows: SqlValue[][],
): Promise<void> {
  const rowPlaceholders = `(${createPlaceholders(rows[0] ?? [])})`;
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    // `flat` is many times slower than `concat`, enough to show in the profile of an import.
    const parameters = ([] as SqlValue[]).concat(...batch);
    await executor.execute(createSql(batch.map(() => rowPlaceholders).join(', ')), parameters);
  }
}

/** A local write is pending by default. A sync merge passes false for what the server has. */
export interface UpsertOptions {
  isPending?: boolean;
}
