import {COUNTS_OF_61_USD, USD_2_BILL, USD_5_BILL, USD_10_BILL, USD_20_BILL} from '@test/builders';
import {buildDraft, buildRecords, listCatalogDenominations} from '@test/draftBuilders';

import {getCellState, listGridDenominations, splitIntoColumns} from './grid';

function listValues(draft, records, side = 'quantities') {
  return listGridDenominations(draft, {side, includesHidden: false}, records).map(
    ({valueMinor}) => valueMinor,
  );
}

describe('listGridDenominations', () => {
  it.each(['remove', 'transfer', 'exchange'])('lists only held cash for %s', type => {
    expect(listValues(buildDraft(type), buildRecords(COUNTS_OF_61_USD))).toEqual([2000, 25]);
  });

  it.each(['remove', 'transfer', 'recount'])('lists a held hidden denomination for %s', type => {
    expect(listValues(buildDraft(type), buildRecords({[USD_2_BILL.id]: 1}))).toContain(200);
  });

  it('keeps an edited denomination that is not held', () => {
    const draft = buildDraft('remove', {quantities: {[USD_5_BILL.id]: 0}});

    expect(listValues(draft, buildRecords(COUNTS_OF_61_USD))).toEqual([2000, 500, 25]);
  });

  it('lists only values below the payment as change', () => {
    const draft = buildDraft('remove', {quantities: {[USD_10_BILL.id]: 1}});

    expect(listValues(draft, buildRecords(), 'returnedQuantities')).toEqual([
      500, 100, 25, 10, 5, 1,
    ]);
  });
});

it.each([
  {
    currencyCode: 'USD',
    expected: [
      ['bill', 6],
      ['coin', 4],
    ],
  },
  {
    currencyCode: 'VND',
    expected: [
      ['bill', 5],
      [null, 4],
    ],
  },
])('splitIntoColumns fills both columns for $currencyCode', ({currencyCode, expected}) => {
  const columns = splitIntoColumns(
    listCatalogDenominations(currencyCode).filter(({hidden}) => !hidden),
  );

  expect(columns.map(({kind, denominations}) => [kind, denominations.length])).toEqual(expected);
});

it('getCellState lets a recount reach a recorded count above the usual limit', () => {
  const cell = {side: 'quantities', denominationId: USD_20_BILL.id};

  const state = getCellState(
    buildDraft('recount'),
    cell,
    buildRecords({[USD_20_BILL.id]: 150_000}),
  );

  expect(state.maxQuantity).toBe(150_000);
});
