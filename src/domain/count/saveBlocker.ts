import {type ContainerDetail, listCurrencyTotals} from '../ledger/container';
import type {Denomination} from '../ledger/denomination';
import {isValidTotal} from '../ledger/transaction';
import {
  type CountRecords,
  findAvailableCounts,
  findPayingContainer,
  listInvolvedContainers,
} from './countRecords';
import type {Draft, DraftSide} from './draft';
import {type DraftTotals, getDraftTotals} from './draftTotals';

export type SaveBlocker =
  | {reason: 'empty' | 'targetMissing' | 'changeTooLarge'}
  | {reason: 'containerLoading' | 'containerDeleted' | 'currencyMismatch'}
  | {reason: 'shortfall'; container: ContainerDetail}
  | {
      reason: 'insufficientHolding';
      container: ContainerDetail;
      denomination: Denomination;
      side: DraftSide;
    }
  | {reason: 'underpaid' | 'returnedTooLittle' | 'returnedTooMuch'; differenceMinor: number};

/** A container that takes no transaction but a recount until its shortfall is resolved. */
export function findShortfallContainer(
  draft: Draft,
  records: CountRecords,
): ContainerDetail | null {
  if (draft.type === 'recount') {
    return null;
  }
  return listInvolvedContainers(draft, records).find(({hasShortfall}) => hasShortfall) ?? null;
}

function findContainerBlocker(
  draft: Draft,
  {container, isContainerDeleted}: CountRecords,
): SaveBlocker | null {
  if (isContainerDeleted) {
    return {reason: 'containerDeleted'};
  }
  // The records hold the previous container until the chosen one is read.
  if (container.id !== draft.containerId) {
    return {reason: 'containerLoading'};
  }
  const currencyCodes = listCurrencyTotals(container).map(total => total.currencyCode);
  return currencyCodes.includes(draft.currencyCode) ? null : {reason: 'currencyMismatch'};
}

function findLimitBlocker(
  draft: Draft,
  side: DraftSide,
  records: CountRecords,
): SaveBlocker | null {
  const container = findPayingContainer(draft, side, records);
  const availableCounts = findAvailableCounts(draft, side, records);
  const denomination = records.denominations.find(
    ({id}) => (draft[side][id] ?? 0) > (availableCounts?.[id] ?? 0),
  );
  return container && denomination
    ? {reason: 'insufficientHolding', container, denomination, side}
    : null;
}

function findTotalBlocker(draft: Draft, {countedMinor, netMinor}: DraftTotals): SaveBlocker | null {
  const expectedMinor = draft.type === 'exchange' ? 0 : draft.fixedAmountMinor;
  if (expectedMinor !== null && countedMinor < expectedMinor) {
    return {reason: 'underpaid', differenceMinor: expectedMinor - countedMinor};
  }
  if (countedMinor === 0 && netMinor === 0 && draft.type !== 'recount') {
    return {reason: 'empty'};
  }
  if (expectedMinor !== null && netMinor !== expectedMinor) {
    const reason = netMinor > expectedMinor ? 'returnedTooLittle' : 'returnedTooMuch';
    return {reason, differenceMinor: Math.abs(netMinor - expectedMinor)};
  }
  return isValidTotal(draft.type, netMinor) ? null : {reason: 'changeTooLarge'};
}

/** Returns why the draft cannot be saved yet, or null when it can. */
export function findSaveBlocker(draft: Draft, records: CountRecords): SaveBlocker | null {
  const containerBlocker = findContainerBlocker(draft, records);
  if (containerBlocker) {
    return containerBlocker;
  }
  const shortfallContainer = findShortfallContainer(draft, records);
  if (shortfallContainer) {
    return {reason: 'shortfall', container: shortfallContainer};
  }
  if (draft.type === 'transfer' && records.targetContainer === null) {
    return {reason: 'targetMissing'};
  }
  return (
    findLimitBlocker(draft, 'quantities', records) ??
    findLimitBlocker(draft, 'returnedQuantities', records) ??
    findTotalBlocker(draft, getDraftTotals(draft, records))
  );
}
