import {createI18n} from '@i18n/createI18n';

import {getRepeatParams, getReverseParams} from './countParams';

const {t} = createI18n('en');
const CONTAINERS = [{id: 'safe'}, {id: 'envelope'}];

function buildDetail(type, sourceContainerId, targetContainerId, overrides = {}) {
  const lines = [
    {denominationId: 'twenty', quantity: 1, direction: 'sourceToTarget'},
    {denominationId: 'five', quantity: 2, direction: 'targetToSource'},
  ];
  return {
    type,
    sourceContainerId,
    targetContainerId,
    currencyCode: 'USD',
    note: 'Bakery',
    undone: false,
    lines,
    ...overrides,
  };
}

describe('Repeat', () => {
  it('keeps the containers, both sides and the note', () => {
    expect(getRepeatParams(buildDetail('transfer', 'safe', 'envelope'), CONTAINERS)).toEqual({
      type: 'transfer',
      containerId: 'safe',
      currencyCode: 'USD',
      prefill: {
        targetContainerId: 'envelope',
        quantities: {twenty: 1},
        returnedQuantities: {five: 2},
        note: 'Bakery',
      },
    });
  });

  it.each([
    ['a recount', buildDetail('recount', null, 'safe')],
    ['a transfer to a deleted container', buildDetail('transfer', 'safe', 'deleted')],
  ])('is not offered for %s', (_description, transaction) => {
    expect(getRepeatParams(transaction, CONTAINERS)).toBeNull();
  });
});

describe('Reverse', () => {
  it.each([
    ['add', null, 'safe', {type: 'remove', containerId: 'safe'}],
    ['remove', 'safe', null, {type: 'add', containerId: 'safe'}],
    [
      'transfer',
      'safe',
      'envelope',
      {type: 'transfer', containerId: 'envelope', prefill: {targetContainerId: 'safe'}},
    ],
    ['transfer', 'safe', 'deleted', {type: 'add', containerId: 'safe'}],
    ['transfer', 'deleted', 'safe', {type: 'remove', containerId: 'safe'}],
  ])('inverts %s from %s to %s', (type, sourceId, targetId, expected) => {
    const params = getReverseParams(buildDetail(type, sourceId, targetId), CONTAINERS, t);

    expect(params).toMatchObject(expected);
  });

  it('takes back what was paid and returns the change', () => {
    const {prefill} = getReverseParams(buildDetail('remove', 'safe', null), CONTAINERS, t);

    expect(prefill).toEqual({
      quantities: {twenty: 1},
      returnedQuantities: {five: 2},
      note: 'Reversal: Bakery',
    });
  });

  it('swaps the sides of an exchange', () => {
    const {prefill} = getReverseParams(buildDetail('exchange', 'safe', null), CONTAINERS, t);

    expect(prefill).toMatchObject({quantities: {five: 2}, returnedQuantities: {twenty: 1}});
  });

  it('names the type when the note would exceed its limit', () => {
    const transaction = buildDetail('add', null, 'safe', {note: 'a'.repeat(500)});

    expect(getReverseParams(transaction, CONTAINERS, t).prefill.note).toBe('Reversal: Cash added');
  });

  it.each([
    ['a recount', buildDetail('recount', null, 'safe')],
    ['an undone transaction', buildDetail('add', null, 'safe', {undone: true})],
  ])('is not offered for %s', (_description, transaction) => {
    expect(getReverseParams(transaction, CONTAINERS, t)).toBeNull();
  });
});
