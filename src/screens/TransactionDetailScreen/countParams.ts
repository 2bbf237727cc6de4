import type {TFunction} from 'i18next';

import {filterLines, toQuantities} from '@domain/history/breakdown';
import type {TransactionDetail} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {getContainerIds, MAX_NOTE_LENGTH} from '@domain/ledger/transaction';
import {getTransactionTitle} from '@i18n/transactionText';
import type {CountParams} from '@navigation/routes/countRoutes';

type Prefill = NonNullable<CountParams['prefill']>;

function findLiveId(containerId: string | null, containers: ContainerSummary[]) {
  return containers.find(({id}) => id === containerId)?.id;
}

function createPrefill({lines}: TransactionDetail, note: string): Prefill {
  return {
    quantities: toQuantities(filterLines(lines, 'sourceToTarget')),
    returnedQuantities: toQuantities(filterLines(lines, 'targetToSource')),
    note,
  };
}

function createReversalNote(transaction: TransactionDetail, t: TFunction): string {
  const note = t('history.detail.reversalNote', {title: getTransactionTitle(transaction, t)});
  return note.length <= MAX_NOTE_LENGTH
    ? note
    : t('history.detail.reversalNote', {title: t(`history.types.${transaction.type}`)});
}

/** Null for a recount, and for a transfer with a deleted container. */
export function getRepeatParams(
  transaction: TransactionDetail,
  containers: ContainerSummary[],
): CountParams | null {
  const {type, currencyCode, note} = transaction;
  const liveIds = getContainerIds(transaction).map(id => findLiveId(id, containers));
  const [containerId, targetContainerId] = liveIds;
  if (type === 'recount' || containerId === undefined || liveIds.includes(undefined)) {
    return null;
  }
  const prefill = {...createPrefill(transaction, note ?? ''), targetContainerId};
  return {containerId, type, currencyCode, prefill};
}

/**
 * Moves the same bills and coins the other way. A deleted container counts as outside, so such a
 * transfer reverses as an addition or a removal. Null for a recount and an undone transaction.
 */
export function getReverseParams(
  transaction: TransactionDetail,
  containers: ContainerSummary[],
  t: TFunction,
): CountParams | null {
  const {type, currencyCode, undone} = transaction;
  const sourceId = findLiveId(transaction.targetContainerId, containers);
  const targetId = findLiveId(transaction.sourceContainerId, containers);
  const containerId = sourceId ?? targetId;
  if (type === 'recount' || undone || containerId === undefined) {
    return null;
  }

  const prefill = createPrefill(transaction, createReversalNote(transaction, t));
  const params = {containerId, currencyCode};
  if (type === 'exchange') {
    const swappedSides = {
      quantities: prefill.returnedQuantities,
      returnedQuantities: prefill.quantities,
    };
    return {...params, type, prefill: {...prefill, ...swappedSides}};
  }
  if (sourceId !== undefined && targetId !== undefined) {
    return {...params, type: 'transfer', prefill: {...prefill, targetContainerId: targetId}};
  }
  return {...params, type: sourceId === undefined ? 'add' : 'remove', prefill};
}
