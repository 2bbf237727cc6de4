import {startOfMinute} from 'date-fns/startOfMinute';

import type {ContainerSummary} from '../ledger/container';
import type {Quantities} from '../ledger/transaction';
import {toTimestamp} from '../timestamps';
import {clearFixedAmount, fillChange} from './amountEntry';
import type {CountRecords} from './countRecords';
import type {Draft, DraftSide, MovementType} from './draft';

interface QuantityEdit {
  side: DraftSide;
  denominationId: string;
  quantity: number;
}

export function setQuantity(
  draft: Draft,
  {side, denominationId, quantity}: QuantityEdit,
  records: CountRecords,
): Draft {
  const editedDraft = {
    ...draft,
    [side]: {...draft[side], [denominationId]: quantity},
    isSuggested: false,
  };
  if (side === 'returnedQuantities') {
    return editedDraft;
  }
  // A suggestion already covers the amount, so more of anything means that other cash was paid.
  if (draft.isSuggested && quantity > (draft.quantities[denominationId] ?? 0)) {
    return fillChange({...editedDraft, quantities: {[denominationId]: quantity}}, records);
  }
  return fillChange(editedDraft, records);
}

function omitZeros(quantities: Quantities): Quantities {
  return Object.fromEntries(Object.entries(quantities).filter(([, quantity]) => quantity > 0));
}

/** An entry keeps its denomination in the grid, which suits only the grid it was made in. */
function omitZeroEntries(draft: Draft): Draft {
  return {
    ...draft,
    quantities: omitZeros(draft.quantities),
    returnedQuantities: omitZeros(draft.returnedQuantities),
  };
}

export function setType(draft: Draft, type: MovementType): Draft {
  return {...omitZeroEntries(draft), type};
}

/** Choosing a transfer's target as its source swaps the two. */
export function setContainer(draft: Draft, {id, currencyCode}: ContainerSummary): Draft {
  if (id === draft.containerId) {
    return draft;
  }
  if (currencyCode !== draft.currencyCode) {
    const clearedDraft = omitZeroEntries(clearFixedAmount(draft));
    return {...clearedDraft, containerId: id, targetContainerId: null, currencyCode};
  }
  return {
    ...omitZeroEntries(draft),
    containerId: id,
    targetContainerId: id === draft.targetContainerId ? draft.containerId : draft.targetContainerId,
  };
}

/** Pickers offer whole minutes, so the current minute and any later one mean "now". */
export function setOccurredAt(draft: Draft, date: Date, nowMs: number): Draft {
  return {...draft, occurredAt: date < startOfMinute(nowMs) ? toTimestamp(date.getTime()) : null};
}
