import {act, screen} from '@testing-library/react-native';

import {buildAddition, COUNTS_OF_61_USD} from '@test/builders';
import {pressButton, renderApp} from '@test/renderApp';
import {emitLifecycleState} from '@test/screenHelpers';
import {createSyncedDevice, createSyncedPair} from '@test/sync/syncFixture';

it('shows an entry of another device after returning to the foreground', async () => {
  const {deviceA, deviceB, container} = await createSyncedPair();
  await renderApp(deviceB.platform);
  await deviceA.ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_61_USD));
  await deviceA.syncService.syncNow();

  await emitLifecycleState(deviceB.platform, 'active');

  expect(await screen.findByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
});

it.each([
  {now: '2027-01-08T09:43:00.000Z', expected: 'Synced 2 min ago'},
  {now: '2027-01-09T08:00:00.000Z', expected: 'Synced Jan 8, 9:41 AM'},
])('shows "$expected" at $now', async ({now, expected}) => {
  const {device} = await createSyncedDevice();
  await renderApp(device.platform);
  await screen.findByText('Synced just now');

  device.platform.clock.setWallTime(now);
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('explains a sync error', async () => {
  const {server, device} = await createSyncedDevice();
  server.isUnauthorized = true;

  await renderApp(device.platform);

  expect(await screen.findByText(/^The synced copy was deleted/)).toBeOnTheScreen();
});

describe('the notice for a container that another device deleted', () => {
  async function renderNotice() {
    const {deviceA, deviceB, container} = await createSyncedPair({counts: COUNTS_OF_61_USD});
    await deviceA.createContainer({name: 'Envelope'});
    await deviceA.containerService.deleteContainer(container.id);
    await deviceA.syncService.syncNow();
    await renderApp(deviceB.platform);
    await screen.findByText('A container was deleted on another device');
  }

  it('names the container and what it held', async () => {
    await renderNotice();

    expect(screen.getByText('Safe held $61.00')).toBeOnTheScreen();
  });

  it('masks the amount while amounts are hidden', async () => {
    await renderNotice();

    await pressButton('Hide amounts');

    expect(await screen.findByText('Safe held ••••')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await renderNotice();

    await pressButton('Got it');

    expect(screen.queryByText('Safe held $61.00')).toBeNull();
  });
});
