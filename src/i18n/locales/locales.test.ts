import {CURRENCY_CODES} from '@domain/money/currencyCatalog';

import {en} from './en';
import {es} from './es';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

it('has the same keys and placeholders in English and Spanish', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

it('names every currency of the catalog', () => {
  expect(Object.keys(en.currencies)).toEqual(CURRENCY_CODES);
});
