import {useTranslation} from 'react-i18next';

import {getSignedAmount} from '@domain/history/signedAmount';
import type {ContainerSummary} from '@domain/ledger/container';
import type {Transaction} from '@domain/ledger/transaction';
import {useFormatter} from '@i18n/FormatterContext';
import {getTransactionTitle} from '@i18n/transactionText';

import {describeContainers} from './mappers';

/** What a History row shows, and what a screen reader says for it. */
export function useEntryText(
  entry: Transaction,
  containers: ContainerSummary[],
  viewedContainerId: string | null,
) {
  const {t} = useTranslation();
  const {describeAmount, formatRelativeDay, formatTime} = useFormatter();

  const viewedContainers = viewedContainerId === null ? containers : [{id: viewedContainerId}];
  const signedAmount = getSignedAmount(entry, viewedContainers);
  const {amountMinor, currencyCode, hasPlusSign} = signedAmount;
  // An exchange's amount is always zero.
  const hasAmount = entry.type !== 'exchange';
  const title = getTransactionTitle(entry, t);
  const status = entry.undone && t('history.undone');
  const containerText = describeContainers(entry, containers, viewedContainerId, t);
  const time = formatTime(entry.occurredAt);
  const isTimeShown = viewedContainerId !== null || (entry.type !== 'transfer' && !entry.undone);

  const subtitleParts = [status, containerText, isTimeShown && time];
  const labelParts = [
    title,
    hasAmount && describeAmount(amountMinor, currencyCode, {hasPlusSign}),
    status,
    entry.note !== null && t(`history.types.${entry.type}`),
    containerText,
    formatRelativeDay(entry.occurredAt),
    time,
  ];
  return {
    title,
    hasAmount,
    signedAmount,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
