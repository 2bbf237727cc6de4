import {screen} from '@testing-library/react-native';

import {applyHoldingChanges} from '@db/queries/holdingQueries';
import {buildRemoval, COUNTS_OF_61_USD, EUR_50_BILL, USD_5_BILL, USD_20_BILL} from '@test/builders';
import {
  fillNote,
  fillQuantity,
  getFooterText,
  getQuantityField,
  renderCount,
} from '@test/countHelpers';
import {renderTransactionDetail} from '@test/historyScreenHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {PIN, renderUnlockedApp, sendToBackground, submitPin} from '@test/lockHelpers';
import {pressButton, renderApp} from '@test/renderApp';

async function renderRemoval(quantity) {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(platform, 'Remove');
  await fillQuantity('$20 bills', quantity);
  return platform;
}

async function restartApp(platform) {
  screen.unmount();
  await renderApp(platform);
}

it('opens prefilled with the cash, the change and the note of a repeated entry', async () => {
  const {platform, ledgerService, container} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  const details = {returnedQuantities: {[USD_5_BILL.id]: 1}, note: 'Bakery'};
  await ledgerService.saveTransaction(buildRemoval(container, {[USD_20_BILL.id]: 1}, details));
  await renderTransactionDetail(platform, 'Bakery');

  await pressButton('Repeat');

  expect(getFooterText('Paid $20.00 · change $5.00')).toBeOnTheScreen();
  expect(getFooterText('Bakery')).toBeOnTheScreen();
});

it('opens in the second currency that a sync conflict left in a container', async () => {
  const {platform, database, container, createContainer, getTotalMinor} = await createLedgerFixture(
    {counts: COUNTS_OF_61_USD},
  );
  const wallet = await createContainer({
    name: 'Wallet',
    currencyCode: 'EUR',
    counts: {[EUR_50_BILL.id]: 1},
  });
  const change = {containerId: container.id, denominationId: EUR_50_BILL.id, signedCount: 2};
  await database.write(executor => applyHoldingChanges(executor, [change]));
  await renderCount(platform, 'Transfer EUR');

  await fillQuantity('€50 bills', 2);
  await pressButton('Save');

  expect(await getTotalMinor(wallet)).toBe(15000);
});

describe('when the app locks', () => {
  async function renderLockedCount() {
    const {platform} = await renderUnlockedApp('pin');
    await pressButton('Count cash');
    await fillQuantity('$20 bills', 2);
    await sendToBackground(platform, 61);
    return platform;
  }

  it('ends keep-awake', async () => {
    const {keepAwake} = await renderLockedCount();

    expect(keepAwake.isActive).toBe(false);
  });

  it('restores keep-awake after unlocking', async () => {
    const {keepAwake} = await renderLockedCount();

    await submitPin(PIN);

    expect(keepAwake.isActive).toBe(true);
  });
});

describe('after the app is killed', () => {
  it('resumes the count with its type, quantities and note', async () => {
    const platform = await renderRemoval(2);
    await fillNote('rent');

    await restartApp(platform);
    await pressButton('Continue counting');

    expect(getFooterText('Remove from Safe')).toBeOnTheScreen();
    expect(getQuantityField('$20 bills')).toHaveDisplayValue('2');
    expect(getFooterText('rent')).toBeOnTheScreen();
  });

  it('has not changed the total', async () => {
    await restartApp(await renderRemoval(2));

    expect(await screen.findByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
  });

  it('stops offering the count once it is saved', async () => {
    await restartApp(await renderRemoval(2));

    await pressButton('Continue counting');
    await pressButton('Save');

    await screen.findByRole('button', {name: 'Safe, $21.00'});
    expect(screen.queryByText('Unfinished count')).toBeNull();
  });

  it('discards the offered count after a confirmation', async () => {
    await restartApp(await renderRemoval(2));

    await pressButton('Discard count');
    await pressButton('Discard');

    expect(screen.queryByText('Unfinished count')).toBeNull();
  });

  it('does not offer a count that was cancelled', async () => {
    const platform = await renderRemoval(2);
    await pressButton('Cancel');
    await pressButton('Discard');

    await restartApp(platform);

    await screen.findByText('Safe');
    expect(screen.queryByText('Unfinished count')).toBeNull();
  });

  it('does not offer a count that was cleared', async () => {
    const platform = await renderRemoval(2);
    await fillQuantity('$20 bills', 0);

    await restartApp(platform);

    await screen.findByText('Safe');
    expect(screen.queryByText('Unfinished count')).toBeNull();
  });
});

describe('keep-awake', () => {
  it('is active on Count', async () => {
    const {keepAwake} = await renderRemoval(1);

    expect(keepAwake.isActive).toBe(true);
  });

  it('ends when Count closes', async () => {
    const {keepAwake} = await renderRemoval(1);

    await pressButton('Save');

    expect(keepAwake.isActive).toBe(false);
  });

  it('ends while another screen covers Count', async () => {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    await renderCount(platform, 'Transfer');

    await pressButton('New container');

    expect(platform.keepAwake.isActive).toBe(false);
  });

  it('is active on a recount above another count', async () => {
    const {keepAwake} = await renderRemoval(4);

    await pressButton('Recount');

    expect(keepAwake.isActive).toBe(true);
  });

  it('is active after that recount closes', async () => {
    const {keepAwake} = await renderRemoval(4);
    await pressButton('Recount');

    await pressButton('Cancel');

    expect(keepAwake.isActive).toBe(true);
  });
});
