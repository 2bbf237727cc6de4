import {v7 as generateUuidV7} from 'uuid';

import type {Timestamp} from '../timestamps';
import type {Denomination} from './denomination';
import {DenominationNotFoundError} from './errors';
import {
  getTotalMinor,
  type LineDirection,
  type Quantities,
  type TransactionInput,
  type TransactionLine,
  type TransactionWithLines,
} from './transaction';
import {parseNote} from './validation';

/** `denominations` are those of `input.currencyCode`. */
export function createTransaction(
  input: TransactionInput & {occurredAt: Timestamp},
  denominations: Denomination[],
  createdAt: Timestamp,
): TransactionWithLines {
  function getValueMinor(denominationId: string): number {
    const denomination = denominations.find(({id}) => id === denominationId);
    if (denomination === undefined) {
      throw new DenominationNotFoundError(denominationId);
    }
    return denomination.valueMinor;
  }

  function createLines(quantities: Quantities, direction: LineDirection): TransactionLine[] {
    return Object.entries(quantities)
      .filter(([, quantity]) => quantity !== 0)
      .map(([denominationId, quantity]) => ({
        id: generateUuidV7(),
        transactionId: input.id,
        denominationId,
        valueMinor: getValueMinor(denominationId),
        quantity,
        direction,
      }));
  }

  const lines = [
    ...createLines(input.quantities, 'sourceToTarget'),
    ...createLines(input.returnedQuantities, 'targetToSource'),
  ];
  return {
    id: input.id,
    type: input.type,
    sourceContainerId: input.sourceContainerId,
    targetContainerId: input.targetContainerId,
    occurredAt: input.occurredAt,
    createdAt,
    totalMinor: getTotalMinor(lines),
    currencyCode: input.currencyCode,
    note: parseNote(input.note),
    undone: false,
    undoneAt: null,
    updatedAt: createdAt,
    lines,
  };
}
