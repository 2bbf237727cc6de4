import type {Denomination} from '../ledger/denomination';
import {getHeldQuantities} from '../ledger/holding';
import type {Quantities, TransactionInput} from '../ledger/transaction';
import {type CountRecords, findPayingContainer} from './countRecords';
import type {Draft} from './draft';

export interface DraftTotals {
  countedMinor: number;
  returnedMinor: number;
  /** `countedMinor` minus `returnedMinor`. */
  netMinor: number;
}

export function sumValueMinor(
  quantities: Quantities,
  denominations: Pick<Denomination, 'id' | 'valueMinor'>[],
): number {
  return denominations.reduce(
    (sum, {id, valueMinor}) => sum + (quantities[id] ?? 0) * valueMinor,
    0,
  );
}

/** The entered quantities, with a recount's baseline for the other denominations. */
export function getCountedQuantities(draft: Draft, {container}: CountRecords): Quantities {
  if (draft.type === 'recount' && draft.recountBaseline === 'recorded') {
    return {...getHeldQuantities(container.holdings, draft.currencyCode), ...draft.quantities};
  }
  return draft.quantities;
}

export function getDraftTotals(draft: Draft, records: CountRecords): DraftTotals {
  const countedMinor = sumValueMinor(getCountedQuantities(draft, records), records.denominations);
  const returnedMinor = sumValueMinor(draft.returnedQuantities, records.denominations);
  return {countedMinor, returnedMinor, netMinor: countedMinor - returnedMinor};
}

/** A stored draft can outlive a custom denomination. The totals omit that one too. */
function omitRemovedDenominations(quantities: Quantities, {denominations}: CountRecords) {
  return Object.fromEntries(denominations.map(({id}) => [id, quantities[id] ?? 0]));
}

export function toTransactionInput(draft: Draft, records: CountRecords): TransactionInput {
  const {id, type, currencyCode, occurredAt, note} = draft;
  const source = findPayingContainer(draft, 'quantities', records);
  const target =
    type === 'recount'
      ? records.container
      : findPayingContainer(draft, 'returnedQuantities', records);
  return {
    id,
    type,
    sourceContainerId: source?.id ?? null,
    targetContainerId: target?.id ?? null,
    currencyCode,
    quantities: omitRemovedDenominations(getCountedQuantities(draft, records), records),
    returnedQuantities: omitRemovedDenominations(draft.returnedQuantities, records),
    occurredAt,
    note,
  };
}
