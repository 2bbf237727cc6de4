import {millisecondsInDay} from 'date-fns/constants';

import {selectSyncState} from '@db/queries/syncStateQueries';
import {SyncBeforeImportError} from '@domain/backup/errors';
import {describeLedger, exportFile, getTotalsByName, importFile} from '@test/backupFixture';
import {
  buildAddition,
  buildContainerInput,
  buildRecount,
  buildRemoval,
  buildTransfer,
  EUR_50_BILL,
  ONE_20_BILL,
  USD_5_COIN,
  USD_20_BILL,
} from '@test/builders';
import {createDevice, createSyncedPair, syncDevices} from '@test/sync/syncFixture';

let server;
let deviceA;
let deviceB;
let container;

function saveTransaction(device, input) {
  return device.ledgerService.saveTransaction(input);
}

async function findDenomination(device, {id}) {
  const denominations = await device.denominationService.listDenominations('USD');
  return denominations.find(denomination => denomination.id === id);
}

beforeEach(async () => {
  ({server, deviceA, deviceB, container} = await createSyncedPair({counts: ONE_20_BILL}));
});

it('makes the backup reminder due after another device deleted the synced copy', async () => {
  await deviceA.syncService.deleteAccount();
  await deviceB.syncService.syncNow().catch(() => undefined);

  deviceB.platform.clock.advanceTime(31 * millisecondsInDay);

  expect(await deviceB.backupExportService.isReminderDue()).toBe(true);
});

describe('import on a device with sync credentials', () => {
  it('turns a paused sync on, so that the replacement is pushed at once', async () => {
    const fileBytes = await exportFile(deviceA);
    await deviceA.syncService.disableSync();

    await importFile(deviceA, fileBytes);

    expect(await deviceA.database.read(selectSyncState)).toMatchObject({isEnabled: true});
  });

  it('removes the notice about a container that another device deleted', async () => {
    const fileBytes = await exportFile(deviceB);
    await deviceA.containerService.deleteContainer(container.id);
    await syncDevices(deviceA, deviceB);

    await importFile(deviceB, fileBytes);

    expect((await deviceB.syncOverviewService.getOverview()).deletionNotices).toEqual([]);
  });

  it('restores containers whose deletion was synced, on both devices', async () => {
    const fileBytes = await exportFile(deviceA);
    await deviceA.containerService.deleteContainer(container.id);
    await syncDevices(deviceA, deviceB);

    await importFile(deviceA, fileBytes);
    await syncDevices(deviceA, deviceB);

    expect(await getTotalsByName(deviceA)).toEqual({Safe: 2000});
    expect(await getTotalsByName(deviceB)).toEqual({Safe: 2000});
  });

  it('replaces a container that the device had not pulled yet', async () => {
    const fileBytes = await exportFile(deviceA);
    await deviceB.createContainer({name: 'Till'});
    await syncDevices(deviceB);

    await importFile(deviceA, fileBytes);
    await syncDevices(deviceA, deviceB);

    expect(await getTotalsByName(deviceB)).toEqual({Safe: 2000});
  });

  it('overrides a later edit of a denomination', async () => {
    const fileBytes = await exportFile(deviceA);
    deviceB.platform.clock.advanceTime(millisecondsInDay);
    await deviceB.denominationService.setDenominationHidden(USD_20_BILL, true);
    await syncDevices(deviceB);

    await importFile(deviceA, fileBytes);
    await syncDevices(deviceA, deviceB);

    expect(await findDenomination(deviceB, USD_20_BILL)).toMatchObject({hidden: false});
  });

  it('keeps a denomination that the backup marks as removed', async () => {
    await deviceA.denominationService.addDenomination(USD_5_COIN);
    await deviceA.denominationService.removeDenomination(USD_5_COIN);
    const fileBytes = await exportFile(deviceA);
    await deviceA.denominationService.addDenomination(USD_5_COIN);

    await importFile(deviceA, fileBytes);

    expect(await findDenomination(deviceA, USD_5_COIN)).toMatchObject({deletedAt: null});
  });

  it('changes nothing when the sync before it fails', async () => {
    const fileBytes = await exportFile(deviceA);
    await saveTransaction(deviceA, buildAddition(container, ONE_20_BILL));
    server.isOffline = true;

    await expect(importFile(deviceA, fileBytes)).rejects.toThrow(SyncBeforeImportError);
    expect(await getTotalsByName(deviceA)).toEqual({Safe: 4000});
  });
});

it('needs no backup reminder for synced changes', async () => {
  deviceA.platform.clock.advanceTime(31 * millisecondsInDay);

  expect(await deviceA.backupExportService.isReminderDue()).toBe(false);
});

describe('a round trip after a sync conflict', () => {
  async function createShortfall() {
    await saveTransaction(deviceA, buildRemoval(container, ONE_20_BILL));
    await saveTransaction(deviceB, buildRemoval(container, ONE_20_BILL));
  }

  async function createSimultaneousRecounts() {
    await saveTransaction(deviceA, buildRecount(container, {[USD_20_BILL.id]: 5}));
    await saveTransaction(deviceB, buildRecount(container, {[USD_20_BILL.id]: 4}));
  }

  async function createDuplicateNames() {
    await deviceA.createContainer({name: 'Till', counts: ONE_20_BILL});
    await deviceB.createContainer({name: 'Till'});
  }

  async function transferFromDeletedContainer() {
    await deviceA.containerService.deleteContainer(container.id);
    const till = await deviceB.createContainer({name: 'Till'});
    await saveTransaction(deviceB, buildTransfer(container, till, ONE_20_BILL));
  }

  async function countRemovedDenomination() {
    await deviceA.denominationService.addDenomination(USD_5_COIN);
    await syncDevices(deviceA, deviceB);
    await deviceA.denominationService.removeDenomination(USD_5_COIN);
    await saveTransaction(deviceB, buildAddition(container, {[USD_5_COIN.id]: 1}));
  }

  async function mixCurrencies() {
    const till = await deviceA.createContainer({name: 'Till'});
    await syncDevices(deviceA, deviceB);
    const euroInput = buildContainerInput({name: 'Till', currencyCode: 'EUR'});
    await deviceA.containerService.updateContainer(till.id, euroInput);
    await saveTransaction(deviceA, buildAddition({...till, ...euroInput}, {[EUR_50_BILL.id]: 1}));
    await saveTransaction(deviceB, buildAddition(till, ONE_20_BILL));
  }

  it.each([
    ['a shortfall', createShortfall],
    ['two simultaneous recounts', createSimultaneousRecounts],
    ['two containers of one name', createDuplicateNames],
    ['a transfer from a deleted container', transferFromDeletedContainer],
    ['a removed denomination in use', countRemovedDenomination],
    ['two currencies in one container', mixCurrencies],
  ])('keeps %s', async (_, createConflict) => {
    await createConflict();
    await syncDevices(deviceA, deviceB);
    const newDevice = await createDevice(server);

    await importFile(newDevice, await exportFile(deviceA));

    expect(await describeLedger(newDevice)).toEqual(await describeLedger(deviceA));
  });
});
