import {getMinorUnitsPerMajor} from '../money/currencyCatalog';
import {getDecimalSeparator, normalizeDigits, parseAmount} from '../money/parseMoney';
import {normalizeSearchText} from '../searchText';

export const MAX_SEARCH_LENGTH = 100;

const LEADING_SIGN = /^[+\-−]/;

interface AmountRange {
  currencyCode: string;
  minMinor: number;
  maxMinor: number;
}

/** Matches a note that contains `text`, or an unsigned total within one of `amountRanges`. */
export interface SearchTerm {
  text: string;
  amountRanges: AmountRange[];
}

/** "12.50" and "12.00" are exact amounts, while "12" covers 12.00 to 12.99. */
function parseAmountRanges(text: string, currencyCodes: string[], locale: string): AmountRange[] {
  const [, fractionText = ''] = normalizeDigits(text).split(getDecimalSeparator(locale));
  return currencyCodes.flatMap(currencyCode => {
    const amount = parseAmount(text.replace(LEADING_SIGN, ''), currencyCode, locale);
    if (!amount.isValid) {
      return [];
    }
    const minMinor = amount.amountMinor;
    const minorUnitsPerMajor = getMinorUnitsPerMajor(currencyCode);
    const isExact = /\d/.test(fractionText) || minMinor % minorUnitsPerMajor !== 0;
    return {currencyCode, minMinor, maxMinor: minMinor + (isExact ? 0 : minorUnitsPerMajor - 1)};
  });
}

/** One term per word, unless the whole text is an amount with spaces, such as "1 200,50 €". */
export function parseSearchTerms(
  searchText: string,
  currencyCodes: string[],
  locale: string,
): SearchTerm[] {
  function createTerm(text: string): SearchTerm {
    return {text, amountRanges: parseAmountRanges(text, currencyCodes, locale)};
  }

  const wholeTerm = createTerm(normalizeSearchText(searchText));
  if (wholeTerm.amountRanges.length > 0) {
    return [wholeTerm];
  }
  return wholeTerm.text.split(' ').filter(Boolean).map(createTerm);
}
