import {act, screen} from '@testing-library/react-native';

import {buildAddition, COUNTS_OF_61_USD} from '@test/builders';
import {fillField, pressButton} from '@test/renderApp';
import {renderSettings} from '@test/screenHelpers';
import {createSyncedDevice} from '@test/sync/syncFixture';

async function renderStatus() {
  const fixture = await createSyncedDevice({counts: COUNTS_OF_61_USD});
  await renderSettings(fixture.device.platform);
  await pressButton('Manage sync');
  return fixture;
}

async function confirmAccountDeletion() {
  await pressButton(/^Delete synced copy/);
  await fillField('Type “DELETE” to confirm', 'delete');
  await pressButton('Delete');
}

it('shows a new last-sync time after Sync now', async () => {
  const {device} = await renderStatus();
  device.platform.clock.setWallTime('2027-01-08T10:15:00.000Z');

  await pressButton('Sync now');

  expect(await screen.findByText('Last synced today, 10:15 AM')).toBeOnTheScreen();
});

it('shows the progress of a large push', async () => {
  const {server, device, container} = await renderStatus();
  for (let index = 0; index < 500; index += 1) {
    await device.ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_61_USD));
  }
  server.onRequestHandled = ({route}) => route === 'POST /sync' && new Promise(() => {});

  await pressButton('Sync now');

  expect(await screen.findByText('Uploading: 0 of 500 records')).toBeOnTheScreen();
});

it('shows "Timed out" after 15 seconds without a response', async () => {
  const {server} = await renderStatus();
  server.delayMs = 60_000;
  await pressButton('Sync now');

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText('Timed out')).toBeOnTheScreen();
});

it('recovers from "Cloud account missing" by turning sync on again', async () => {
  const {server} = await renderStatus();
  server.isUnauthorized = true;
  await pressButton('Sync now');
  await screen.findByText('Cloud account missing');
  server.isUnauthorized = false;

  await pressButton('Turn sync on again');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('disconnects while offline', async () => {
  const {device} = await renderStatus();
  device.platform.connectivity.setConnected(false);

  await pressButton(/^Disconnect this device/);
  await pressButton('Disconnect');

  expect(await screen.findByRole('switch', {name: 'Sync my devices'})).not.toBeChecked();
});

it('deletes the synced copy', async () => {
  const {server} = await renderStatus();

  await confirmAccountDeletion();

  await screen.findByText('Synced copy deleted');
  expect(server.getRecords()).toEqual([]);
});

it('explains in the dialog why deleting failed', async () => {
  const {server} = await renderStatus();
  server.isOffline = true;

  await confirmAccountDeletion();

  expect(await screen.findByText(/^The sync server can’t be reached/)).toBeOnTheScreen();
});
