import {screen} from '@testing-library/react-native';

import {fillField, pressButton} from '@test/renderApp';
import {InMemorySyncServer} from '@test/sync/InMemorySyncServer';
import {createDevice, SYNC_KEY} from '@test/sync/syncFixture';
import {renderSetupForm} from '@test/sync/syncScreenHelpers';

async function submitForm(server, overrides = {}) {
  await renderSetupForm(await createDevice(server), 'Start syncing');
  const textsByLabel = {'Sync key': SYNC_KEY, 'Repeat sync key': SYNC_KEY, ...overrides};
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Start syncing');
}

it('ends on the sync code, with the address that another device must enter', async () => {
  await submitForm(new InMemorySyncServer(), {'Server address': ' Sync.Example.com/ '});

  expect(await screen.findByText(/^(\w{4}-){3}\w{4}$/)).toBeOnTheScreen();
  expect(screen.getByText('Set the server address to https://sync.example.com')).toBeOnTheScreen();
});

it.each([
  [{'Sync key': 'seven77'}, 'A sync key has at least 8 characters.'],
  [{'Repeat sync key': 'something else'}, 'The two sync keys don’t match.'],
  [{'Server address': ''}, 'Enter the address of your sync server.'],
])('rejects %j', async (overrides, expected) => {
  await submitForm(new InMemorySyncServer(), overrides);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the input when the server is unreachable', async () => {
  const server = new InMemorySyncServer();
  server.isOffline = true;

  await submitForm(server);

  expect(await screen.findByText(/^No sync server answered/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sync key')).toHaveDisplayValue(SYNC_KEY);
});
