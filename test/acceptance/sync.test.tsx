import {act, screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '../builders';
import {fillQuantity, renderCount} from '../countHelpers';
import {pressButton, pressControl} from '../renderApp';
import {emitLifecycleState} from '../screenHelpers';
import {createSyncedDevice} from '../sync/syncFixture';

it('acceptance 12: a save in airplane mode syncs after reconnecting', async () => {
  const {device} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
  const {clock, connectivity} = device.platform;
  await renderCount(device.platform, 'Add');
  connectivity.setConnected(false);

  await fillQuantity('$20 bills', 1);
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Safe, $81.00'})).toBeOnTheScreen();
  expect(screen.getByText('Not synced · Offline')).toBeOnTheScreen();

  clock.setWallTime('2027-01-08T09:50:00.000Z');
  await act(async () => connectivity.setConnected(true));
  await emitLifecycleState(device.platform, 'active');
  await pressControl('tab', 'Settings');

  expect(await screen.findByText('Up to date · today, 9:50 AM')).toBeOnTheScreen();
});
