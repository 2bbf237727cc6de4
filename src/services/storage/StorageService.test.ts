import fs from 'node:fs';

import {NewerDatabaseError} from '@db/errors';
import {createTestPlatform} from '@test/createTestPlatform';
import {failStatements} from '@test/databaseHelpers';
import {createLedgerFixture, createServicesFixture} from '@test/ledgerFixture';

import {RecordsUnreadableError} from './errors';
import {DATABASE_FILE_NAME} from './StorageService';

/** The bytes of the database and its journal files, one character a byte. */
function readDatabaseFiles({databaseDriver}) {
  return fs
    .readdirSync(databaseDriver.directoryPath)
    .map(fileName => fs.readFileSync(databaseDriver.getFilePath(fileName), 'latin1'))
    .join('');
}

async function createClosedFixture() {
  const fixture = await createLedgerFixture();
  await fixture.storageService.closeDatabase();
  return fixture;
}

describe('on a fresh install', () => {
  it('stores 256 bits from the random generator as the key', async () => {
    const platform = createTestPlatform();
    jest
      .spyOn(platform.cryptography, 'generateRandomBytes')
      .mockImplementation(byteCount => new Uint8Array(byteCount).fill(0xa7));

    await createServicesFixture(platform);

    expect(await platform.secretStore.getSecret('databaseKey')).toBe('a7'.repeat(32));
  });

  it('deletes the PIN and the sync credentials of an earlier installation', async () => {
    const {platform, storageService} = await createClosedFixture();
    await platform.secretStore.setSecret('pinHash', 'stale');
    await platform.secretStore.setSecret('syncCredentials', 'stale');
    await platform.databaseDriver.deleteDatabase(DATABASE_FILE_NAME);

    await storageService.openDatabase();

    expect([...platform.secretStore.secrets.keys()]).toEqual(['databaseKey']);
  });
});

it('writes no plaintext to the database file or its journal', async () => {
  const {platform, storageService} = await createLedgerFixture({name: 'Behind the bookshelf'});

  const bytesWhileOpen = readDatabaseFiles(platform);
  await storageService.closeDatabase();

  expect(bytesWhileOpen + readDatabaseFiles(platform)).not.toMatch(
    /bookshelf|CREATE TABLE|SQLite format/,
  );
});

describe('with an unreadable database', () => {
  it.each([
    ['the key is missing', ({secretStore}) => secretStore.deleteSecret('databaseKey')],
    ['the key is wrong', ({secretStore}) => secretStore.setSecret('databaseKey', '0'.repeat(64))],
    [
      'the secret store rejects',
      ({secretStore}) => jest.spyOn(secretStore, 'getSecret').mockRejectedValue(new Error()),
    ],
    [
      'the file is corrupt',
      ({databaseDriver}) =>
        fs.writeFileSync(databaseDriver.getFilePath(DATABASE_FILE_NAME), 'x'.repeat(8192)),
    ],
  ])('rejects and changes nothing when %s', async (_description, corruptStorage) => {
    const {platform, storageService} = await createClosedFixture();
    await corruptStorage(platform);
    const expectedBytes = readDatabaseFiles(platform);
    const expectedSecrets = new Map(platform.secretStore.secrets);

    await expect(storageService.openDatabase()).rejects.toThrow(RecordsUnreadableError);

    expect(readDatabaseFiles(platform)).toBe(expectedBytes);
    expect(platform.secretStore.secrets).toEqual(expectedSecrets);
  });

  it('stays closed when the settings cannot be read', async () => {
    const {platform, storageService} = await createClosedFixture();
    failStatements(platform, /FROM settings/);

    await expect(storageService.openDatabase()).rejects.toThrow(RecordsUnreadableError);

    expect(storageService.isDatabaseOpen()).toBe(false);
  });
});

it('leaves the database of a newer app version untouched', async () => {
  const {database, platform, storageService} = await createLedgerFixture();
  await database.write(executor => executor.execute('PRAGMA user_version = 1000'));
  await database.read(executor => executor.execute('PRAGMA journal_mode = DELETE'));
  await storageService.closeDatabase();
  const expectedBytes = readDatabaseFiles(platform);

  await expect(storageService.openDatabase()).rejects.toThrow(NewerDatabaseError);

  expect(readDatabaseFiles(platform)).toBe(expectedBytes);
});
