import {screen} from '@testing-library/react-native';

import {formatSyncCode} from '@domain/sync/syncCode';
import {pressButton, renderApp} from '@test/renderApp';
import {createSyncedDevice, getAccountInput} from '@test/sync/syncFixture';

async function renderFromReminder() {
  const {device} = await createSyncedDevice();
  await renderApp(device.platform);
  await pressButton('Show code');
  return device;
}

it('shares the code and the server address', async () => {
  const device = await renderFromReminder();
  const {syncCode} = await getAccountInput(device);

  await pressButton('Save code');

  expect(device.platform.fileAccess.sharedTexts).toEqual([
    `Cashfold sync code: ${formatSyncCode(syncCode)}\nServer address: http://127.0.0.1:3000`,
  ]);
});

it('keeps the reminder after going back', async () => {
  await renderFromReminder();

  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Show code'})).toBeOnTheScreen();
});

it('ends the reminder after the confirmation', async () => {
  await renderFromReminder();

  await pressButton('I’ve saved my code');

  await screen.findByText('Synced just now');
  expect(screen.queryByText('Save your sync code')).toBeNull();
});
