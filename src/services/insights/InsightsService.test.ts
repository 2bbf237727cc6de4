import fc from 'fast-check';

import {rebuildAllHoldings} from '@db/queries/holdingQueries';
import {upsertTransactions} from '@db/queries/transactionQueries';
import {sumFlows} from '@domain/insights/flows';
import {
  buildAddition,
  buildExchange,
  buildRecount,
  buildRemoval,
  buildTransfer,
  EUR_50_BILL,
  ONE_20_BILL,
  USD_10_BILL,
  USD_20_BILL,
} from '@test/builders';
import {createLedgerFixture, createServicesFixture} from '@test/ledgerFixture';
import {applyOperation, operationArbitrary} from '@test/randomOperations';

const THREE_20_BILLS = {[USD_20_BILL.id]: 3};

/** "Safe" has held 3 × $20 since before the six-month period, and "Envelope" is empty. */
async function createFixture() {
  const fixture = await createLedgerFixture();
  const {container: safe, insightsService, ledgerService} = fixture;
  await ledgerService.saveTransaction(
    buildAddition(safe, THREE_20_BILLS, {occurredAt: '2026-03-15T12:00:00.000Z'}),
  );

  function getInsights(period = 'sixMonths') {
    return insightsService.getInsights({currencyCode: 'USD', period});
  }

  return {
    ...fixture,
    safe,
    envelope: await fixture.createContainer({name: 'Envelope'}),
    saveTransaction: input => ledgerService.saveTransaction(input),
    getInsights,
    getTotalFlow: async () => sumFlows((await getInsights()).buckets),
    getBalances: async () => (await getInsights()).balancePoints.map(point => point.balanceMinor),
  };
}

describe('flows', () => {
  it('counts an addition as In', async () => {
    const {safe, saveTransaction, getTotalFlow} = await createFixture();

    await saveTransaction(buildAddition(safe, ONE_20_BILL));

    expect(await getTotalFlow()).toEqual({inflowMinor: 2000, outflowMinor: 0});
  });

  it('counts a removal, less its change, as Out', async () => {
    const {safe, saveTransaction, getTotalFlow} = await createFixture();
    const returnedQuantities = {[USD_10_BILL.id]: 1};

    await saveTransaction(buildRemoval(safe, ONE_20_BILL, {returnedQuantities}));

    expect(await getTotalFlow()).toEqual({inflowMinor: 0, outflowMinor: 1000});
  });

  it.each([
    {quantity: 4, expected: {inflowMinor: 2000, outflowMinor: 0}},
    {quantity: 3, expected: {inflowMinor: 0, outflowMinor: 0}},
    {quantity: 1, expected: {inflowMinor: 0, outflowMinor: 4000}},
  ])(
    'counts the difference of a recount that finds $quantity of 3 bills',
    async ({quantity, expected}) => {
      const {safe, saveTransaction, getTotalFlow} = await createFixture();

      await saveTransaction(buildRecount(safe, {[USD_20_BILL.id]: quantity}));

      expect(await getTotalFlow()).toEqual(expected);
    },
  );

  it('ignores a transfer between live containers', async () => {
    const {safe, envelope, saveTransaction, getTotalFlow} = await createFixture();

    await saveTransaction(buildTransfer(safe, envelope, ONE_20_BILL));

    expect(await getTotalFlow()).toEqual({inflowMinor: 0, outflowMinor: 0});
  });

  it.each([
    {deletedName: 'envelope', expected: {inflowMinor: 0, outflowMinor: 2000}},
    {deletedName: 'safe', expected: {inflowMinor: 2000, outflowMinor: 0}},
  ])(
    'counts a transfer from safe to envelope after $deletedName is deleted',
    async ({deletedName, expected}) => {
      const fixture = await createFixture();
      await fixture.saveTransaction(buildTransfer(fixture.safe, fixture.envelope, ONE_20_BILL));

      await fixture.containerService.deleteContainer(fixture[deletedName].id);

      expect(await fixture.getTotalFlow()).toEqual(expected);
    },
  );

  it('ignores an exchange', async () => {
    const {safe, saveTransaction, getTotalFlow} = await createFixture();

    await saveTransaction(buildExchange(safe, ONE_20_BILL, {[USD_10_BILL.id]: 2}));

    expect(await getTotalFlow()).toEqual({inflowMinor: 0, outflowMinor: 0});
  });

  it('ignores an undone transaction', async () => {
    const {safe, ledgerService, saveTransaction, getTotalFlow} = await createFixture();
    const {id} = await saveTransaction(buildAddition(safe, ONE_20_BILL));

    await ledgerService.undoTransaction(id);

    expect(await getTotalFlow()).toEqual({inflowMinor: 0, outflowMinor: 0});
  });

  it('ignores another currency', async () => {
    const {createContainer, getTotalFlow} = await createFixture();

    await createContainer({name: 'Wallet', currencyCode: 'EUR', counts: {[EUR_50_BILL.id]: 1}});

    expect(await getTotalFlow()).toEqual({inflowMinor: 0, outflowMinor: 0});
  });

  it.each([
    {occurredAt: '2026-07-31T23:59:59.999Z', expected: [0, 0, 0, 0, 0, 0]},
    {occurredAt: '2026-08-01T00:00:00.000Z', expected: [2000, 0, 0, 0, 0, 0]},
    {occurredAt: '2026-10-31T23:59:59.999Z', expected: [0, 0, 2000, 0, 0, 0]},
    {occurredAt: '2026-11-01T00:00:00.000Z', expected: [0, 0, 0, 2000, 0, 0]},
    {occurredAt: '2031-05-01T00:00:00.000Z', expected: [0, 0, 0, 0, 0, 2000]},
  ])(
    'sums an addition at $occurredAt into the buckets $expected',
    async ({occurredAt, expected}) => {
      const {safe, saveTransaction, getInsights} = await createFixture();

      await saveTransaction(buildAddition(safe, ONE_20_BILL, {occurredAt}));

      expect((await getInsights()).buckets.map(bucket => bucket.inflowMinor)).toEqual(expected);
    },
  );

  it('counts a transaction older than 30 years in the first bucket of all time', async () => {
    const {safe, saveTransaction, getInsights} = await createFixture();

    await saveTransaction(
      buildAddition(safe, ONE_20_BILL, {occurredAt: '1971-01-01T00:00:00.000Z'}),
    );

    expect((await getInsights('all')).buckets[0].inflowMinor).toBe(2000);
  });
});

