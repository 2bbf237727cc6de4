import {screen} from '@testing-library/react-native';

import {buildRecount, buildTransfer, COUNTS_OF_61_USD, USD_20_BILL} from '@test/builders';
import {getFooterText} from '@test/countHelpers';
import {renderTransactionDetail} from '@test/historyScreenHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {pressButton} from '@test/renderApp';

/** Saves the named transactions in order, then presses Reverse on the transfer. */
async function renderReversal(transactionNames) {
  const {platform, ledgerService, container, createContainer} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  const envelope = await createContainer({name: 'Envelope'});
  const inputsByName = {
    transfer: buildTransfer(container, envelope, {[USD_20_BILL.id]: 1}, {note: 'Mistake'}),
    laterTransfer: buildTransfer(container, envelope, {[USD_20_BILL.id]: 1}),
    sourceRecount: buildRecount(container, COUNTS_OF_61_USD),
    targetRecount: buildRecount(envelope, {}),
  };
  for (const name of transactionNames) {
    await ledgerService.saveTransaction(inputsByName[name]);
  }
  await renderTransactionDetail(platform, 'Mistake');
  await pressButton('Reverse');
}

it.each([
  ['Safe', 'sourceRecount'],
  ['Envelope', 'targetRecount'],
])('asks before reversing a transfer that a recount of %s corrected', async (name, recount) => {
  await renderReversal(['transfer', recount]);

  expect(screen.getByText(new RegExp(`^${name} was recounted on Jan 8`))).toBeOnTheScreen();
});

it('opens the reversal after the confirmation', async () => {
  await renderReversal(['transfer', 'sourceRecount']);

  await pressButton('Reverse anyway');

  expect(getFooterText('Transfer to Safe')).toBeOnTheScreen();
});

it('opens the reversal at once when the recount is older than the transfer', async () => {
  await renderReversal(['sourceRecount', 'transfer', 'laterTransfer']);

  expect(getFooterText('Transfer to Safe')).toBeOnTheScreen();
});
