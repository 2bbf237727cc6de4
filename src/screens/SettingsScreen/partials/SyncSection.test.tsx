import {screen} from '@testing-library/react-native';

import {failStatements} from '@test/databaseHelpers';
import {pressButton} from '@test/renderApp';
import {renderSettings} from '@test/screenHelpers';
import {createSyncedDevice} from '@test/sync/syncFixture';
import {pressSyncToggle} from '@test/sync/syncScreenHelpers';

it('turns sync on again without asking for the code or the key', async () => {
  const {device} = await createSyncedDevice();
  await renderSettings(device.platform);
  await pressSyncToggle();
  device.platform.clock.setWallTime('2027-01-08T10:15:00.000Z');

  await pressSyncToggle();

  expect(await screen.findByText('Up to date · today, 10:15 AM')).toBeOnTheScreen();
});

it('stays off and names the cause when turning on fails', async () => {
  const {device} = await createSyncedDevice();
  await renderSettings(device.platform);
  await pressSyncToggle();
  device.platform.connectivity.setConnected(false);

  await pressSyncToggle();

  expect(await screen.findByText(/^This device is offline/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Sync my devices'})).not.toBeChecked();
});

it('loads on retry after a failed read', async () => {
  const {device} = await createSyncedDevice();
  const stopFailing = failStatements(device.platform, /FROM deletion_notices/);
  await renderSettings(device.platform);
  await screen.findByText('Your sync settings didn’t load.');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('Up to date · today, 9:41 AM')).toBeOnTheScreen();
});
