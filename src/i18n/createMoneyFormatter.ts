import type {TFunction} from 'i18next';

import type {CurrencyTotal} from '@domain/ledger/container';
import type {FaceValue} from '@domain/ledger/denomination';
import {
  type AmountFormatOptions,
  formatAmount,
  formatFaceValue,
  formatNumber,
} from '@domain/money/formatMoney';

export const AMOUNT_MASK = '••••';
const COUNT_MASK = '••';

export interface MaskOptions {
  /** For a value that the user is entering, which "Hide amounts" does not mask. */
  isAlwaysVisible?: boolean;
}

export function createMoneyFormatter(t: TFunction, locale: string, areAmountsHidden: boolean) {
  function isMasked(options: MaskOptions = {}): boolean {
    return areAmountsHidden && options.isAlwaysVisible !== true;
  }

  function formatMaskableAmount(
    amountMinor: number,
    currencyCode: string,
    options?: AmountFormatOptions & MaskOptions,
  ): string {
    return isMasked(options)
      ? AMOUNT_MASK
      : formatAmount(amountMinor, currencyCode, locale, options);
  }

  return {
    locale,
    areAmountsHidden,

    formatAmount: formatMaskableAmount,

    /** For example "$20.00 + €50.00". */
    formatTotals: (totals: CurrencyTotal[]) =>
      totals.map(total => formatMaskableAmount(total.totalMinor, total.currencyCode)).join(' + '),

    /** Like `formatAmount`, for accessibility labels: a masked amount becomes words. */
    describeAmount: (amountMinor: number, currencyCode: string, options?: AmountFormatOptions) =>
      isMasked()
        ? t('common.amountHidden')
        : formatAmount(amountMinor, currencyCode, locale, options),

    /** A number of bills or coins. */
    formatCount: (count: number, options?: MaskOptions) =>
      isMasked(options) ? COUNT_MASK : formatNumber(count, locale),

    /** Like `formatCount`, for accessibility labels. */
    describeCount: (count: number) =>
      isMasked() ? t('common.countHidden') : formatNumber(count, locale),

    /** A number of records, which "Hide amounts" does not mask. */
    formatNumber: (value: number) => formatNumber(value, locale),

    /** For example "1,200 entries". */
    formatRecordCount: (recordType: 'container' | 'entry', count: number) =>
      t(`common.${recordType}Count`, {count, formattedCount: formatNumber(count, locale)}),

    formatPercent: (fraction: number) =>
      isMasked() ? COUNT_MASK : formatNumber(fraction, locale, {style: 'percent'}),

    formatFaceValue: ({valueMinor, currencyCode}: FaceValue) =>
      formatFaceValue(valueMinor, currencyCode, locale),

    /** For example "$20 bills". */
    describeDenomination: ({kind, valueMinor, currencyCode}: FaceValue) =>
      t(`common.denomination.${kind}`, {value: formatFaceValue(valueMinor, currencyCode, locale)}),
  };
}
