import fc from 'fast-check';

import {formatAmountInput, MAX_AMOUNT_MINOR, parseAmount} from './parseMoney';

it.each([
  ['12.50', 'USD', 'en-US', 1250],
  ['12.5', 'USD', 'en-US', 1250],
  ['.5', 'USD', 'en-US', 50],
  ['12.', 'USD', 'en-US', 1200],
  [' $1,500 ', 'USD', 'en-US', 150000],
  ['1,234,567.89 usd', 'USD', 'en-US', 123456789],
  ['12,50', 'USD', 'en-US', 1250],
  ['1.005', 'KWD', 'en-US', 1005],
  ['0.250', 'KWD', 'de-DE', 250],
  ['2,50', 'EUR', 'de-DE', 250],
  ['2.50', 'EUR', 'de-DE', 250],
  ['1.500', 'EUR', 'de-DE', 150000],
  ['1.500,25 €', 'EUR', 'de-DE', 150025],
  ['1\u202f500,25', 'EUR', 'fr-FR', 150025],
  ['1’500.25', 'CHF', 'de-CH', 150025],
  ['12,50,000', 'INR', 'en-IN', 125000000],
  ['100.00', 'JPY', 'en-US', 100],
  ['١٢٫٥٠', 'USD', 'ar-EG', 1250],
  ['۱۲', 'USD', 'fa-IR', 1200],
  ['१२', 'INR', 'hi-IN', 1200],
])('reads "%s" of %s in %s as %d', (text, currencyCode, locale, amountMinor) => {
  expect(parseAmount(text, currencyCode, locale)).toEqual({isValid: true, amountMinor});
});

it.each([
  [' ', 'USD', 'en-US', 'amountEmpty'],
  ['.', 'USD', 'en-US', 'amountInvalid'],
  ['-5', 'USD', 'en-US', 'amountInvalid'],
  ['1e3', 'USD', 'en-US', 'amountInvalid'],
  ['1.2.3', 'USD', 'en-US', 'amountInvalid'],
  ['1,234,56', 'USD', 'en-US', 'amountInvalid'],
  ['12 50', 'USD', 'en-US', 'amountInvalid'],
  ['12€50', 'EUR', 'fr-FR', 'amountInvalid'],
  ['€5', 'USD', 'en-US', 'amountInvalid'],
  ['2,505', 'EUR', 'de-DE', 'amountTooPrecise'],
  ['1.5', 'JPY', 'en-US', 'amountTooPrecise'],
  ['1.500', 'USD', 'en-US', 'amountAmbiguous'],
  ['1,005', 'KWD', 'en-US', 'amountAmbiguous'],
  ['10000000000000.01', 'USD', 'en-US', 'amountTooLarge'],
])('rejects "%s" of %s in %s with %s', (text, currencyCode, locale, code) => {
  expect(parseAmount(text, currencyCode, locale)).toEqual({isValid: false, error: {code}});
});

it('reads back every prefilled amount', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: MAX_AMOUNT_MINOR}),
      fc.constantFrom('USD', 'JPY', 'KWD', 'IQD'),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      (amountMinor, currencyCode, locale) => {
        const text = formatAmountInput(amountMinor, currencyCode, locale);

        expect(parseAmount(text, currencyCode, locale)).toEqual({isValid: true, amountMinor});
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
