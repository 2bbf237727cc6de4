import {USD_1_BILL, USD_5_BILL, USD_10_BILL, USD_20_BILL} from '@test/builders';
import {buildContainerDetail, buildDraft, buildRecords} from '@test/draftBuilders';

import {setContainer, setOccurredAt, setQuantity} from './draftEdits';

describe('setQuantity on a suggestion for $12', () => {
  const suggestedDraft = buildDraft('remove', {
    quantities: {[USD_10_BILL.id]: 1, [USD_1_BILL.id]: 2},
    fixedAmountMinor: 1200,
    isSuggested: true,
  });

  function editPayment(draft, denomination, quantity) {
    return setQuantity(
      draft,
      {side: 'quantities', denominationId: denomination.id, quantity},
      buildRecords(),
    );
  }

  it('replaces the suggestion on an increase', () => {
    expect(editPayment(suggestedDraft, USD_20_BILL, 1).quantities).toEqual({[USD_20_BILL.id]: 1});
  });

  it('fills in the change', () => {
    expect(editPayment(suggestedDraft, USD_20_BILL, 1).returnedQuantities).toEqual({
      [USD_5_BILL.id]: 1,
      [USD_1_BILL.id]: 3,
    });
  });

  it('keeps the other denominations on a decrease', () => {
    expect(editPayment(suggestedDraft, USD_1_BILL, 1).quantities).toEqual({
      [USD_10_BILL.id]: 1,
      [USD_1_BILL.id]: 1,
    });
  });

  it('adds to the payment from the second edit on', () => {
    const draft = editPayment(suggestedDraft, USD_5_BILL, 1);

    expect(editPayment(draft, USD_10_BILL, 1).quantities).toEqual({
      [USD_5_BILL.id]: 1,
      [USD_10_BILL.id]: 1,
    });
  });
});

describe('setContainer', () => {
  it('swaps the containers when the target becomes the source', () => {
    const draft = buildDraft('transfer', {targetContainerId: 'Envelope'});

    expect(setContainer(draft, buildContainerDetail('Envelope'))).toMatchObject({
      containerId: 'Envelope',
      targetContainerId: 'Safe',
    });
  });

  it('drops a target of another currency', () => {
    const draft = buildDraft('transfer', {targetContainerId: 'Envelope'});
    const container = buildContainerDetail('Wallet', {}, {currencyCode: 'JPY'});

    expect(setContainer(draft, container).targetContainerId).toBeNull();
  });

  it('drops a fixed amount of another currency', () => {
    const draft = buildDraft('add', {fixedAmountMinor: 1200});
    const container = buildContainerDetail('Wallet', {}, {currencyCode: 'JPY'});

    expect(setContainer(draft, container)).toMatchObject({
      currencyCode: 'JPY',
      fixedAmountMinor: null,
    });
  });
});

it.each([
  {picked: '2027-01-08T09:40:00.000Z', expected: '2027-01-08T09:40:00.000Z'},
  {picked: '2027-01-08T09:41:00.000Z', expected: null},
  {picked: '2027-01-08T23:00:00.000Z', expected: null},
])('setOccurredAt stores $picked as $expected at 09:41:30', ({picked, expected}) => {
  const draft = setOccurredAt(
    buildDraft('add'),
    new Date(picked),
    Date.parse('2027-01-08T09:41:30Z'),
  );

  expect(draft.occurredAt).toBe(expected);
});
