import {v7 as generateUuidV7} from 'uuid';

import type {Quantities, TransactionType} from '../ledger/transaction';
import type {Timestamp} from '../timestamps';

/** The types that Count switches between. An exchange and a recount open on their own. */
export const MOVEMENT_TYPES = ['add', 'remove', 'transfer'] as const;

export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** The field of a draft that the grid edits. */
export type DraftSide = 'quantities' | 'returnedQuantities';

/** A count that has not been saved. */
export interface Draft {
  /** Becomes the transaction's id, so a draft is saved at most once. */
  id: string;
  type: TransactionType;
  /** The container that is counted. For a transfer, the source. */
  containerId: string;
  targetContainerId: string | null;
  currencyCode: string;
  /** A denomination has an entry once it was edited, even if its quantity is 0. */
  quantities: Quantities;
  /** Change, or what an exchange receives. */
  returnedQuantities: Quantities;
  /** A typed amount that `quantities` minus `returnedQuantities` must be worth. */
  fixedAmountMinor: number | null;
  /** True while both sides are the unedited suggestion for `fixedAmountMinor`. */
  isSuggested: boolean;
  /** What a recount assumes for a denomination without an entry in `quantities`. */
  recountBaseline: 'recorded' | 'zero';
  /** Null means the time of saving. */
  occurredAt: Timestamp | null;
  note: string;
}

export function createDraft(
  fields: Pick<Draft, 'type' | 'containerId' | 'currencyCode'> & Partial<Draft>,
): Draft {
  return {
    id: generateUuidV7(),
    quantities: {},
    returnedQuantities: {},
    fixedAmountMinor: null,
    isSuggested: false,
    recountBaseline: 'recorded',
    occurredAt: null,
    note: '',
    ...fields,
    targetContainerId: fields.targetContainerId ?? null,
  };
}

export function isMovementType(type: TransactionType): type is MovementType {
  return MOVEMENT_TYPES.some(movementType => movementType === type);
}

/** In a recount, an entered 0 counts as input. */
export function hasEnteredQuantities({type, quantities, returnedQuantities}: Draft): boolean {
  return [...Object.values(quantities), ...Object.values(returnedQuantities)].some(
    quantity => quantity > 0 || type === 'recount',
  );
}

export function hasUnsavedInput(draft: Draft): boolean {
  return hasEnteredQuantities(draft) || draft.note.trim() !== '';
}
