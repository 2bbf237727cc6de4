import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD, EUR_50_BILL} from '@test/builders';
import {createTestPlatform} from '@test/createTestPlatform';
import {createLedgerFixture} from '@test/ledgerFixture';
import {renderApp} from '@test/renderApp';

it('acceptance 1: a fresh install has no containers and no combined total', async () => {
  await renderApp(createTestPlatform());

  expect(await screen.findByText('No containers yet')).toBeOnTheScreen();
  expect(screen.queryByText('Combined total')).toBeNull();
});

it('acceptance 8: the combined total has one line per currency', async () => {
  const {platform, createContainer} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await createContainer({name: 'Envelope'});
  await createContainer({name: 'Wallet', currencyCode: 'EUR', counts: {[EUR_50_BILL.id]: 1}});

  await renderApp(platform);

  const combinedTotal = await screen.findByLabelText('Combined total');
  expect(combinedTotal).toHaveTextContent('$61.00USD · 2 containers', {exact: false});
  expect(combinedTotal).toHaveTextContent('€50.00EUR · 1 container', {exact: false});
});
