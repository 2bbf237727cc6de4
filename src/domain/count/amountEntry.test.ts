import {
  USD_1_BILL,
  USD_5_BILL,
  USD_10_BILL,
  USD_20_BILL,
  USD_25_CENT_COIN,
  USD_50_BILL,
} from '@test/builders';
import {buildContainerDetail, buildDraft, buildRecords} from '@test/draftBuilders';

import {applyFixedAmount, applyRemainingAmount, refreshSuggestion} from './amountEntry';

describe('applyFixedAmount', () => {
  it('suggests no uncommon denomination for cash from outside', () => {
    const {draft} = applyFixedAmount(buildDraft('add'), 1250, buildRecords());

    expect(draft.quantities).toEqual({
      [USD_10_BILL.id]: 1,
      [USD_1_BILL.id]: 2,
      [USD_25_CENT_COIN.id]: 2,
    });
  });

  it('suggests only held cash for a removal', () => {
    const records = buildRecords({[USD_50_BILL.id]: 1, [USD_20_BILL.id]: 3});

    const {draft} = applyFixedAmount(buildDraft('remove'), 6000, records);

    expect(draft.quantities).toEqual({[USD_20_BILL.id]: 3});
  });

  it('fills in the change for an overpayment', () => {
    const {draft} = applyFixedAmount(
      buildDraft('remove'),
      1500,
      buildRecords({[USD_20_BILL.id]: 1}),
    );

    expect(draft.returnedQuantities).toEqual({[USD_5_BILL.id]: 1});
  });

  it('takes the change of a transfer from what the target holds', () => {
    const targetContainer = buildContainerDetail('Envelope', {[USD_1_BILL.id]: 9});
    const records = buildRecords({[USD_20_BILL.id]: 1}, {targetContainer});

    const {draft} = applyFixedAmount(buildDraft('transfer'), 1500, records);

    expect(draft.returnedQuantities).toEqual({[USD_1_BILL.id]: 5});
  });

  it.each([
    {type: 'add', amountMinor: 0, code: 'amountNotPositive'},
    {type: 'add', amountMinor: 10 ** 12, code: 'amountTooLarge'},
    {type: 'remove', amountMinor: 2001, code: 'amountNotHeld'},
  ])('rejects $type of $amountMinor with $code', ({type, amountMinor, code}) => {
    const result = applyFixedAmount(
      buildDraft(type),
      amountMinor,
      buildRecords({[USD_20_BILL.id]: 1}),
    );

    expect(result).toEqual({isValid: false, error: {code}});
  });
});

describe('applyRemainingAmount', () => {
  const COUNTS_OF_260_USD = {[USD_50_BILL.id]: 1, [USD_20_BILL.id]: 3, [USD_5_BILL.id]: 30};

  it.each([
    {
      title: 'keeps the small denominations',
      remainingMinor: 15000,
      expected: {[USD_50_BILL.id]: 1, [USD_20_BILL.id]: 3},
    },
    {
      title: 'leaves more when the amount cannot be made',
      remainingMinor: 20900,
      expected: {[USD_50_BILL.id]: 1},
    },
    {title: 'takes everything for 0', remainingMinor: 0, expected: COUNTS_OF_260_USD},
  ])('$title', ({remainingMinor, expected}) => {
    const {draft} = applyRemainingAmount(
      buildDraft('transfer'),
      remainingMinor,
      buildRecords(COUNTS_OF_260_USD),
    );

    expect(draft.quantities).toEqual(expected);
  });

  it.each([
    {remainingMinor: 26001, code: 'amountNotHeld'},
    {remainingMinor: 25900, code: 'nothingToMove'},
  ])('rejects $remainingMinor with $code', ({remainingMinor, code}) => {
    const result = applyRemainingAmount(
      buildDraft('transfer'),
      remainingMinor,
      buildRecords(COUNTS_OF_260_USD),
    );

    expect(result).toEqual({isValid: false, error: {code}});
  });
});

describe('refreshSuggestion', () => {
  const fields = {quantities: {[USD_10_BILL.id]: 1}, fixedAmountMinor: 1000};
  const records = buildRecords({[USD_5_BILL.id]: 2});

  it('fits an unedited suggestion to the holdings', () => {
    const draft = buildDraft('remove', {...fields, isSuggested: true});

    expect(refreshSuggestion(draft, records).quantities).toEqual({[USD_5_BILL.id]: 2});
  });

  it('keeps edited quantities', () => {
    const draft = buildDraft('remove', fields);

    expect(refreshSuggestion(draft, records)).toBe(draft);
  });
});
