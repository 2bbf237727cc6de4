import {isSameDay} from 'date-fns/isSameDay';
import type {TFunction} from 'i18next';

import type {HistoryEntry, HistoryPage} from '@domain/history/history';
import type {Period} from '@domain/history/period';
import type {ContainerSummary} from '@domain/ledger/container';
import type {Transaction} from '@domain/ledger/transaction';
import type {Formatter} from '@i18n/FormatterContext';
import {getEndpointNames} from '@i18n/transactionText';

export interface HistoryListItem {
  entry: HistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function isOnSameDay(entry: HistoryEntry, otherEntry: HistoryEntry | undefined): boolean {
  return otherEntry !== undefined && isSameDay(entry.occurredAt, otherEntry.occurredAt);
}

export function toListItems(pages: HistoryPage[]): HistoryListItem[] {
  const entries = pages.flatMap(page => page.entries);
  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: !isOnSameDay(entry, entries[index - 1]),
    isLastOfDay: !isOnSameDay(entry, entries[index + 1]),
  }));
}

/** Names the transaction's containers other than the viewed one. Null when there is none. */
export function describeContainers(
  transaction: Transaction,
  containers: ContainerSummary[],
  viewedContainerId: string | null,
  t: TFunction,
): string | null {
  const names = getEndpointNames(transaction, containers, t);
  if (transaction.type !== 'transfer') {
    return viewedContainerId === null ? names.sourceName || names.targetName : null;
  }
  if (viewedContainerId === null) {
    return t('history.route.between', names);
  }
  const isOutgoing = viewedContainerId === transaction.sourceContainerId;
  return t(isOutgoing ? 'history.route.to' : 'history.route.from', names);
}

export function describePeriod(period: Period, {formatShortDate}: Formatter, t: TFunction): string {
  if (typeof period === 'string') {
    return t(`history.periods.${period}`);
  }
  const {firstDay, lastDay} = period;
  return isSameDay(firstDay, lastDay)
    ? formatShortDate(firstDay)
    : `${formatShortDate(firstDay)} – ${formatShortDate(lastDay)}`;
}
