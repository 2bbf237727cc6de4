import {
  buildAddition,
  buildDenomination,
  USD_1_BILL,
  USD_25_CENT_COIN,
  USD_100_BILL,
} from '@test/builders';
import {buildHistoryFilter} from '@test/historyFixture';
import {createLedgerFixture} from '@test/ledgerFixture';

const JPY_100_COIN = buildDenomination('JPY', 'coin', 100);

async function searchNotes(text, locale = 'en-US') {
  const {container, createContainer, historyService, ledgerService} = await createLedgerFixture();
  const wallet = await createContainer({name: 'Wallet', currencyCode: 'JPY'});
  const inputs = [
    buildAddition(container, {[USD_1_BILL.id]: 12, [USD_25_CENT_COIN.id]: 2}, {note: 'Café Ñandú'}),
    buildAddition(container, {[USD_1_BILL.id]: 12}, {note: 'Tips\nfrom the cafe'}),
    buildAddition(container, {[USD_100_BILL.id]: 12}, {note: 'Rent_May'}),
    buildAddition(container, {[USD_1_BILL.id]: 1}, {note: "5% at Joe's"}),
    buildAddition(wallet, {[JPY_100_COIN.id]: 12}, {note: 'ПОДАРОК 旅行'}),
  ];
  for (const input of inputs) {
    await ledgerService.saveTransaction(input);
  }

  const {entries} = await historyService.getPage(
    buildHistoryFilter({search: {text, locale}}),
    null,
  );
  return entries.map(entry => entry.note).sort();
}

it.each([
  ['CAFE', ['Café Ñandú', 'Tips\nfrom the cafe']],
  ['nandu', ['Café Ñandú']],
  ['  café   tips ', ['Tips\nfrom the cafe']],
  ['подарок', ['ПОДАРОК 旅行']],
  ['旅', ['ПОДАРОК 旅行']],
  ['%', ["5% at Joe's"]],
  ['_', ['Rent_May']],
  ["joe's", ["5% at Joe's"]],
  ['holiday', []],
])('finds the notes that contain %j', async (text, expected) => {
  expect(await searchNotes(text)).toEqual(expected);
});

it.each([
  ['12.50', 'en-US', ['Café Ñandú']],
  ['12.5', 'en-US', ['Café Ñandú']],
  ['+$12.50', 'en-US', ['Café Ñandú']],
  ['12,50 $', 'de-DE', ['Café Ñandú']],
  ['١٢٫٥٠', 'ar-EG', ['Café Ñandú']],
  ['12', 'en-US', ['Café Ñandú', 'Tips\nfrom the cafe']],
  ['12.00', 'en-US', ['Tips\nfrom the cafe']],
  ['1,200', 'en-US', ['Rent_May', 'ПОДАРОК 旅行']],
  ['1 200', 'fr-FR', ['Rent_May', 'ПОДАРОК 旅行']],
  ['¥1200', 'en-US', ['ПОДАРОК 旅行']],
  ['tips 12', 'en-US', ['Tips\nfrom the cafe']],
  ['9'.repeat(30), 'en-US', []],
])('finds the amount %j in %s', async (text, locale, expected) => {
  expect(await searchNotes(text, locale)).toEqual(expected);
});