describe('balance line', () => {
  it('starts at the balance before the period', async () => {
    const {safe, saveTransaction, getInsights} = await createFixture();

    await saveTransaction(buildAddition(safe, ONE_20_BILL));

    expect((await getInsights()).balancePoints[0]).toEqual({
      timestamp: '2026-07-31T23:59:59.999Z',
      balanceMinor: 6000,
    });
  });

  it('has the closing balance of each day', async () => {
    const {safe, saveTransaction, getInsights} = await createFixture();

    await saveTransaction(
      buildRemoval(safe, ONE_20_BILL, {occurredAt: '2027-01-07T18:00:00.000Z'}),
    );

    expect((await getInsights('month')).balancePoints.slice(-3)).toEqual([
      {timestamp: '2027-01-06T23:59:59.999Z', balanceMinor: 6000},
      {timestamp: '2027-01-07T23:59:59.999Z', balanceMinor: 4000},
      {timestamp: '2027-01-08T09:41:00.000Z', balanceMinor: 4000},
    ]);
  });

  it('applies a future-dated transaction at its last point', async () => {
    const {safe, saveTransaction, getBalances} = await createFixture();

    await saveTransaction(
      buildAddition(safe, ONE_20_BILL, {occurredAt: '2031-05-01T00:00:00.000Z'}),
    );

    expect((await getBalances()).slice(-2)).toEqual([6000, 8000]);
  });

  it('ends at the combined total after two devices recorded the same recount', async () => {
    const {safe, database, saveTransaction, getBalances} = await createFixture();
    const recount = await saveTransaction(buildRecount(safe, {[USD_20_BILL.id]: 4}));
    const lines = recount.lines.map(line => ({...line, transactionId: 'remote'}));

    await database.write(async executor => {
      await upsertTransactions(executor, [{...recount, id: 'remote', lines}]);
      await rebuildAllHoldings(executor);
    });

    expect((await getBalances()).at(-1)).toBe(8000);
  });

  it('stays at zero between a backdated removal and the addition that supplied it', async () => {
    const {safe, saveTransaction, getBalances} = await createFixture();
    const quantities = {[USD_10_BILL.id]: 10};
    await saveTransaction(buildAddition(safe, quantities));

    await saveTransaction(buildRemoval(safe, quantities, {occurredAt: '2026-10-01T12:00:00.000Z'}));

    expect(Math.min(...(await getBalances()))).toBe(0);
  });
});

it('nets the flows of all time to the combined total after any operations', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, {minLength: 30}),
    async operations => {
      const fixture = await createServicesFixture();
      for (const operation of operations) {
        await applyOperation(fixture, operation);
      }

      const insights = await fixture.insightsService.getInsights({
        currencyCode: 'USD',
        period: 'all',
      });

      const {inflowMinor, outflowMinor} = sumFlows(insights.buckets);
      expect(inflowMinor - outflowMinor).toBe(insights.totalMinor);
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 10});
});
