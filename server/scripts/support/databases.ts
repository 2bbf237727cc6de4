import {randomBytes} from 'node:crypto';
import {Client, DatabaseError, escapeIdentifier} from 'pg';
import {DataSource} from 'typeorm';
import {parseEnvironment} from '../../src/config/environment.config';
import {createDatabaseOptions} from '../../src/database/database.options';
import {readDevVariables} from './dev-environment';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const MISSING_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

class DatabaseConnectionError extends Error {
  readonly isDatabaseMissing: boolean;

  constructor(databaseUrl: string, cause: NodeJS.ErrnoException) {
    super(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} ` +
        `(${cause.message || cause.code}). Start PostgreSQL, or set DATABASE_URL in server/.env.`,
    );
    this.isDatabaseMissing =
      cause instanceof DatabaseError && cause.code === MISSING_DATABASE_SQLSTATE;
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: 10_000});
  await client.connect().catch((error: Error) => {
    throw new DatabaseConnectionError(databaseUrl, error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl: string): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`,
  );
}

function dropDatabase(databaseUrl: string): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseConnectionError && error.isDatabaseMissing)) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = new DataSource(createDatabaseOptions({DATABASE_URL: databaseUrl}));
  await dataSource.initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}

/** Creates a migrated database with a unique name on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const {DATABASE_URL} = parseEnvironment(readDevVariables());
  const url = replaceDatabaseName(DATABASE_URL, `cashfold_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(url);
  try {
    await runMigrations(url);
  } catch (error) {
    await dropDatabase(url);
    throw error;
  }
  return {url, drop: () => dropDatabase(url)};
}
