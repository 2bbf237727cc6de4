import type {TFunction} from 'i18next';

import {filterLines, getBreakdownSections, sumSubtotals} from '@domain/history/breakdown';
import type {TransactionDetail} from '@domain/history/history';
import {getSignedAmount, type SignedAmount} from '@domain/history/signedAmount';
import type {ContainerSummary} from '@domain/ledger/container';
import {getRecountOutcome} from '@domain/ledger/transaction';
import type {CountSheet} from '@i18n/formatCountSheet';
import type {Formatter} from '@i18n/FormatterContext';
import {getEndpointNames} from '@i18n/transactionText';

export function getHeadline({type, totalMinor}: TransactionDetail, t: TFunction): string {
  return t(`history.detail.headline.${type === 'recount' ? getRecountOutcome(totalMinor) : type}`);
}

/** An exchange shows the value that was exchanged, because its total is always 0. */
export function getHeadlineAmount(
  transaction: TransactionDetail,
  containers: ContainerSummary[],
): SignedAmount {
  const signedAmount = getSignedAmount(transaction, containers);
  return transaction.type === 'exchange'
    ? {...signedAmount, amountMinor: sumSubtotals(filterLines(transaction.lines, 'sourceToTarget'))}
    : signedAmount;
}

export function getContainerFields(
  transaction: TransactionDetail,
  containers: ContainerSummary[],
  t: TFunction,
): {label: string; name: string}[] {
  const {sourceName, targetName} = getEndpointNames(transaction, containers, t);
  if (transaction.type === 'exchange' || transaction.type === 'recount') {
    return [{label: t('history.detail.container'), name: sourceName || targetName}];
  }
  return [
    {label: t('history.detail.source'), name: sourceName},
    {label: t('history.detail.target'), name: targetName},
  ].filter(({name}) => name !== '');
}

export function toCountSheet(
  transaction: TransactionDetail,
  containers: ContainerSummary[],
  {formatFullDateTime}: Formatter,
  t: TFunction,
): CountSheet {
  const {type, currencyCode, lines, note, undoneAt} = transaction;
  const isDifference = type === 'recount' || type === 'exchange';
  return {
    headerLines: [
      t(`history.types.${type}`),
      formatFullDateTime(transaction.occurredAt),
      undoneAt && `${t('history.undone')}: ${formatFullDateTime(undoneAt)}`,
      ...getContainerFields(transaction, containers, t).map(({label, name}) => `${label}: ${name}`),
      note && `${t('common.note.label')}: ${note}`,
    ].filter(line => line !== null),
    sections: getBreakdownSections(type, lines).map(section => ({
      title: t(`history.breakdown.${section.name}`),
      currencyCode,
      lines: section.lines,
    })),
    totals: [
      {
        label: t(`history.countSheet.${isDifference ? 'difference' : 'total'}`, {currencyCode}),
        amountMinor: transaction.totalMinor,
        currencyCode,
        hasPlusSign: isDifference,
      },
    ],
  };
}
