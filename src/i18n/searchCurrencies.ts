import type {TFunction} from 'i18next';

import {getNarrowSymbol} from '@domain/money/formatMoney';
import {normalizeSearchText} from '@domain/searchText';

import {getCurrencyName} from './getCurrencyName';

/** Compares normalized names, because `localeCompare` is a native call per pair on Hermes. */
export function sortCurrenciesByName(currencyCodes: string[], t: TFunction): string[] {
  return currencyCodes
    .map(code => ({code, name: normalizeSearchText(getCurrencyName(code, t))}))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map(({code}) => code);
}

/** Matches every word of the query. A currency whose code starts with the query comes first. */
export function searchCurrencies(currencyCodes: string[], query: string, t: TFunction): string[] {
  const searchText = normalizeSearchText(query);
  const matches = currencyCodes.filter(code => {
    const text = normalizeSearchText(
      `${code} ${getCurrencyName(code, t)} ${getNarrowSymbol(code)}`,
    );
    return searchText.split(' ').every(word => text.includes(word));
  });
  const codeMatches = matches.filter(code => code.toLowerCase().startsWith(searchText));
  return [...new Set([...codeMatches, ...matches])];
}
