import {StorageFullError} from '@db/errors';
import {
  buildAddition,
  buildDenomination,
  buildExchange,
  buildRecount,
  buildRemoval,
  buildTransfer,
  COUNTS_OF_61_USD,
  USD_10_BILL,
  USD_20_BILL,
  USD_5_BILL,
} from '@test/builders';
import {dumpTables, simulateFullDisk} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';

it.each([
  {currencyCode: 'USD', bill: [3, 2000], coin: [4, 25], expected: 6100},
  {currencyCode: 'JPY', bill: [3, 10000], coin: [1, 5], expected: 30005},
  {currencyCode: 'KWD', bill: [3, 250], coin: [1, 5], expected: 755},
  {currencyCode: 'IQD', bill: [1, 250000], coin: [0, 25000], expected: 250000},
  {currencyCode: 'IDR', bill: [215, 10000000], coin: [0, 10000], expected: 2150000000},
])(
  'totals $currencyCode as $expected minor units',
  async ({currencyCode, bill, coin, expected}) => {
    const {ledgerService, container, getTotalMinor} = await createLedgerFixture({currencyCode});
    const [billQuantity, billValueMinor] = bill;
    const [coinQuantity, coinValueMinor] = coin;

    await ledgerService.saveTransaction(
      buildAddition(container, {
        [buildDenomination(currencyCode, 'bill', billValueMinor).id]: billQuantity,
        [buildDenomination(currencyCode, 'coin', coinValueMinor).id]: coinQuantity,
      }),
    );

    expect(await getTotalMinor(container)).toBe(expected);
  },
);

it('moves a transfer from the source to the target', async () => {
  const {ledgerService, container, createContainer, getTotalMinor} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  const envelope = await createContainer({name: 'Envelope'});

  await ledgerService.saveTransaction(buildTransfer(container, envelope, {[USD_20_BILL.id]: 1}));

  expect([await getTotalMinor(container), await getTotalMinor(envelope)]).toEqual([4100, 2000]);
});

it('puts the change of a removal into the container', async () => {
  const {ledgerService, container, getCounts} = await createLedgerFixture({
    counts: {[USD_20_BILL.id]: 1},
  });

  await ledgerService.saveTransaction(
    buildRemoval(container, {[USD_20_BILL.id]: 1}, {returnedQuantities: {[USD_5_BILL.id]: 1}}),
  );

  expect(await getCounts(container)).toEqual({[USD_5_BILL.id]: 1});
});

it('swaps the denominations of an exchange', async () => {
  const {ledgerService, container, getCounts} = await createLedgerFixture({
    counts: {[USD_20_BILL.id]: 1},
  });

  await ledgerService.saveTransaction(
    buildExchange(container, {[USD_20_BILL.id]: 1}, {[USD_10_BILL.id]: 2}),
  );

  expect(await getCounts(container)).toEqual({[USD_10_BILL.id]: 2});
});

it('sets the counts to those of a recount', async () => {
  const {ledgerService, container, getCounts} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });

  await ledgerService.saveTransaction(buildRecount(container, {[USD_20_BILL.id]: 2}));

  expect(await getCounts(container)).toEqual({[USD_20_BILL.id]: 2});
});

it('stores the difference as the total of a recount', async () => {
  const {ledgerService, container} = await createLedgerFixture({counts: COUNTS_OF_61_USD});

  const recount = await ledgerService.saveTransaction(
    buildRecount(container, {[USD_20_BILL.id]: 2}),
  );

  expect(recount.totalMinor).toBe(-2100);
});

it('accepts a recount of a holding that has grown past the quantity limit', async () => {
  const {ledgerService, container} = await createLedgerFixture({
    counts: {[USD_20_BILL.id]: 99_999},
  });
  await ledgerService.saveTransaction(buildAddition(container, {[USD_20_BILL.id]: 2}));

  const recount = await ledgerService.saveTransaction(
    buildRecount(container, {[USD_20_BILL.id]: 100_001}),
  );

  expect(recount.totalMinor).toBe(0);
});

it('stores one transaction when the same input is saved twice', async () => {
  const {ledgerService, container, getTotalMinor} = await createLedgerFixture();
  const addition = buildAddition(container, {[USD_20_BILL.id]: 1});

  await Promise.all([
    ledgerService.saveTransaction(addition),
    ledgerService.saveTransaction(addition),
  ]);

  expect(await getTotalMinor(container)).toBe(2000);
});

it('keeps createdAt increasing when the clock goes back', async () => {
  const {ledgerService, container, platform} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  platform.clock.setWallTime('2020-01-01T00:00:00.000Z');

  const addition = await ledgerService.saveTransaction(
    buildAddition(container, {[USD_20_BILL.id]: 1}),
  );

  expect(addition.createdAt).toBe('2027-01-08T09:41:00.001Z');
});

it('reports a full disk', async () => {
  const {ledgerService, container, platform} = await createLedgerFixture();
  simulateFullDisk(platform);

  const savePromise = ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_61_USD));

  await expect(savePromise).rejects.toThrow(StorageFullError);
});

describe.each([
  ['an addition', buildAddition],
  ['a recount', buildRecount],
])('a failure while saving %s', (_name, buildInput) => {
  async function countStatements() {
    const {ledgerService, container, platform} = await createLedgerFixture();
    const onStatement = jest.spyOn(platform.databaseDriver, 'onStatement');
    await ledgerService.saveTransaction(buildInput(container, COUNTS_OF_61_USD));
    return onStatement.mock.calls.length;
  }

  it('leaves nothing behind, whichever statement fails', async () => {
    const statementCount = await countStatements();
    const {ledgerService, container, database, platform} = await createLedgerFixture();
    const expectedTables = await dumpTables(database);
    expect.hasAssertions();

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      let statementIndex = 0;
      platform.databaseDriver.onStatement = () => {
        if (statementIndex++ === failingIndex) {
          throw new Error('disk I/O error');
        }
      };

      const savePromise = ledgerService.saveTransaction(buildInput(container, COUNTS_OF_61_USD));

      await expect(savePromise).rejects.toThrow('disk I/O error');
      expect(await dumpTables(database)).toEqual(expectedTables);
    }
  });
});
