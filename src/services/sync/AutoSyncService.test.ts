import {createSyncedDevice} from '@test/sync/syncFixture';

function flushBackgroundWork() {
  return new Promise(resolve => setImmediate(resolve));
}

async function createSubscribedDevice() {
  const {server, device} = await createSyncedDevice();
  device.autoSyncService.subscribeToTriggers();
  await flushBackgroundWork();

  /** The routes that the server receives because of `runTrigger`. */
  async function getRoutesAfter(runTrigger) {
    server.requests.length = 0;
    await runTrigger(device);
    await flushBackgroundWork();
    return server.requests.map(request => request.route);
  }
  return {device, getRoutesAfter};
}

const TRIGGERS = [
  {
    name: 'launch',
    runTrigger: ({autoSyncService}) => autoSyncService.subscribeToTriggers(),
    expected: ['GET /sync'],
  },
  {
    name: 'returning to the foreground',
    runTrigger: ({platform}) => platform.appLifecycle.emitEvent('active'),
    expected: ['GET /sync'],
  },
  {
    name: 'reconnecting',
    runTrigger: ({platform}) => platform.connectivity.setConnected(true),
    expected: ['GET /sync'],
  },
  {
    name: 'a ledger write',
    runTrigger: ({createContainer}) => createContainer({name: 'Envelope'}),
    expected: ['GET /sync', 'POST /sync'],
  },
];

it.each(TRIGGERS)('syncs once on $name', async ({runTrigger, expected}) => {
  const {getRoutesAfter} = await createSubscribedDevice();

  expect(await getRoutesAfter(runTrigger)).toEqual(expected);
});

it.each(TRIGGERS)('ignores $name while sync is turned off', async ({runTrigger}) => {
  const {device, getRoutesAfter} = await createSubscribedDevice();
  await device.syncService.disableSync();

  expect(await getRoutesAfter(runTrigger)).toEqual([]);
});

it('ignores a write that leaves nothing pending', async () => {
  const {getRoutesAfter} = await createSubscribedDevice();

  const routes = await getRoutesAfter(({settingsService}) =>
    settingsService.updateSettings({appearance: 'dark'}),
  );

  expect(routes).toEqual([]);
});
