import type {TFunction} from 'i18next';

import type {CountRecords} from '@domain/count/countRecords';
import type {CellState} from '@domain/count/grid';
import {getRecountOutcome, type Transaction} from '@domain/ledger/transaction';
import type {Formatter} from '@i18n/FormatterContext';

export interface TextContext {
  records: CountRecords;
  t: TFunction;
  formatter: Formatter;
}

export interface CellStatus {
  text: string;
  tone: 'textSecondary' | 'positive' | 'negative';
}

const RECOUNT_TONES = {matches: 'textSecondary', over: 'positive', short: 'negative'} as const;

/** Null where the cell shows its subtotal instead. */
export function getCellStatus(
  {quantity, isEdited, availableCount, recordedCount}: CellState,
  {t, formatter: {formatCount, areAmountsHidden}}: Omit<TextContext, 'records'>,
): CellStatus | null {
  if (availableCount !== null) {
    const values = {quantity: formatCount(availableCount)};
    return quantity > availableCount
      ? {text: t('count.cell.onlyAvailable', values), tone: 'negative'}
      : {text: t('count.cell.available', values), tone: 'textSecondary'};
  }
  if (recordedCount === null || (recordedCount === 0 && quantity === 0)) {
    return null;
  }
  // The difference from a visible quantity would reveal a masked count.
  if (!isEdited || areAmountsHidden) {
    return {
      text: t('count.cell.recorded', {quantity: formatCount(recordedCount)}),
      tone: 'textSecondary',
    };
  }
  const outcome = getRecountOutcome(quantity - recordedCount);
  return {
    text: t(`count.cell.${outcome}`, {quantity: formatCount(Math.abs(quantity - recordedCount))}),
    tone: RECOUNT_TONES[outcome],
  };
}

export function getSavedMessage(
  {type, totalMinor, currencyCode}: Transaction,
  {records, t, formatter}: TextContext,
): string {
  const amount = formatter.formatAmount(Math.abs(totalMinor), currencyCode);
  if (type === 'recount') {
    const outcome = formatter.areAmountsHidden ? 'hidden' : getRecountOutcome(totalMinor);
    return t(`count.saved.recount.${outcome}`, {amount});
  }
  const container = type === 'transfer' ? records.targetContainer : records.container;
  return t(`count.saved.${type}`, {amount, name: container?.name});
}
