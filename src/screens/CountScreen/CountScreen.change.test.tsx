import {screen} from '@testing-library/react-native';

import {USD_1_BILL, USD_5_BILL, USD_10_BILL, USD_20_BILL, USD_25_CENT_COIN} from '@test/builders';
import {
  enterAmount,
  fillQuantity,
  getFooterText,
  getQuantityField,
  getSaveButton,
  renderCount,
} from '@test/countHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {fillField, pressButton, pressControl} from '@test/renderApp';

const COUNTS_OF_75_USD = {[USD_20_BILL.id]: 3, [USD_5_BILL.id]: 3};

async function renderSafe(actionLabel) {
  const fixture = await createLedgerFixture({counts: COUNTS_OF_75_USD});
  await fixture.createContainer({name: 'Envelope'});
  await renderCount(fixture.platform, actionLabel);
  return fixture;
}

describe('Change', () => {
  it('is not offered before a quantity is entered', async () => {
    await renderSafe('Remove');

    expect(screen.queryByRole('button', {name: 'Change'})).toBeNull();
  });

  it.each([
    {actionLabel: 'Remove', expected: {[USD_20_BILL.id]: 2, [USD_5_BILL.id]: 4}},
    {actionLabel: 'Add', expected: {[USD_20_BILL.id]: 4, [USD_5_BILL.id]: 2}},
  ])('saves both sides on $actionLabel', async ({actionLabel, expected}) => {
    const {container, getCounts} = await renderSafe(actionLabel);
    await fillQuantity('$20 bills', 1);

    await pressButton('Change');
    await fillQuantity('$5 bills', 1);
    await pressButton('Save');

    expect(await getCounts(container)).toEqual(expected);
  });

  it('stays reachable after the payment is cleared', async () => {
    await renderSafe('Remove');
    await fillQuantity('$20 bills', 1);
    await pressButton('Change');
    await fillQuantity('$5 bills', 1);
    await pressButton('Back');

    await fillQuantity('$20 bills', 0);

    expect(getFooterText('The change is too large for this amount')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Change'})).toBeOnTheScreen();
  });

  it('returns to the count when the target has no change', async () => {
    await renderSafe('Transfer');
    await fillQuantity('$20 bills', 1);
    await pressButton('Change');

    await pressButton('Back to the count');

    expect(getQuantityField('$20 bills')).toHaveDisplayValue('1');
    expect(screen.queryByText('Discard this count?')).toBeNull();
  });
});

describe('Enter amount', () => {
  it('keeps the amount when another bill is paid', async () => {
    await renderSafe('Remove');
    await enterAmount('12.50');

    await pressButton('Increase $20 bills');

    expect(getFooterText('$12.50')).toBeOnTheScreen();
    expect(getFooterText('Paid $20.00 · change $7.50')).toBeOnTheScreen();
  });

  it('saves the filled-in change', async () => {
    const {container, getCounts} = await renderSafe('Remove');
    await enterAmount('12.50');
    await pressButton('Increase $20 bills');

    await pressButton('Save');

    expect(await getCounts(container)).toEqual({
      [USD_20_BILL.id]: 2,
      [USD_5_BILL.id]: 4,
      [USD_1_BILL.id]: 2,
      [USD_25_CENT_COIN.id]: 2,
    });
  });

  it('disables Save when the container cannot make the change', async () => {
    await renderSafe('Add');
    await enterAmount('12.50');

    await pressButton('Increase $20 bills');

    expect(getFooterText('Change is $2.50 short')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('saves the counted amount once the user accepts it', async () => {
    const {container, getTotalMinor} = await renderSafe('Add');
    await enterAmount('12.50');
    await pressButton('Increase $20 bills');

    await pressButton('Use $15.00');
    await pressButton('Save');

    expect(await getTotalMinor(container)).toBe(9000);
  });

  it('suggests held cash after a switch from Add to Remove', async () => {
    await renderSafe('Add');
    await enterAmount('10');

    await pressControl('radio', 'Remove');

    expect(getQuantityField('$5 bills')).toHaveDisplayValue('2');
  });

  it('explains an amount above the total', async () => {
    await renderSafe('Remove');

    await enterAmount('75.01');

    expect(screen.getByText('That is more than the container holds.')).toBeOnTheScreen();
  });

  it('leaves an amount behind in small bills', async () => {
    const {container, getCounts} = await renderSafe('Transfer');

    await pressButton(/Enter amount$/);
    await pressControl('radio', 'Leave behind');
    await fillField('Amount', '15');
    await pressButton('Choose bills and coins');
    await pressButton('Save');

    expect(await getCounts(container)).toEqual({[USD_5_BILL.id]: 3});
  });
});

describe('Break a bill', () => {
  async function renderExchangeOf20Bill() {
    const fixture = await renderSafe('More');
    await pressButton(/^Break a bill,/);
    await fillQuantity('$20 bills', 1);
    await pressButton('Continue');
    return fixture;
  }

  it('disables Save until both sides match', async () => {
    await renderExchangeOf20Bill();

    await fillQuantity('$10 bills', 1);

    expect(getFooterText('$10.00 more to match')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('swaps cash of equal value', async () => {
    const {container, getCounts} = await renderExchangeOf20Bill();

    await fillQuantity('$10 bills', 2);
    await pressButton('Save');

    expect(await getCounts(container)).toEqual({
      [USD_20_BILL.id]: 2,
      [USD_10_BILL.id]: 2,
      [USD_5_BILL.id]: 3,
    });
  });
});
