import {ONE_20_BILL, USD_5_BILL, USD_10_BILL, USD_20_BILL} from '@test/builders';
import {buildContainerDetail, buildDraft, buildRecords} from '@test/draftBuilders';

import {findSaveBlocker} from './saveBlocker';

const records = buildRecords({[USD_20_BILL.id]: 3, [USD_5_BILL.id]: 1});

function buildPayment(type, overrides = {}) {
  return buildDraft(type, {quantities: ONE_20_BILL, ...overrides});
}

it.each([
  ['a removal of all that is held', buildDraft('remove', {quantities: {[USD_20_BILL.id]: 3}})],
  ['held change', buildPayment('add', {returnedQuantities: {[USD_5_BILL.id]: 1}})],
  ['a balanced exchange', buildPayment('exchange', {returnedQuantities: {[USD_10_BILL.id]: 2}})],
  ['a recount that finds nothing', buildDraft('recount', {recountBaseline: 'zero'})],
])('allows %s', (_title, draft) => {
  expect(findSaveBlocker(draft, records)).toBeNull();
});

it.each([
  ['an empty count', buildDraft('add'), {reason: 'empty'}],
  [
    'a removal of more than is held',
    buildDraft('remove', {quantities: {[USD_20_BILL.id]: 4}}),
    {reason: 'insufficientHolding', side: 'quantities'},
  ],
  [
    'change that the container lacks',
    buildPayment('add', {returnedQuantities: {[USD_5_BILL.id]: 2}}),
    {reason: 'insufficientHolding', side: 'returnedQuantities'},
  ],
  [
    'change that the target lacks',
    buildPayment('transfer', {returnedQuantities: {[USD_5_BILL.id]: 1}}),
    {reason: 'insufficientHolding', container: {name: 'Envelope'}},
  ],
  [
    'change worth the whole payment',
    buildPayment('remove', {returnedQuantities: {[USD_10_BILL.id]: 2}}),
    {reason: 'changeTooLarge'},
  ],
  [
    'a payment below the fixed amount',
    buildPayment('remove', {fixedAmountMinor: 2500}),
    {reason: 'underpaid', differenceMinor: 500},
  ],
  [
    'missing change',
    buildPayment('remove', {fixedAmountMinor: 1250}),
    {reason: 'returnedTooLittle', differenceMinor: 750},
  ],
  [
    'an exchange that receives too much',
    buildPayment('exchange', {returnedQuantities: {[USD_10_BILL.id]: 3}}),
    {reason: 'returnedTooMuch', differenceMinor: 1000},
  ],
])('blocks %s', (_title, draft, expected) => {
  expect(findSaveBlocker(draft, records)).toMatchObject(expected);
});

it('blocks a transfer without a target', () => {
  expect(findSaveBlocker(buildPayment('transfer'), {...records, targetContainer: null})).toEqual({
    reason: 'targetMissing',
  });
});

it('blocks a transfer to a container with a shortfall', () => {
  const targetContainer = buildContainerDetail('Envelope', {}, {hasShortfall: true});

  expect(findSaveBlocker(buildPayment('transfer'), {...records, targetContainer})).toEqual({
    reason: 'shortfall',
    container: targetContainer,
  });
});
