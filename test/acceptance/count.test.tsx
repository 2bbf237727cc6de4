import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '../builders';
import {fillQuantity, getFooterText, getSaveButton, renderCount} from '../countHelpers';
import {createLedgerFixture} from '../ledgerFixture';
import {pressButton} from '../renderApp';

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

it('acceptance 4: removing more than is held shows the limit and disables Save', async () => {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(platform, 'Remove');

  await fillQuantity('$20 bills', 4);

  expect(screen.getByText('Only 3 available')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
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
