import {createTestPlatform} from '@test/createTestPlatform';
import {failStatements} from '@test/databaseHelpers';

import {applyMigrations} from './applyMigrations';
import {MIGRATIONS} from './migrations';

async function createConnectionFixture() {
  const platform = createTestPlatform();
  const connection = await platform.databaseDriver.openDatabase('test.db', '0'.repeat(64));
  return {platform, connection};
}

async function getSchemaVersion(connection) {
  const [row] = await connection.execute('PRAGMA user_version');
  return row.user_version;
}

it('numbers the migrations consecutively from 1', () => {
  expect(MIGRATIONS.map(({version}) => version)).toEqual(MIGRATIONS.map((_, index) => index + 1));
});

it('migrates an empty database to the latest version', async () => {
  const {connection} = await createConnectionFixture();

  await applyMigrations(connection);

  expect(await getSchemaVersion(connection)).toBe(MIGRATIONS.length);
});

it('starts no transaction on an up-to-date database', async () => {
  const {connection, platform} = await createConnectionFixture();
  await applyMigrations(connection);
  failStatements(platform, /BEGIN/);

  await expect(applyMigrations(connection)).resolves.toBeUndefined();
});

it('rolls back every statement of a failed migration', async () => {
  const {connection, platform} = await createConnectionFixture();
  failStatements(platform, /user_version = 1$/);

  await expect(applyMigrations(connection)).rejects.toThrow('disk I/O error');

  expect(await connection.execute('SELECT name FROM sqlite_master')).toEqual([]);
});

it('resumes at the migration that failed', async () => {
  const {connection, platform} = await createConnectionFixture();
  const stopFailing = failStatements(platform, /user_version = 2$/);
  await expect(applyMigrations(connection)).rejects.toThrow('disk I/O error');
  stopFailing();

  await applyMigrations(connection);

  expect(await getSchemaVersion(connection)).toBe(MIGRATIONS.length);
});
