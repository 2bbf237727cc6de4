import {screen} from '@testing-library/react-native';

import {
  buildBackupFile,
  createFastKeyPlatform,
  editEnvelope,
  exportFile,
  getTotalsByName,
} from '@test/backupFixture';
import {buildPayload} from '@test/backupPayloadBuilder';
import {chooseFile, openImport, openPreview} from '@test/backupScreenHelpers';
import {COUNTS_OF_61_USD} from '@test/builders';
import {simulateFullDisk, suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {PIN, renderUnlockedApp, sendToBackground, submitPin} from '@test/lockHelpers';
import {pressButton, renderApp} from '@test/renderApp';
import {createSyncedPair, syncDevices} from '@test/sync/syncFixture';

let fileBytes;

async function renderAppWithSafe() {
  const platform = createFastKeyPlatform();
  await createLedgerFixture({platform, counts: COUNTS_OF_61_USD});
  await renderApp(platform);
  return platform;
}

async function renderPreview() {
  const platform = await renderAppWithSafe();
  await openPreview(platform, fileBytes);
  return platform;
}

beforeAll(async () => {
  fileBytes = await buildBackupFile(buildPayload());
});

it.each([
  ['is too large', () => ({length: 200_000_001})],
  ['is not a Cashfold backup, or it is incomplete', () => fileBytes.subarray(0, 100)],
  ['needs a newer version', () => editEnvelope(fileBytes, file => (file.formatVersion = 2))],
  ['file is damaged', () => editEnvelope(fileBytes, file => (file.ciphertext = 'AAAA'))],
])('says "%s" before asking for a passphrase', async (expected, createBytes) => {
  const platform = await renderAppWithSafe();
  await openImport();

  await chooseFile(platform, createBytes());

  expect(screen.getByText(expected, {exact: false})).toBeOnTheScreen();
});

it('says that the contents are invalid', async () => {
  const platform = await renderAppWithSafe();

  await openPreview(platform, await buildBackupFile({...buildPayload(), lines: []}));

  expect(screen.getByText(/the contents of this backup are invalid/)).toBeOnTheScreen();
});

it('can open the picker again after the user cancels it', async () => {
  const platform = await renderAppWithSafe();
  await openImport();
  await pressButton('Choose file');

  await chooseFile(platform, fileBytes);

  expect(screen.getByText('backup.json')).toBeOnTheScreen();
});

it('previews the date, the counts and what will be replaced', async () => {
  await renderPreview();

  expect(screen.getByText('Saturday, January 2, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Containers, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries, 2')).toBeOnTheScreen();
  expect(screen.getByText(/\(1 container and 1 entry\) will be deleted/)).toBeOnTheScreen();
});

it('shows progress while it replaces the records', async () => {
  suspendStatements(await renderPreview(), /INSERT INTO holdings/);

  await pressButton('Replace my records');

  expect(screen.getByLabelText('Restoring your records')).toHaveAccessibilityValue({now: 90});
});

it('returns to the imported containers with a toast', async () => {
  await renderPreview();

  await pressButton('Replace my records');

  expect(await screen.findByLabelText('Till, $40.00')).toBeOnTheScreen();
  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
});

it('retries after a full disk without asking for the file again', async () => {
  const stopFailing = simulateFullDisk(await renderPreview(), /INSERT/);
  await pressButton('Replace my records');
  await screen.findByText(/^Your phone is out of storage/);

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByLabelText('Till, $40.00')).toBeOnTheScreen();
});

it('resumes after the app locks and unlocks', async () => {
  const fixture = await renderUnlockedApp('pin');
  await openImport();
  await chooseFile(fixture.platform, await exportFile(fixture));

  await sendToBackground(fixture.platform, 61);
  await submitPin(PIN);

  expect(screen.getByText('backup.json')).toBeOnTheScreen();
});

describe('on a device that syncs', () => {
  /** The backup has "Safe". Both devices also have "Envelope". */
  async function renderSyncedPreview() {
    const pair = await createSyncedPair();
    const syncedFileBytes = await exportFile(pair.deviceA);
    await pair.deviceA.createContainer({name: 'Envelope'});
    await syncDevices(pair.deviceA, pair.deviceB);
    await renderApp(pair.deviceA.platform);
    await openPreview(pair.deviceA.platform, syncedFileBytes);
    return pair;
  }

  it('warns that the other devices change too', async () => {
    await renderSyncedPreview();

    expect(screen.getByText(/records on your other devices too/)).toBeOnTheScreen();
  });

  it('pushes the imported records', async () => {
    const {deviceB} = await renderSyncedPreview();

    await pressButton('Replace my records');
    await screen.findByLabelText('Safe, $0.00');

    await syncDevices(deviceB);
    expect(await getTotalsByName(deviceB)).toEqual({Safe: 0});
  });

  it('disconnects and imports locally after a failed sync', async () => {
    const {server, deviceA} = await renderSyncedPreview();
    server.isOffline = true;
    await pressButton('Replace my records');

    await pressButton('Disconnect and import here only');

    expect(await deviceA.syncService.hasCredentials()).toBe(false);
    expect(await getTotalsByName(deviceA)).toEqual({Safe: 0});
  });
});
