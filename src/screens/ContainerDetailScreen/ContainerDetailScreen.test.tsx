import {screen, within} from '@testing-library/react-native';

import {buildRecount, buildRemoval, COUNTS_OF_61_USD, USD_20_BILL} from '@test/builders';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {openContainer, pressButton, renderApp} from '@test/renderApp';
import {createSyncedPair, syncDevices} from '@test/sync/syncFixture';

async function openSafe(platform) {
  await renderApp(platform);
  await openContainer('Safe');
}

it('sums bills and coins separately', async () => {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});

  await openSafe(platform);

  expect(await screen.findByLabelText('Total · USD')).toHaveTextContent(
    /3 bills\$60\.004 coins\$1\.00/,
  );
});

it('lists a held denomination that is hidden', async () => {
  const {denominationService, platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await denominationService.setDenominationHidden(USD_20_BILL, true);

  await openSafe(platform);

  expect(await screen.findByLabelText('$20 bills, quantity 3, $60.00')).toBeOnTheScreen();
});

it('shows the date of the latest recount', async () => {
  const {ledgerService, container, platform} = await createLedgerFixture();
  await ledgerService.saveTransaction(
    buildRecount(container, COUNTS_OF_61_USD, {occurredAt: '2027-01-02T18:20:00.000Z'}),
  );

  await openSafe(platform);

  expect(within(await screen.findByLabelText('Total · USD')).getByText('Jan 2')).toBeOnTheScreen();
});

it('shows the progress towards the goal', async () => {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD, goalMinor: 10000});

  await openSafe(platform);

  expect(await screen.findByRole('progressbar', {name: '61% of $100'})).toBeOnTheScreen();
});

it('says when all cash has been removed', async () => {
  const {ledgerService, container, platform} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  await ledgerService.saveTransaction(buildRemoval(container, COUNTS_OF_61_USD));

  await openSafe(platform);

  expect(await screen.findByText(/^Nothing here right now/)).toBeOnTheScreen();
});

it('masks counts and subtotals while amounts are hidden', async () => {
  const {settingsService, platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await settingsService.updateSettings({areAmountsHidden: true});

  await openSafe(platform);

  expect(
    await screen.findByLabelText('$20 bills, quantity hidden, Amount hidden'),
  ).toBeOnTheScreen();
});

it('shows a spinner while loading', async () => {
  const {platform} = await createLedgerFixture();
  await renderApp(platform);
  await screen.findByText('Safe');
  suspendStatements(platform, /FROM holdings/);

  await openContainer('Safe');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads on retry after a failed read', async () => {
  const {platform} = await createLedgerFixture();
  await renderApp(platform);
  await screen.findByText('Safe');
  const stopFailing = failStatements(platform, /FROM holdings/);
  await openContainer('Safe');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('Count your cash to begin')).toBeOnTheScreen();
});

describe('after two devices removed the same bill', () => {
  async function openSafeWithShortfall() {
    const counts = {[USD_20_BILL.id]: 1};
    const {deviceA, deviceB, container} = await createSyncedPair({counts});
    await deviceA.ledgerService.saveTransaction(buildRemoval(container, counts));
    await deviceB.ledgerService.saveTransaction(buildRemoval(container, counts));
    await syncDevices(deviceA, deviceB);
    await openSafe(deviceA.platform);
  }

  it('names the missing bill', async () => {
    await openSafeWithShortfall();

    expect(await screen.findByText(/before they synced: 1 × \$20\./)).toBeOnTheScreen();
  });

  it('leads to Recount', async () => {
    await openSafeWithShortfall();

    await pressButton('Recount now');

    expect(await screen.findByRole('heading', {name: 'Recount Safe'})).toBeOnTheScreen();
  });

  it('leads to the entry that can be undone', async () => {
    await openSafeWithShortfall();

    await pressButton('Undo in History');

    expect(await screen.findByText('Undo')).toBeOnTheScreen();
  });
});
