import {screen} from '@testing-library/react-native';

import {readFixtureFile} from '../backupFixture';
import {chooseFile, submitPassphrase} from '../backupScreenHelpers';
import {COUNTS_OF_61_USD} from '../builders';
import {createLockFixture, PIN} from '../lockHelpers';
import {fillField, pressButton, renderApp} from '../renderApp';
import {createSyncedDevice} from '../sync/syncFixture';

async function confirmErasure() {
  await fillField('Type “ERASE” to confirm', 'erase');
  await pressButton('Erase');
}

describe('after the database key is lost', () => {
  async function renderRecoveryScreen() {
    const {platform, storageService} = await createLockFixture('pin');
    await storageService.closeDatabase();
    await platform.secretStore.deleteSecret('databaseKey');
    await renderApp(platform);
    await screen.findByText('Records cannot be opened');
    return platform;
  }

  it('restores the records from a backup', async () => {
    const platform = await renderRecoveryScreen();

    await pressButton('Import backup');
    await chooseFile(platform, readFixtureFile('sample-backup.json'));
    await submitPassphrase();
    await pressButton('Replace my records');

    expect(await screen.findByRole('button', {name: /^Safe, \$246\.00/})).toBeOnTheScreen();
  });

  it('starts over without records or a lock', async () => {
    await renderRecoveryScreen();

    await pressButton('Start over');
    await confirmErasure();

    expect(await screen.findByText('No containers yet')).toBeOnTheScreen();
  });
});

describe('after the PIN of a synced device is forgotten', () => {
  async function createLockedSyncedDevice() {
    const {server, device} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
    await device.lockService.setPin(PIN);
    await device.storageService.closeDatabase();
    return {server, platform: device.platform};
  }

  it('erases without pushing a deletion', async () => {
    const {server, platform} = await createLockedSyncedDevice();
    const expectedRecords = structuredClone(server.getRecords());
    await renderApp(platform);

    await pressButton('Forgot PIN?');
    await confirmErasure();

    await screen.findByText('No containers yet');
    expect(server.getRecords()).toEqual(expectedRecords);
  });

  it('erases the credentials while a sync waits for the server', async () => {
    const {server, platform} = await createLockedSyncedDevice();
    server.delayMs = 10_000;
    await renderApp(platform);

    await pressButton('Forgot PIN?');
    await confirmErasure();

    await screen.findByText('No containers yet');
    expect([...platform.secretStore.secrets.keys()]).toEqual(['databaseKey']);
  });
});
