import {
  buildExchange,
  buildRecount,
  buildRemoval,
  EUR_50_BILL,
  ONE_20_BILL,
  USD_5_BILL,
  USD_10_BILL,
  USD_20_BILL,
} from '@test/builders';
import {buildHistoryFilter} from '@test/historyFixture';
import {createTransferFixture} from '@test/ledgerFixture';

async function getFlows({historyService}, filterOverrides = {}) {
  const totals = await historyService.getFlowTotals(buildHistoryFilter(filterOverrides));
  return totals.map(total => [total.currencyCode, total.inflowMinor, total.outflowMinor]);
}

it('leaves out a transfer between two viewed containers', async () => {
  const fixture = await createTransferFixture();

  expect(await getFlows(fixture)).toEqual([['USD', 6100, 0]]);
});

it.each([
  ['safe', [['USD', 6100, 2000]]],
  ['envelope', [['USD', 2000, 0]]],
])('counts a transfer from the side of the %s', async (containerName, expected) => {
  const fixture = await createTransferFixture();

  expect(await getFlows(fixture, {containerId: fixture[containerName].id})).toEqual(expected);
});

it('counts a transfer to a deleted container as an outflow', async () => {
  const fixture = await createTransferFixture();

  await fixture.containerService.deleteContainer(fixture.envelope.id);

  expect(await getFlows(fixture)).toEqual([['USD', 6100, 2000]]);
});

it('leaves out an undone transaction', async () => {
  const fixture = await createTransferFixture();

  await fixture.ledgerService.undoTransaction(fixture.transfer.id);

  expect(await getFlows(fixture, {containerId: fixture.envelope.id})).toEqual([['USD', 0, 0]]);
});

it('leaves out an exchange', async () => {
  const fixture = await createTransferFixture();

  await fixture.ledgerService.saveTransaction(
    buildExchange(fixture.safe, ONE_20_BILL, {[USD_10_BILL.id]: 2}),
  );

  expect(await getFlows(fixture, {type: 'exchange'})).toEqual([['USD', 0, 0]]);
});

it('counts the difference that a recount found', async () => {
  const fixture = await createTransferFixture();

  await fixture.ledgerService.saveTransaction(buildRecount(fixture.safe, {[USD_20_BILL.id]: 2}));

  expect(await getFlows(fixture, {type: 'recount'})).toEqual([['USD', 0, 100]]);
});

it('counts a payment net of its change', async () => {
  const fixture = await createTransferFixture();

  await fixture.ledgerService.saveTransaction(
    buildRemoval(fixture.safe, ONE_20_BILL, {returnedQuantities: {[USD_5_BILL.id]: 1}}),
  );

  expect(await getFlows(fixture, {type: 'remove'})).toEqual([['USD', 0, 1500]]);
});

it('totals each currency separately', async () => {
  const fixture = await createTransferFixture();

  await fixture.createContainer({
    name: 'Wallet',
    currencyCode: 'EUR',
    counts: {[EUR_50_BILL.id]: 1},
  });

  expect(await getFlows(fixture)).toEqual([
    ['USD', 6100, 0],
    ['EUR', 5000, 0],
  ]);
});
