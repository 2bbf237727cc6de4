import {
  InvalidTokenError,
  MissingCredentialsError,
  ServerUnreachableError,
  SyncCancelledError,
} from '@domain/sync/errors';
import {buildAddition, COUNTS_OF_61_USD} from '@test/builders';
import {InMemorySyncServer} from '@test/sync/InMemorySyncServer';
import {createDevice, createSyncedDevice, createSyncedPair} from '@test/sync/syncFixture';

const LONG_DELAY_MS = 10_000;

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

function flushBackgroundWork() {
  return jest.advanceTimersByTimeAsync(1);
}

describe('syncNow', () => {
  it('rejects without credentials', async () => {
    const {syncService} = await createDevice(new InMemorySyncServer());

    await expect(syncService.syncNow()).rejects.toThrow(MissingCredentialsError);
  });

  it('runs while sync is turned off', async () => {
    const {deviceA, deviceB, container} = await createSyncedPair();
    await deviceB.syncService.disableSync();
    await deviceA.ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_61_USD));
    await deviceA.syncService.syncNow();

    await deviceB.syncService.syncNow();

    expect(await deviceB.getTotalMinor(container)).toBe(6100);
  });

  it('runs once more for any number of calls during a sync', async () => {
    const {server, device} = await createSyncedDevice();
    server.requests.length = 0;
    server.delayMs = LONG_DELAY_MS;
    device.syncService.syncNow();
    await flushBackgroundWork();

    device.syncService.syncNow();
    device.syncService.syncNow();
    await jest.runAllTimersAsync();

    expect(server.requests).toHaveLength(2);
  });

  it('does not delay a save', async () => {
    const {server, device, container} = await createSyncedDevice();
    server.delayMs = LONG_DELAY_MS;
    device.syncService.syncInBackground();
    await flushBackgroundWork();

    await device.ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_61_USD));

    expect(await device.getTotalMinor(container)).toBe(6100);
  });

  it.each(['disableSync', 'disconnect'])('is cancelled by %s', async methodName => {
    const {server, device} = await createSyncedDevice();
    server.delayMs = LONG_DELAY_MS;
    const errorPromise = device.syncService.syncNow().catch(error => error);
    await flushBackgroundWork();

    await device.syncService[methodName]();

    expect(await errorPromise).toBeInstanceOf(SyncCancelledError);
  });

  it('sends no further request after a 401', async () => {
    const {server, device} = await createSyncedDevice();
    server.isUnauthorized = true;
    await expect(device.syncService.syncNow()).rejects.toThrow(InvalidTokenError);
    server.requests.length = 0;

    await expect(device.syncService.syncNow()).rejects.toThrow(InvalidTokenError);

    expect(server.requests).toEqual([]);
  });
});

describe('enableSync', () => {
  it('recreates a deleted account with every local record', async () => {
    const {server, deviceA, deviceB} = await createSyncedPair({counts: COUNTS_OF_61_USD});
    const expectedIds = server.getRecords().map(({id}) => id);
    await deviceA.syncService.deleteAccount();
    await expect(deviceB.syncService.syncNow()).rejects.toThrow(InvalidTokenError);

    await deviceB.syncService.enableSync();
    await flushBackgroundWork();

    expect(server.getRecords().map(({id}) => id)).toEqual(expectedIds);
  });

  it('revokes the token that it replaces', async () => {
    const {server, device} = await createSyncedDevice();
    const [previousToken] = server.getTokens();

    await device.syncService.enableSync();
    await flushBackgroundWork();

    expect(server.getTokens()).not.toContain(previousToken);
  });
});

describe.each(['disconnect', 'deleteAccount'])('%s', methodName => {
  it('forgets the credentials', async () => {
    const {device} = await createSyncedDevice();

    await device.syncService[methodName]();

    expect(await device.syncService.hasCredentials()).toBe(false);
  });

  it('keeps the local records', async () => {
    const {device, container} = await createSyncedDevice({counts: COUNTS_OF_61_USD});

    await device.syncService[methodName]();

    expect(await device.getTotalMinor(container)).toBe(6100);
  });

  it('leaves no valid token', async () => {
    const {server, device} = await createSyncedDevice();

    await device.syncService[methodName]();
    await flushBackgroundWork();

    expect(server.getTokens()).toEqual([]);
  });
});

it('keeps the credentials when deleting the account fails', async () => {
  const {server, device} = await createSyncedDevice();
  server.isOffline = true;

  await expect(device.syncService.deleteAccount()).rejects.toThrow(ServerUnreachableError);

  expect(await device.syncService.hasCredentials()).toBe(true);
});

it('deletes the account from a restored server that lacks the token', async () => {
  const {server, device} = await createSyncedDevice();
  const dump = server.createDump();
  await device.syncService.enableSync();
  await flushBackgroundWork();
  server.restoreDump(dump);

  await device.syncService.deleteAccount();

  expect(server.getRecords()).toEqual([]);
});
