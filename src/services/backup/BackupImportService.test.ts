import {StorageFullError} from '@db/errors';
import {
  buildBackupFile,
  createBackupFixture,
  exportFile,
  getTotalsByName,
  importFile,
  PASSPHRASE,
  readFixtureFile,
  readPayload,
} from '@test/backupFixture';
import {buildPayload} from '@test/backupPayloadBuilder';
import {COUNTS_OF_61_USD} from '@test/builders';
import {dumpTables, simulateFullDisk} from '@test/databaseHelpers';
import {createServicesFixture} from '@test/ledgerFixture';

async function createFixtureWithSafe() {
  const fixture = await createBackupFixture();
  await fixture.createContainer({counts: COUNTS_OF_61_USD});
  return fixture;
}

function getRecordIds({containers, transactions, lines}) {
  return [...containers, ...transactions, ...lines].map(({id}) => id);
}

describe('fixture files', () => {
  it.each([
    {
      fileName: 'sample-backup.json',
      expected: {Safe: 24600, Envelope: 2750, 'Tokyo 旅行': 30005, Dinars: 755},
    },
    {fileName: 'backup-v1.json', expected: {Safe: 14600, Envelope: 725, Rupiah: 2150000000}},
  ])('imports $fileName with its totals', async ({fileName, expected}) => {
    const fixture = await createServicesFixture();

    await importFile(fixture, readFixtureFile(fileName));

    expect(await getTotalsByName(fixture)).toEqual(expected);
  });

  it('rebuilds the holdings of sample-backup.json', async () => {
    const fixture = await createServicesFixture();

    await importFile(fixture, readFixtureFile('sample-backup.json'));

    const [safe] = await fixture.containerService.listContainers();
    const {holdings} = await fixture.containerService.getContainer(safe.id);
    expect(holdings.map(({count, denomination}) => `${count} × ${denomination.label}`)).toEqual([
      '1 × $100',
      '2 × $50',
      '2 × $20',
      '1 × $5',
      '4 × 25¢',
    ]);
  });
});

it('replaces the current records', async () => {
  const fixture = await createFixtureWithSafe();

  await importFile(fixture, await buildBackupFile(buildPayload()));

  expect(await getTotalsByName(fixture)).toEqual({Till: 4000});
});

it('keeps the settings of the device', async () => {
  const fixture = await createFixtureWithSafe();
  await fixture.settingsService.updateSettings({lockMode: 'biometric'});

  await importFile(fixture, await buildBackupFile(buildPayload()));

  expect(await fixture.settingsService.getSettings()).toMatchObject({lockMode: 'biometric'});
});

it('gives containers, transactions and lines new ids', async () => {
  const fixture = await createBackupFixture();
  const payload = buildPayload();

  await importFile(fixture, await buildBackupFile(payload));

  const newIds = getRecordIds(await readPayload(await exportFile(fixture)));
  expect(new Set([...getRecordIds(payload), ...newIds]).size).toBe(10);
});

it('keeps the id order of simultaneous transactions, whatever their order in the file', async () => {
  const fixture = await createBackupFixture();
  const payload = buildPayload(3);
  payload.transactions.reverse();

  await importFile(fixture, await buildBackupFile(payload));

  const {transactions} = await readPayload(await exportFile(fixture));
  expect(transactions.map(({note}) => note)).toEqual(['Entry 0', 'Entry 1', 'Entry 2']);
});

it('keeps the earlier data when a write fails halfway through 5,000 transactions', async () => {
  const fixture = await createFixtureWithSafe();
  const tablesBefore = await dumpTables(fixture.database);
  let insertCount = 0;
  fixture.platform.databaseDriver.onStatement = sql => {
    if (sql.includes('INSERT INTO transactions') && ++insertCount > 10) {
      throw new Error('disk I/O error');
    }
  };

  const importPromise = importFile(fixture, await buildBackupFile(buildPayload(5000)));

  await expect(importPromise).rejects.toThrow('disk I/O error');
  expect(await dumpTables(fixture.database)).toEqual(tablesBefore);
});

it('reports a full disk', async () => {
  const fixture = await createFixtureWithSafe();
  simulateFullDisk(fixture.platform, /INSERT INTO transaction_lines/);

  const importPromise = importFile(fixture, await buildBackupFile(buildPayload()));

  await expect(importPromise).rejects.toThrow(StorageFullError);
});

it('reports progress after each inserted batch', async () => {
  const {backupImportService, platform} = await createBackupFixture();
  platform.fileAccess.fileToPick = {bytes: await buildBackupFile(buildPayload(4000))};
  const backup = await backupImportService.pickBackup();
  const contents = await backupImportService.decryptBackup(backup, PASSPHRASE);
  const fractions = [];

  await backupImportService.importBackup(contents, {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.45, 0.9, 1]);
});

it('imports into a new database when the key is lost', async () => {
  const fixture = await createFixtureWithSafe();
  await fixture.database.close();
  await fixture.platform.secretStore.deleteSecret('databaseKey');

  await importFile(fixture, await buildBackupFile(buildPayload()));

  expect(await getTotalsByName(fixture)).toEqual({Till: 4000});
});
