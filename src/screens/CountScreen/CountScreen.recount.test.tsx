import {screen} from '@testing-library/react-native';

import {applyHoldingChanges} from '@db/queries/holdingQueries';
import {
  buildAddition,
  buildRecount,
  COUNTS_OF_61_USD,
  USD_20_BILL,
  USD_25_CENT_COIN,
} from '@test/builders';
import {
  fillQuantity,
  getFooterText,
  getQuantityField,
  getSaveButton,
  renderCount,
} from '@test/countHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {pressButton} from '@test/renderApp';

async function renderSafe(actionLabel, settings = {}) {
  const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await fixture.settingsService.updateSettings(settings);
  await renderCount(fixture.platform, actionLabel);
  return fixture;
}

describe('Recount', () => {
  it.each([
    {quantity: 2, status: '1 short', label: 'Short by', amount: '$20.00'},
    {quantity: 3, status: 'Matches', label: 'Total matches', amount: '$61.00'},
    {quantity: 5, status: '2 over', label: 'Over by', amount: '$40.00'},
  ])('shows $quantity of 3 as "$status"', async ({quantity, status, label, amount}) => {
    await renderSafe('Recount');

    await fillQuantity('$20 bills', quantity);

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(getFooterText(label)).toBeOnTheScreen();
    expect(getFooterText(amount)).toBeOnTheScreen();
  });

  it('keeps the recorded count of an unedited denomination', async () => {
    const {container, getCounts} = await renderSafe('Recount');

    await pressButton('Decrease $20 bills');
    await pressButton('Save');

    expect(await getCounts(container)).toEqual({[USD_20_BILL.id]: 2, [USD_25_CENT_COIN.id]: 4});
  });

  it('counts only what is entered when it starts from zero', async () => {
    const {container, getCounts} = await renderSafe('Recount');

    await pressButton('Start from zero');
    await pressButton('Increase $20 bills');
    await pressButton('Save');

    expect(await getCounts(container)).toEqual({[USD_20_BILL.id]: 1});
  });

  it('records a matching count', async () => {
    await renderSafe('Recount');

    await pressButton('Save');

    expect(await screen.findByText('Last counted')).toBeOnTheScreen();
  });
});

describe('a count that needs a recount first', () => {
  it('can be saved after the recount finds the missing bill', async () => {
    await renderSafe('Remove');
    await fillQuantity('$20 bills', 4);

    await pressButton('Recount');
    await pressButton('Increase $20 bills');
    await pressButton('Save');

    expect(getQuantityField('$20 bills')).toHaveDisplayValue('4');
    expect(getFooterText('New total $1.00')).toBeOnTheScreen();
  });

  it('can be saved after the recount resolves a shortfall', async () => {
    const {platform, database, container} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    const change = {containerId: container.id, denominationId: USD_20_BILL.id, signedCount: -4};
    await database.write(executor => applyHoldingChanges(executor, [change]));
    await renderCount(platform, 'Add');
    await fillQuantity('$5 bills', 2);
    expect(getSaveButton()).toBeDisabled();

    await pressButton('Recount now');
    await pressButton('Save');

    expect(getQuantityField('$5 bills')).toHaveDisplayValue('2');
    expect(getSaveButton()).toBeEnabled();
  });
});

describe('a $20 addition dated before the recount that found it', () => {
  async function renderBackdatedSave({laterCounts = undefined} = {}) {
    const fixture = await createLedgerFixture({counts: {[USD_20_BILL.id]: 3}});
    const {platform, ledgerService, container} = fixture;
    await ledgerService.saveTransaction(buildRecount(container, {[USD_20_BILL.id]: 4}));
    if (laterCounts) {
      await ledgerService.saveTransaction(buildAddition(container, laterCounts));
    }
    await renderCount(platform, 'Add');
    await fillQuantity('$20 bills', 1);
    platform.dateTimePicker.selectedDate = new Date('2027-01-07T12:00:00Z');
    await pressButton('Date and time: Now');
    await pressButton('Save');
    return fixture;
  }

  it('is explained before it is saved', async () => {
    const {container, getTotalMinor} = await renderBackdatedSave();

    expect(screen.getByText(/^Safe was recounted on Jan 8 at 9:41 AM/)).toBeOnTheScreen();
    expect(await getTotalMinor(container)).toBe(8000);
  });

  it('is counted once after undoing the recount', async () => {
    const {container, getTotalMinor} = await renderBackdatedSave();

    await pressButton('Undo the recount');
    await pressButton('Save');

    expect(await screen.findByText('Added $20.00 to Safe')).toBeOnTheScreen();
    expect(await getTotalMinor(container)).toBe(8000);
  });

  it('does not offer to undo a recount that later entries follow', async () => {
    await renderBackdatedSave({laterCounts: COUNTS_OF_61_USD});

    expect(await screen.findByText(/^The recount can’t be undone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Undo the recount'})).toBeNull();
  });

  it('is added to the recount on request', async () => {
    const {container, getTotalMinor} = await renderBackdatedSave();

    await pressButton('Save anyway');

    expect(await getTotalMinor(container)).toBe(10000);
  });
});

describe('Hide amounts', () => {
  it('shows the entered amount and masks the records', async () => {
    await renderSafe('Remove', {areAmountsHidden: true});

    await fillQuantity('$20 bills', 1);

    expect(getFooterText('$20.00')).toBeOnTheScreen();
    expect(getFooterText('New total ••••')).toBeOnTheScreen();
    expect(screen.getAllByText('•• available')).toHaveLength(2);
  });

  it('masks the recorded counts of a recount', async () => {
    await renderSafe('Recount', {areAmountsHidden: true});

    expect(getQuantityField('$20 bills')).toHaveProp('placeholder', '••');
  });

  it('steps a masked count from 0', async () => {
    await renderSafe('Recount', {areAmountsHidden: true});

    await pressButton('Increase $20 bills');

    expect(getQuantityField('$20 bills')).toHaveDisplayValue('1');
  });

  it('does not show the difference that a recount finds', async () => {
    await renderSafe('Recount', {areAmountsHidden: true});

    await fillQuantity('$20 bills', 1);

    expect(screen.queryByText(/short|\$40|\$21|\$61/i)).toBeNull();
  });
});
