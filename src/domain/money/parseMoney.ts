import {getCatalogCurrency} from './currencyCatalog';
import {formatNumber, getNarrowSymbol} from './formatMoney';

/** The limit of a currency's combined total. Sums below it stay safe integers. */
export const MAX_AMOUNT_MINOR = 10 ** 15;
export const MAX_AMOUNT_TEXT_LENGTH = 30;

type AmountErrorCode =
  'amountEmpty' | 'amountInvalid' | 'amountAmbiguous' | 'amountTooPrecise' | 'amountTooLarge';

type ParsedAmount =
  {isValid: true; amountMinor: number} | {isValid: false; error: {code: AmountErrorCode}};

// Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

function normalizeCharacter(character: string): string {
  if (character === '٫') {
    return '.';
  }
  if (character === '٬') {
    return ',';
  }
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts digits and Arabic separators to ASCII. */
export function normalizeDigits(text: string): string {
  return Array.from(text, normalizeCharacter).join('');
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return normalizeDigits(formatNumber(1.5, locale)).includes(',') ? ',' : '.';
}

/** Leaves a space, so that the digits on both sides of a symbol do not join into one number. */
function removeCurrency(text: string, currencyCode: string): string {
  return text
    .toUpperCase()
    .replace(currencyCode, ' ')
    .replace(getNarrowSymbol(currencyCode).toUpperCase(), ' ')
    .trim();
}

// Groups of three digits, or of two before the last group as in India, with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])(\d{2,3}\1)*\d{3}$/;
const THOUSANDS_OR_THREE_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Splits at the decimal separator. The locale's other separator also counts as one where it cannot
 * be grouping, because some keypads offer only a full stop.
 */
function splitNumber(text: string, decimalSeparator: string): {integer: string; fraction: string} {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isGroupedInteger = GROUPED_INTEGER.test(text) && !text.includes(decimalSeparator);
  if (separatorIndex === -1 || isGroupedInteger) {
    return {integer: text, fraction: ''};
  }
  return {integer: text.slice(0, separatorIndex), fraction: text.slice(separatorIndex + 1)};
}

function rejectAmount(code: AmountErrorCode): ParsedAmount {
  return {isValid: false, error: {code}};
}

/** Parses a typed, non-negative amount through its digits. It never rounds. */
export function parseAmount(input: string, currencyCode: string, locale: string): ParsedAmount {
  const text = removeCurrency(normalizeDigits(input), currencyCode);
  if (text === '') {
    return rejectAmount('amountEmpty');
  }

  const {integer, fraction} = splitNumber(text, getDecimalSeparator(locale));
  const separator = text.charAt(integer.length);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  const isSeparatorRepeated = separator !== '' && integer.includes(separator);
  if (!isIntegerValid || isSeparatorRepeated || !/^\d*$/.test(fraction) || !/\d/.test(text)) {
    return rejectAmount('amountInvalid');
  }

  const {minorUnit} = getCatalogCurrency(currencyCode);
  if (/[1-9]/.test(fraction.slice(minorUnit))) {
    return rejectAmount('amountTooPrecise');
  }
  // "1,000" of a three-decimal currency and "1.000" of any other have two plausible readings.
  const isReadAsDecimals = fraction !== '';
  if (THOUSANDS_OR_THREE_DECIMALS.test(text) && isReadAsDecimals !== (minorUnit === 3)) {
    return rejectAmount('amountAmbiguous');
  }

  const minorDigits = fraction.slice(0, minorUnit).padEnd(minorUnit, '0');
  const amountMinor = Number(integer.replace(/\D/g, '') + minorDigits);
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return rejectAmount('amountTooLarge');
  }
  return {isValid: true, amountMinor};
}

/** The text that `parseAmount` reads back as `amountMinor`, for prefilling a field. */
export function formatAmountInput(
  amountMinor: number,
  currencyCode: string,
  locale: string,
): string {
  const {minorUnit} = getCatalogCurrency(currencyCode);
  const digits = String(amountMinor).padStart(minorUnit + 1, '0');
  const integer = digits.slice(0, digits.length - minorUnit);
  const fraction = digits.slice(integer.length);
  return /[1-9]/.test(fraction) ? integer + getDecimalSeparator(locale) + fraction : integer;
}
