import {
  AccountNotFoundError,
  ExistingCredentialsError,
  NewerRecordError,
  UnreadableRecordError,
} from '@domain/sync/errors';
import {COUNTS_OF_61_USD} from '@test/builders';
import {dumpTables} from '@test/databaseHelpers';
import {buildEncryptedRecord, buildUndecryptableRecord} from '@test/sync/foreignRecords';
import {
  createDevice,
  createSyncedDevice,
  createSyncedPair,
  getAccountInput,
  joinSync,
  syncDevices,
} from '@test/sync/syncFixture';

/** The account holds "Safe". The joining device holds its own "safe" and "Wallet". */
async function createJoinFixture() {
  const {server, device: connectedDevice} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
  const device = await createDevice(server);
  device.platform.clock.advanceTime(1000);
  await device.createContainer({name: 'safe', counts: COUNTS_OF_61_USD});
  await device.createContainer({name: 'Wallet'});
  return {server, connectedDevice, device, input: await getAccountInput(connectedDevice)};
}

async function listNames(device) {
  return (await device.containerService.listContainers()).map(container => container.name);
}

it('gives two users with the same sync key separate accounts', async () => {
  const {server, device: firstDevice} = await createSyncedDevice();
  const secondDevice = await createDevice(server);

  await secondDevice.syncSetupService.startSync(await getAccountInput(firstDevice));
  await secondDevice.syncService.syncNow();

  expect(await listNames(secondDevice)).toEqual([]);
});

it('rejects a wrong sync key', async () => {
  const {device, input} = await createJoinFixture();

  const joinPromise = device.syncSetupService.prepareJoin({...input, syncKey: 'another key'});

  await expect(joinPromise).rejects.toThrow(AccountNotFoundError);
});

it('rejects a join on a device that has credentials', async () => {
  const {connectedDevice, input} = await createJoinFixture();

  const joinPromise = connectedDevice.syncSetupService.prepareJoin(input);

  await expect(joinPromise).rejects.toThrow(ExistingCredentialsError);
});

it('names the containers that would appear twice or be deleted', async () => {
  const {device, input} = await createJoinFixture();

  const preview = await device.syncSetupService.prepareJoin(input);

  expect(preview).toMatchObject({
    duplicateNames: ['safe'],
    deletedNames: {keepBoth: [], useSynced: ['safe', 'Wallet']},
  });
});

it('asks before applying a deletion that was made while disconnected', async () => {
  const {deviceA, deviceB, container} = await createSyncedPair();
  await deviceB.syncService.disconnect();
  await deviceB.containerService.deleteContainer(container.id);

  const preview = await deviceB.syncSetupService.prepareJoin(await getAccountInput(deviceA));

  expect(preview).toMatchObject({isChoiceRequired: true, deletedNames: {keepBoth: ['Safe']}});
});

it.each([
  {strategy: 'keepBoth', expected: ['Safe', 'safe (2)', 'Wallet']},
  {strategy: 'useSynced', expected: ['Safe']},
])('leaves $expected on both devices with $strategy', async ({strategy, expected}) => {
  const {connectedDevice, device} = await createJoinFixture();

  await joinSync(device, connectedDevice, strategy);
  await syncDevices(connectedDevice, device);

  expect(await listNames(device)).toEqual(expected);
  expect(await listNames(connectedDevice)).toEqual(expected);
});

it('stops before the choice when a record fails to decrypt', async () => {
  const {server, device, input} = await createJoinFixture();
  server.storeRecord(buildUndecryptableRecord());

  await expect(device.syncSetupService.prepareJoin(input)).rejects.toThrow(UnreadableRecordError);
});

it('keeps the local records when a transaction is unreadable', async () => {
  const {server, connectedDevice, device} = await createJoinFixture();
  server.storeRecord(
    await buildEncryptedRecord(connectedDevice, {schemaVersion: 2, type: 'transaction'}),
  );

  await expect(joinSync(device, connectedDevice, 'useSynced')).rejects.toThrow(NewerRecordError);

  expect(await listNames(device)).toEqual(['safe', 'Wallet']);
});

it('keeps neither credentials nor pulled records after a cancelled join', async () => {
  const {device, input} = await createJoinFixture();
  await device.syncSetupService.prepareJoin(input);

  device.syncSetupService.cancelSetup();

  expect(await device.syncService.hasCredentials()).toBe(false);
  expect((await dumpTables(device.database)).staged_records).toEqual([]);
});

it('keeps the synced records when the join is completed twice', async () => {
  const {device, input} = await createJoinFixture();
  await device.syncSetupService.prepareJoin(input);

  await Promise.all([
    device.syncSetupService.completeJoin('useSynced'),
    device.syncSetupService.completeJoin('useSynced'),
  ]);

  expect(await listNames(device)).toEqual(['Safe']);
});
