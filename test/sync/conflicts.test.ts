import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

import {
  buildAddition,
  buildContainerInput,
  buildDenomination,
  buildRecount,
  buildRemoval,
  buildTransfer,
  COUNTS_OF_61_USD,
  EUR_50_BILL,
  ONE_20_BILL,
  USD_5_COIN,
  USD_20_BILL,
} from '../builders';
import {readLedger} from '../readLedger';
import {createSyncedPair, syncDevices} from './syncFixture';

/** A pair in which everything that `deviceB` does happens a minute after what `deviceA` does. */
async function createPair(containerInput = {}) {
  const pair = await createSyncedPair(containerInput);
  const {deviceA, deviceB, container} = pair;
  deviceA.platform.clock.advanceTime(millisecondsInMinute);
  deviceB.platform.clock.advanceTime(2 * millisecondsInMinute);

  /** Syncs, checks that both devices read the same value, and returns it. */
  async function syncAndRead(readValue) {
    await syncDevices(deviceA, deviceB);
    const value = await readValue(deviceA);
    expect(await readValue(deviceB)).toEqual(value);
    return value;
  }

  const syncAndReadContainer = () =>
    syncAndRead(device => device.containerService.getContainer(container.id));
  return {...pair, syncAndRead, syncAndReadContainer};
}

it('sums the additions of two devices in one holding', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair();
  await deviceA.ledgerService.saveTransaction(buildAddition(container, ONE_20_BILL));
  await deviceB.ledgerService.saveTransaction(buildAddition(container, ONE_20_BILL));

  const {holdings} = await syncAndReadContainer();

  expect(holdings).toMatchObject([{denomination: {valueMinor: 2000}, count: 2}]);
});

it('keeps both removals of the last bill and derives a shortfall', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair({
    counts: ONE_20_BILL,
  });
  await deviceA.ledgerService.saveTransaction(buildRemoval(container, ONE_20_BILL));
  await deviceB.ledgerService.saveTransaction(buildRemoval(container, ONE_20_BILL));

  const detail = await syncAndReadContainer();

  expect(detail).toMatchObject({hasShortfall: true, holdings: [{count: 0, shortfallCount: 1}]});
});

it('clears a shortfall on both devices when one undoes the latest removal', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair({
    counts: ONE_20_BILL,
  });
  await deviceA.ledgerService.saveTransaction(buildRemoval(container, ONE_20_BILL));
  const latest = await deviceB.ledgerService.saveTransaction(buildRemoval(container, ONE_20_BILL));
  await syncDevices(deviceA, deviceB);
  await deviceA.ledgerService.undoTransaction(latest.id);

  const detail = await syncAndReadContainer();

  expect(detail).toMatchObject({hasShortfall: false, holdings: []});
});

it('takes the counts from the later of two recounts', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair({
    counts: ONE_20_BILL,
  });
  await deviceA.ledgerService.saveTransaction(buildRecount(container, {[USD_20_BILL.id]: 5}));
  await deviceB.ledgerService.saveTransaction(buildRecount(container, {[USD_20_BILL.id]: 4}));

  const {totalMinor} = await syncAndReadContainer();

  expect(totalMinor).toBe(8000);
});

it('lets a recount override an earlier entry of the other device', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair({
    counts: ONE_20_BILL,
  });
  await deviceA.ledgerService.saveTransaction(buildAddition(container, ONE_20_BILL));
  await deviceB.ledgerService.saveTransaction(buildRecount(container, {[USD_20_BILL.id]: 2}));

  const {totalMinor} = await syncAndReadContainer();

  expect(totalMinor).toBe(4000);
});

it('numbers the later of two containers with the same name', async () => {
  const {deviceA, deviceB, syncAndRead} = await createPair({name: 'Wallet'});
  const earlier = await deviceA.createContainer({name: 'Safe'});
  const later = await deviceB.createContainer({name: 'Safe'});

  const containers = await syncAndRead(device => device.containerService.listContainers());

  expect(containers).toMatchObject([
    {name: 'Wallet'},
    {id: earlier.id, name: 'Safe'},
    {id: later.id, name: 'Safe (2)'},
  ]);
});

