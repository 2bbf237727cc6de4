import {screen} from '@testing-library/react-native';

import {createTestPlatform} from '@test/createTestPlatform';
import {simulateFullDisk} from '@test/databaseHelpers';
import {createLockFixture} from '@test/lockHelpers';
import {pressButton, renderApp} from '@test/renderApp';

function getButtonLabels() {
  return screen.getAllByRole('button').map(button => button.props.accessibilityLabel);
}

it('asks for the PIN after Try again resolves a transient keychain error', async () => {
  const {platform} = await createLockFixture('pin');
  jest.spyOn(platform.secretStore, 'getSecret').mockRejectedValueOnce(new Error());
  await renderApp(platform);

  await pressButton('Try again');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

it('says so when Try again fails', async () => {
  const {platform} = await createLockFixture('none');
  await platform.secretStore.deleteSecret('databaseKey');
  await renderApp(platform);

  await pressButton('Try again');

  expect(await screen.findByText('Your records still can’t be opened.')).toBeOnTheScreen();
});

it('returns from an abandoned import', async () => {
  const {platform} = await createLockFixture('none');
  await platform.secretStore.deleteSecret('databaseKey');
  await renderApp(platform);
  await pressButton('Import backup');

  await pressButton('Back');

  expect(getButtonLabels()).toEqual(['Try again', 'Import backup', 'Start over']);
});

it('asks for an update, and offers no replacement, for a newer database', async () => {
  const {database, platform} = await createLockFixture('none');
  await database.write(executor => executor.execute('PRAGMA user_version = 1000'));

  await renderApp(platform);

  expect(await screen.findByText('Update Cashfold')).toBeOnTheScreen();
  expect(getButtonLabels()).toEqual(['Try again']);
});

it('asks for free space, and offers no replacement, when a migration fills the disk', async () => {
  const platform = createTestPlatform();
  simulateFullDisk(platform);

  await renderApp(platform);

  expect(await screen.findByText('Your phone is out of storage')).toBeOnTheScreen();
  expect(getButtonLabels()).toEqual(['Try again']);
});
