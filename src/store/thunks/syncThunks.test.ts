import {InMemorySyncServer} from '@test/sync/InMemorySyncServer';
import {createDevice, SERVER_URL, SYNC_KEY} from '@test/sync/syncFixture';

import {createStore} from '../createStore';
import {startAutoSync, startSync} from './syncThunks';

it('never puts the sync key in the store', async () => {
  const device = await createDevice(new InMemorySyncServer());
  const store = createStore(device);
  const states = [];
  store.subscribe(() => states.push(store.getState()));
  store.dispatch(startAutoSync());

  await store.dispatch(startSync({serverUrl: SERVER_URL, syncKey: SYNC_KEY}));
  await device.syncService.syncNow();

  expect(states).not.toHaveLength(0);
  expect(JSON.stringify(states)).not.toContain(SYNC_KEY);
});
