import {v7 as generateUuidV7} from 'uuid';

import {getDenominationId} from '@domain/ledger/denomination';

export function buildDenomination(currencyCode, kind, valueMinor) {
  const faceValue = {currencyCode, kind, valueMinor};
  return {...faceValue, id: getDenominationId(faceValue)};
}

export const USD_100_BILL = buildDenomination('USD', 'bill', 10000);
export const USD_50_BILL = buildDenomination('USD', 'bill', 5000);
export const USD_20_BILL = buildDenomination('USD', 'bill', 2000);
export const USD_10_BILL = buildDenomination('USD', 'bill', 1000);
export const USD_5_BILL = buildDenomination('USD', 'bill', 500);
export const USD_2_BILL = buildDenomination('USD', 'bill', 200);
export const USD_1_BILL = buildDenomination('USD', 'bill', 100);
/** Not in the catalog, so tests add it as a custom value. */
export const USD_5_COIN = buildDenomination('USD', 'coin', 500);
export const USD_25_CENT_COIN = buildDenomination('USD', 'coin', 25);
export const EUR_50_BILL = buildDenomination('EUR', 'bill', 5000);

export const ONE_20_BILL = {[USD_20_BILL.id]: 1};

/** 3 × $20 and 4 × 25¢. */
export const COUNTS_OF_61_USD = {[USD_20_BILL.id]: 3, [USD_25_CENT_COIN.id]: 4};

export function buildContainerInput(overrides = {}) {
  return {
    name: 'Safe',
    currencyCode: 'USD',
    icon: 'safe',
    color: 'indigo',
    goalMinor: null,
    ...overrides,
  };
}

function buildTransactionInput(type, source, target, fields) {
  return {
    id: generateUuidV7(),
    type,
    sourceContainerId: source?.id ?? null,
    targetContainerId: target?.id ?? null,
    currencyCode: (source ?? target).currencyCode,
    returnedQuantities: {},
    occurredAt: null,
    note: '',
    ...fields,
  };
}

export function buildAddition(container, quantities, overrides = {}) {
  return buildTransactionInput('add', null, container, {quantities, ...overrides});
}

export function buildRemoval(container, quantities, overrides = {}) {
  return buildTransactionInput('remove', container, null, {quantities, ...overrides});
}

export function buildTransfer(source, target, quantities, overrides = {}) {
  return buildTransactionInput('transfer', source, target, {quantities, ...overrides});
}

export function buildExchange(container, quantities, returnedQuantities) {
  return buildTransactionInput('exchange', container, null, {quantities, returnedQuantities});
}

export function buildRecount(container, quantities, overrides = {}) {
  return buildTransactionInput('recount', null, container, {quantities, ...overrides});
}
