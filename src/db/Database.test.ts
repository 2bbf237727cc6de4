import {simulateFullDisk} from '@test/databaseHelpers';
import {createServicesFixture} from '@test/ledgerFixture';

import {StorageFullError} from './errors';
import {selectSettings, upsertSettings} from './queries/settingsQueries';

function storeSpanishLanguage(executor) {
  return upsertSettings(executor, {language: 'es'});
}

async function storeDarkAppearanceAndThrow(executor) {
  await upsertSettings(executor, {appearance: 'dark'});
  // Gives any concurrent statement the time to join the transaction.
  await new Promise(resolve => setImmediate(resolve));
  throw new Error('operation failed');
}

it('hides an uncommitted write from a concurrent read', async () => {
  const {database} = await createServicesFixture();
  let readPromise;

  const writePromise = database.write(async executor => {
    await upsertSettings(executor, {appearance: 'dark'});
    readPromise = database.read(selectSettings);
    await storeDarkAppearanceAndThrow(executor);
  });

  await expect(writePromise).rejects.toThrow('operation failed');
  expect(await readPromise).toMatchObject({appearance: 'system'});
});

it('rolls back a failed write without losing a concurrent one', async () => {
  const {database} = await createServicesFixture();

  await Promise.allSettled([
    database.write(storeDarkAppearanceAndThrow),
    database.write(storeSpanishLanguage),
  ]);

  expect(await database.read(selectSettings)).toMatchObject({appearance: 'system', language: 'es'});
});

it('reports a full disk as StorageFullError', async () => {
  const {database, platform} = await createServicesFixture();
  simulateFullDisk(platform);

  await expect(database.write(storeSpanishLanguage)).rejects.toThrow(StorageFullError);
});

it('commits a queued write before it closes', async () => {
  const {database, storageService} = await createServicesFixture();

  await Promise.all([database.write(storeSpanishLanguage), database.close()]);

  await storageService.openDatabase();
  expect(await database.read(selectSettings)).toMatchObject({language: 'es'});
});

it('rejects an operation after it closes', async () => {
  const {database} = await createServicesFixture();

  await database.close();

  await expect(database.read(selectSettings)).rejects.toThrow('database connection is not open');
});

it.each([
  ['a committed write', 1, storeSpanishLanguage, {}],
  ['a failed write', 0, storeDarkAppearanceAndThrow, {}],
  ['a write with shouldNotify false', 0, storeSpanishLanguage, {shouldNotify: false}],
])('notifies a listener of %s %i times', async (_title, expectedCount, operation, options) => {
  const {database} = await createServicesFixture();
  const listener = jest.fn();
  database.subscribeToWrites(listener);

  await Promise.allSettled([database.write(operation, options)]);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