describe('a container that one device deletes while the other uses it', () => {
  async function createDeletionConflict() {
    const pair = await createPair({counts: COUNTS_OF_61_USD});
    const {deviceA, deviceB, container} = pair;
    await deviceA.containerService.deleteContainer(container.id);
    const envelope = await deviceB.createContainer({name: 'Envelope'});
    await deviceB.ledgerService.saveTransaction(buildTransfer(container, envelope, ONE_20_BILL));
    await deviceB.containerService.updateContainer(
      container.id,
      buildContainerInput({name: 'Vault'}),
    );
    return pair;
  }

  it('is deleted, while the other side of its transfer keeps the cash', async () => {
    const {syncAndRead} = await createDeletionConflict();

    const containers = await syncAndRead(device => device.containerService.listContainers());

    expect(containers).toMatchObject([{name: 'Envelope', totalMinor: 2000}]);
  });

  it('loses every transaction but the transfer', async () => {
    const {syncAndRead} = await createDeletionConflict();

    const {transactions} = await syncAndRead(readLedger);

    expect(transactions).toMatchObject([{type: 'transfer'}]);
  });

  it('is reported with its total on the device that used it', async () => {
    const {deviceA, deviceB} = await createDeletionConflict();

    await syncDevices(deviceA, deviceB);

    expect((await deviceB.syncOverviewService.getOverview()).deletionNotices).toMatchObject([
      {containerName: 'Vault', totals: [{currencyCode: 'USD', totalMinor: 4100}]},
    ]);
  });

  it('is not reported on the device that deleted it', async () => {
    const {deviceA, deviceB} = await createDeletionConflict();

    await syncDevices(deviceA, deviceB);

    expect((await deviceA.syncOverviewService.getOverview()).deletionNotices).toEqual([]);
  });
});

it('keeps a custom value hidden when one device removes it and the other uses it', async () => {
  const {deviceA, deviceB, container, syncAndRead} = await createPair();
  await deviceA.denominationService.addDenomination(USD_5_COIN);
  await syncDevices(deviceA, deviceB);
  await deviceA.denominationService.removeDenomination(USD_5_COIN);
  await deviceB.ledgerService.saveTransaction(buildAddition(container, {[USD_5_COIN.id]: 1}));

  const denominations = await syncAndRead(device =>
    device.denominationService.listDenominations('USD'),
  );

  expect(denominations).toContainEqual(expect.objectContaining({id: USD_5_COIN.id, hidden: true}));
});

it('shows the currency of the earliest transaction and totals the other one apart', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair();
  const euroInput = buildContainerInput({currencyCode: 'EUR'});
  await deviceA.ledgerService.saveTransaction(buildAddition(container, ONE_20_BILL));
  await deviceB.containerService.updateContainer(container.id, euroInput);
  await deviceB.ledgerService.saveTransaction(
    buildAddition({...container, ...euroInput}, {[EUR_50_BILL.id]: 1}),
  );

  const detail = await syncAndReadContainer();

  expect(detail).toMatchObject({
    currencyCode: 'USD',
    totalMinor: 2000,
    foreignTotals: [{currencyCode: 'EUR', totalMinor: 5000}],
  });
});

it('keeps an undo together with a later note edit', async () => {
  const {deviceA, deviceB, syncAndRead} = await createPair({counts: ONE_20_BILL});
  const [addition] = (await readLedger(deviceA)).transactions;
  await deviceA.ledgerService.undoTransaction(addition.id);
  await deviceB.ledgerService.updateNote(addition.id, 'birthday');

  const {transactions} = await syncAndRead(readLedger);

  expect(transactions).toMatchObject([{undone: true, note: 'birthday'}]);
});

it('accepts a rename that follows one from a device whose clock is a day fast', async () => {
  const {deviceA, deviceB, container, syncAndReadContainer} = await createPair();
  deviceA.platform.clock.advanceTime(millisecondsInDay);
  await deviceA.containerService.updateContainer(
    container.id,
    buildContainerInput({name: 'Vault'}),
  );
  await syncDevices(deviceA, deviceB);
  await deviceB.containerService.updateContainer(
    container.id,
    buildContainerInput({name: 'Drawer'}),
  );

  const {name} = await syncAndReadContainer();

  expect(name).toBe('Drawer');
});

it('transfers a total beyond 32 bits exactly', async () => {
  const {deviceA, container, syncAndRead} = await createPair({currencyCode: 'IDR'});
  const largestBill = buildDenomination('IDR', 'bill', 10_000_000);
  await deviceA.ledgerService.saveTransaction(buildAddition(container, {[largestBill.id]: 215}));

  const {transactions} = await syncAndRead(readLedger);

  expect(transactions).toMatchObject([{totalMinor: 2_150_000_000}]);
});
