import narrowSymbolsJson from '@assets/catalog/narrowSymbols.json';

import {getCatalogCurrency, getMinorUnitsPerMajor, hasFractionalCash} from './currencyCatalog';

const MINUS_SIGN = '−';
const NARROW_SYMBOLS: Record<string, string> = narrowSymbolsJson;
const MINOR_UNIT_SYMBOLS: Record<string, string> = {
  AUD: 'c',
  CAD: '¢',
  EUR: 'c',
  GBP: 'p',
  MXN: '¢',
  NZD: 'c',
  SGD: '¢',
  USD: '¢',
  ZAR: 'c',
};

// Constructing an Intl.NumberFormat creates a native formatter on Hermes.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  locale: string,
  options: Intl.NumberFormatOptions = {},
): string {
  const cacheKey = JSON.stringify([locale, options]);
  let numberFormat = numberFormatCache.get(cacheKey);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat(locale, options);
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat.format(value);
}

export interface AmountFormatOptions {
  hasPlusSign?: boolean;
  /** Formats a whole amount without a fraction, such as $1,500. */
  isCompact?: boolean;
}

function getFractionDigitCount(amountMinor: number, currencyCode: string, isCompact = false) {
  const hasFraction = amountMinor % getMinorUnitsPerMajor(currencyCode) !== 0;
  const isFractionShown = hasFraction || (!isCompact && hasFractionalCash(currencyCode));
  return isFractionShown ? getCatalogCurrency(currencyCode).minorUnit : 0;
}

function formatAbsoluteAmount(
  amountMinor: number,
  currencyCode: string,
  locale: string,
  options: {currencyDisplay: 'symbol' | 'code'; isCompact?: boolean},
): string {
  const fractionDigitCount = getFractionDigitCount(amountMinor, currencyCode, options.isCompact);
  return formatNumber(Math.abs(amountMinor) / getMinorUnitsPerMajor(currencyCode), locale, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: options.currencyDisplay,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

// Hermes ignores the signDisplay option on iOS.
function getSign(amountMinor: number, hasPlusSign = false): string {
  if (amountMinor < 0) {
    return MINUS_SIGN;
  }
  return hasPlusSign && amountMinor > 0 ? '+' : '';
}

export function formatAmount(
  amountMinor: number,
  currencyCode: string,
  locale: string,
  {hasPlusSign, isCompact}: AmountFormatOptions = {},
): string {
  return (
    getSign(amountMinor, hasPlusSign) +
    formatAbsoluteAmount(amountMinor, currencyCode, locale, {currencyDisplay: 'symbol', isCompact})
  );
}

interface AmountParts {
  prefix: string;
  /** The decimal separator and the digits after it. Empty when the amount shows no fraction. */
  fraction: string;
  suffix: string;
}

const LAST_DIGIT_GROUP = /^(.*\p{Nd})(\P{Nd}\p{Nd}+)(\P{Nd}*)$/u;

/** Splits the formatted amount around its fraction. Hermes has no formatToParts on iOS. */
export function formatAmountParts(
  amountMinor: number,
  currencyCode: string,
  locale: string,
  options: AmountFormatOptions = {},
): AmountParts {
  const text = formatAmount(amountMinor, currencyCode, locale, options);
  if (getFractionDigitCount(amountMinor, currencyCode, options.isCompact) === 0) {
    return {prefix: text, fraction: '', suffix: ''};
  }
  const [, prefix = text, fraction = '', suffix = ''] = LAST_DIGIT_GROUP.exec(text) ?? [];
  return {prefix, fraction, suffix};
}

/** The short text of a face value, such as $20 or 25¢. It does not identify the currency. */
export function formatFaceValue(valueMinor: number, currencyCode: string, locale: string): string {
  const minorUnitSymbol = MINOR_UNIT_SYMBOLS[currencyCode];
  if (minorUnitSymbol !== undefined && valueMinor < getMinorUnitsPerMajor(currencyCode)) {
    return formatNumber(valueMinor, locale) + minorUnitSymbol;
  }

  // Hermes ignores currencyDisplay 'narrowSymbol', so the symbol replaces the currency code.
  const text = formatAbsoluteAmount(valueMinor, currencyCode, locale, {
    currencyDisplay: 'code',
    isCompact: true,
  });
  const symbol = NARROW_SYMBOLS[currencyCode] ?? '';
  const isAlphabeticSymbol = /\p{L}$/u.test(symbol);
  const codePattern = new RegExp(isAlphabeticSymbol ? currencyCode : `${currencyCode}\\s?`);
  return text.replace(codePattern, () => symbol).trim();
}

export function getNarrowSymbol(currencyCode: string): string {
  return NARROW_SYMBOLS[currencyCode] ?? currencyCode;
}
