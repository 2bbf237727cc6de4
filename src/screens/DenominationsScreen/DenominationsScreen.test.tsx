import {screen} from '@testing-library/react-native';

import {buildAddition, buildDenomination} from '@test/builders';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {fillField, pressButton, pressControl, renderApp} from '@test/renderApp';

const CUSTOM_BILL = buildDenomination('USD', 'bill', 50000);
const LIST_STATEMENT = /FROM denominations WHERE currency_code/;
const WRITE_STATEMENT = /INTO denominations/;

async function createFixtureWithCustomBill() {
  const fixture = await createLedgerFixture();
  await fixture.denominationService.addDenomination(CUSTOM_BILL);
  return fixture;
}

async function renderDenominations({platform}) {
  await renderApp(platform);
  await pressControl('tab', 'Settings');
  await pressButton('Denominations');
}

async function addBill(valueText) {
  await pressButton('Add denomination');
  await fillField('Value', valueText);
  await pressButton('Save denomination');
}

function findSwitch(name) {
  return screen.findByRole('switch', {name});
}

it('starts with the currency of the first container', async () => {
  await renderDenominations(await createLedgerFixture({currencyCode: 'EUR'}));

  expect(await findSwitch('Show €50 bills')).toBeOnTheScreen();
});

it('lists the values of the selected currency', async () => {
  await renderDenominations(await createLedgerFixture());

  await pressButton('Currency, US Dollar');
  await fillField('Search by name or code', 'JPY');
  await pressControl('radio', /^Japanese Yen/);

  expect(await findSwitch('Show ¥500 coins')).toBeOnTheScreen();
});

it('hides a common value', async () => {
  await renderDenominations(await createLedgerFixture());

  await pressControl('switch', 'Show $50 bills');

  expect(await findSwitch('Show $50 bills')).not.toBeChecked();
});

it('shows an uncommon value', async () => {
  await renderDenominations(await createLedgerFixture());

  await pressControl('switch', 'Show $2 bills');

  expect(await findSwitch('Show $2 bills')).toBeChecked();
});

it('reports a visibility change that could not be stored', async () => {
  const fixture = await createLedgerFixture();
  await renderDenominations(fixture);
  failStatements(fixture.platform, WRITE_STATEMENT);

  await pressControl('switch', 'Show $50 bills');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it('adds a custom value', async () => {
  await renderDenominations(await createLedgerFixture());

  await addBill('500');

  expect(await findSwitch('Show $500 bills')).toBeChecked();
});

it('rejects a value that is already listed', async () => {
  await renderDenominations(await createLedgerFixture());

  await addBill('20');

  expect(await screen.findByText('That value is already in the list.')).toBeOnTheScreen();
});

it('removes an unused custom value after confirmation', async () => {
  await renderDenominations(await createFixtureWithCustomBill());
  await pressButton('Delete denomination: $500 bills');

  await pressButton('Delete');

  await findSwitch('Show $100 bills');
  expect(screen.queryByRole('switch', {name: 'Show $500 bills'})).toBeNull();
});

it('shows a failed removal in the dialog', async () => {
  const fixture = await createFixtureWithCustomBill();
  await renderDenominations(fixture);
  await pressButton('Delete denomination: $500 bills');
  failStatements(fixture.platform, WRITE_STATEMENT);

  await pressButton('Delete');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it('offers only hiding for a custom value that a transaction uses', async () => {
  const fixture = await createFixtureWithCustomBill();
  await fixture.ledgerService.saveTransaction(
    buildAddition(fixture.container, {[CUSTOM_BILL.id]: 1}),
  );

  await renderDenominations(fixture);

  expect(await screen.findByText('In use, can only be hidden')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Delete/})).toBeNull();
});

it('shows a spinner while loading', async () => {
  const fixture = await createLedgerFixture();
  suspendStatements(fixture.platform, LIST_STATEMENT);

  await renderDenominations(fixture);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the list on retry after a failed read', async () => {
  const fixture = await createLedgerFixture();
  const stopFailing = failStatements(fixture.platform, LIST_STATEMENT);
  await renderDenominations(fixture);
  await screen.findByText('This didn’t load');

  stopFailing();
  await pressButton('Try again');

  expect(await findSwitch('Show $20 bills')).toBeOnTheScreen();
});
