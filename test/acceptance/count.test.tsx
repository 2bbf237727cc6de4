import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '../builders';
import {fillNote, fillQuantity, getFooterText, getSaveButton, renderCount} from '../countHelpers';
import {getEntryTitles} from '../historyScreenHelpers';
import {createLedgerFixture} from '../ledgerFixture';
import {openContainer, pressButton} from '../renderApp';

it('acceptance 2: an opening count shows in the footer, then in the detail view', async () => {
  const {platform} = await createLedgerFixture();
  await renderCount(platform, 'Add');

  await fillQuantity('$20 bills', 3);
  await fillQuantity('25¢ coins', 4);
  expect(getFooterText('$61.00')).toBeOnTheScreen();
  await pressButton('Save');

  expect(await screen.findByLabelText('$20 bills, quantity 3, $60.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('25¢ coins, quantity 4, $1.00')).toBeOnTheScreen();
  expect(screen.getByText('$61.00')).toBeOnTheScreen();
});

it('acceptance 3: a cancelled count changes neither the total nor the history', async () => {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(platform, 'Add');
  await fillQuantity('$10 bills', 5);

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('$61.00')).toBeOnTheScreen();
  await pressButton('History');
  expect(getEntryTitles()).toEqual(['Cash added']);
});

it('acceptance 4: removing more than is held shows the limit and disables Save', async () => {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(platform, 'Remove');

  await fillQuantity('$20 bills', 4);

  expect(screen.getByText('Only 3 available')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it('acceptance 5: a transfer moves the cash and appears in both histories', async () => {
  const {platform, createContainer} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await createContainer({name: 'Envelope'});
  await renderCount(platform, 'Transfer');

  await pressButton('Increase $20 bills');
  await fillNote('rent');
  await pressButton('Save');

  expect(await screen.findByText('$41.00')).toBeOnTheScreen();
  await pressButton('History');
  expect(getEntryTitles()).toEqual(['rent', 'Cash added']);
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByRole('button', {name: 'Envelope, $20.00'})).toBeOnTheScreen();
  await openContainer('Envelope');
  await pressButton('History');
  expect(getEntryTitles()).toEqual(['rent']);
});

it('acceptance 6: a container of another currency is not offered as a target', async () => {
  const {platform, createContainer} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await createContainer({name: 'Envelope'});
  await createContainer({name: 'Travel wallet', currencyCode: 'EUR'});
  await renderCount(platform, 'Transfer');

  await pressButton('To: Envelope');

  expect(screen.getByRole('radio', {name: /^Envelope,/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /^Travel wallet,/})).toBeNull();
});
