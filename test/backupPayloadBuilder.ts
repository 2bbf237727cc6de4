import {createDenomination} from '@domain/ledger/denomination';

import {buildContainerInput, USD_20_BILL} from './builders';

const TIMESTAMP = '2027-01-02T18:30:00.000Z';

export function buildId(groupNumber, index) {
  return `0000000${groupNumber}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A valid payload in which the container "Till" receives one $20 bill per transaction. */
export function buildPayload(transactionCount = 2) {
  const container = {
    ...buildContainerInput({name: 'Till'}),
    id: buildId(1, 0),
    sortIndex: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
  };
  const transactions = Array.from({length: transactionCount}, (_, index) => ({
    id: buildId(2, index),
    type: 'add',
    sourceContainerId: null,
    targetContainerId: container.id,
    occurredAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    totalMinor: 2000,
    currencyCode: 'USD',
    note: `Entry ${index}`,
    undone: false,
    undoneAt: null,
    updatedAt: TIMESTAMP,
  }));
  return {
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    containers: [container],
    denominations: [createDenomination(USD_20_BILL, {isCustom: false, hidden: false})],
    transactions,
    lines: transactions.map((transaction, index) => ({
      id: buildId(3, index),
      transactionId: transaction.id,
      denominationId: USD_20_BILL.id,
      valueMinor: 2000,
      quantity: 1,
      direction: 'sourceToTarget',
    })),
  };
}
