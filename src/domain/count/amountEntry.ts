import {getHeldTotalMinor} from '../ledger/container';
import {MAX_QUANTITY} from '../ledger/transaction';
import {type CountRecords, findAvailableCounts, findPayingContainer} from './countRecords';
import type {Draft, DraftSide} from './draft';
import {sumValueMinor} from './draftTotals';
import {type Candidate, suggestAtLeast, suggestAtMost} from './suggestQuantities';

type AmountEntryErrorCode =
  'amountNotPositive' | 'amountTooLarge' | 'amountNotHeld' | 'nothingToMove';

type AmountEntryResult =
  {isValid: true; draft: Draft} | {isValid: false; error: {code: AmountEntryErrorCode}};

function rejectEntry(code: AmountEntryErrorCode): AmountEntryResult {
  return {isValid: false, error: {code}};
}

/** What the paying container holds. Cash from outside can be any denomination that is not hidden. */
function listCandidates(draft: Draft, side: DraftSide, records: CountRecords): Candidate[] {
  const availableCounts = findAvailableCounts(draft, side, records);
  return records.denominations
    .filter(({id, hidden}) => (availableCounts ? id in availableCounts : !hidden))
    .map(({id, valueMinor}) => ({
      id,
      valueMinor,
      maxQuantity: Math.min(availableCounts?.[id] ?? MAX_QUANTITY, MAX_QUANTITY),
    }));
}

/** Replaces the change with what `quantities` pays above the fixed amount, if there is one. */
export function fillChange(draft: Draft, records: CountRecords): Draft {
  if (draft.fixedAmountMinor === null) {
    return draft;
  }
  const paidMinor = sumValueMinor(draft.quantities, records.denominations);
  const changeMinor = Math.max(paidMinor - draft.fixedAmountMinor, 0);
  const candidates = listCandidates(draft, 'returnedQuantities', records);
  return {...draft, returnedQuantities: suggestAtMost(changeMinor, candidates)};
}

/** Fixes the draft's amount, and suggests the cash and the change for it. */
export function applyFixedAmount(
  draft: Draft,
  amountMinor: number,
  records: CountRecords,
): AmountEntryResult {
  if (amountMinor === 0) {
    return rejectEntry('amountNotPositive');
  }
  const payingContainer = findPayingContainer(draft, 'quantities', records);
  if (payingContainer && amountMinor > getHeldTotalMinor(payingContainer, draft.currencyCode)) {
    return rejectEntry('amountNotHeld');
  }
  const suggestion = suggestAtLeast(amountMinor, listCandidates(draft, 'quantities', records));
  if (suggestion === null) {
    return rejectEntry('amountTooLarge');
  }
  const {quantities} = suggestion;
  const suggestedDraft = {...draft, quantities, fixedAmountMinor: amountMinor, isSuggested: true};
  return {isValid: true, draft: fillChange(suggestedDraft, records)};
}

/** Takes the largest values out of the container until `remainingMinor`, or a little more, is left. */
export function applyRemainingAmount(
  draft: Draft,
  remainingMinor: number,
  records: CountRecords,
): AmountEntryResult {
  const surplusMinor = getHeldTotalMinor(records.container, draft.currencyCode) - remainingMinor;
  if (surplusMinor < 0) {
    return rejectEntry('amountNotHeld');
  }
  const quantities = suggestAtMost(surplusMinor, listCandidates(draft, 'quantities', records));
  if (Object.keys(quantities).length === 0) {
    return rejectEntry('nothingToMove');
  }
  return {isValid: true, draft: {...clearFixedAmount(draft), quantities, returnedQuantities: {}}};
}

export function clearFixedAmount(draft: Draft): Draft {
  return {...draft, fixedAmountMinor: null, isSuggested: false};
}

/** Repeats an unedited suggestion for the current type, containers and holdings. */
export function refreshSuggestion(draft: Draft, records: CountRecords): Draft {
  if (!draft.isSuggested || draft.fixedAmountMinor === null) {
    return draft;
  }
  const result = applyFixedAmount(draft, draft.fixedAmountMinor, records);
  return result.isValid ? result.draft : draft;
}
