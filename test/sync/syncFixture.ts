import {createTestPlatform} from '../createTestPlatform';
import {createServicesFixture} from '../ledgerFixture';
import {LowCostCryptography} from '../platform/LowCostCryptography';
import {InMemorySyncServer} from './InMemorySyncServer';

export const SERVER_URL = 'http://127.0.0.1:3000';
export const SYNC_KEY = 'correct horse battery';

/** A fresh install that can reach `server`, with sync not set up. */
export function createDevice(server) {
  const cryptography = new LowCostCryptography();
  return createServicesFixture(createTestPlatform({cryptography, httpAdapter: server.httpAdapter}));
}

/** Creates an account from `device` and completes the first sync. */
async function startSync(device) {
  await device.syncSetupService.startSync({serverUrl: SERVER_URL, syncKey: SYNC_KEY});
  await device.syncService.syncNow();
}

/** What another device needs to join the account of `connectedDevice`. */
export async function getAccountInput(connectedDevice) {
  const {connection} = await connectedDevice.syncOverviewService.getOverview();
  return {serverUrl: SERVER_URL, syncCode: connection.syncCode, syncKey: SYNC_KEY};
}

export async function joinSync(device, connectedDevice, strategy = 'keepBoth') {
  await device.syncSetupService.prepareJoin(await getAccountInput(connectedDevice));
  await device.syncSetupService.completeJoin(strategy);
  await device.syncService.syncNow();
}

/** Two rounds, so that each device also receives what the devices after it pushed. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.syncService.syncNow();
  }
}

/** One synced device with one container: "Safe" in USD unless overridden. */
export async function createSyncedDevice(containerInput = {}) {
  const server = new InMemorySyncServer();
  const device = await createDevice(server);
  const container = await device.createContainer(containerInput);
  await startSync(device);
  return {server, device, container};
}

/** Like `createSyncedDevice`, with a second device. They sync only when a test tells them to. */
export async function createSyncedPair(containerInput = {}) {
  const {server, device: deviceA, container} = await createSyncedDevice(containerInput);
  const deviceB = await createDevice(server);
  await joinSync(deviceB, deviceA);
  return {server, deviceA, deviceB, container};
}
