import {getMissingCatalogDenominations} from '../ledger/denomination';
import {denominationSchema} from '../ledger/entitySchemas';
import {CURRENCY_CODES, getDefaultCurrencyCode} from './currencyCatalog';

const denominations = CURRENCY_CODES.flatMap(code => getMissingCatalogDenominations(code, []));

it('has 154 currencies', () => {
  expect(CURRENCY_CODES).toHaveLength(154);
});

it('has no value twice in a currency and kind', () => {
  expect(new Set(denominations.map(({id}) => id)).size).toBe(denominations.length);
});

it('has only values that a backup accepts', () => {
  expect(denominations.filter(value => !denominationSchema.safeParse(value).success)).toEqual([]);
});

it.each([
  [['XXX', 'EUR'], 'EUR'],
  [['XXX'], 'USD'],
])('defaults the device currencies %j to %s', (deviceCurrencyCodes, expected) => {
  expect(getDefaultCurrencyCode(deviceCurrencyCodes)).toBe(expected);
});
