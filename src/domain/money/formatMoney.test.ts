import {formatAmount, formatAmountParts, formatFaceValue} from './formatMoney';

describe('formatAmount', () => {
  it.each([
    [6100, 'USD', 'en-US', '$61.00'],
    [-1250, 'USD', 'en-US', '−$12.50'],
    [6100, 'CAD', 'en-US', 'CA$61.00'],
    [30005, 'JPY', 'en-US', '¥30,005'],
    [755, 'KWD', 'en-US', 'KWD\u00a00.755'],
    [250000, 'IQD', 'en-US', 'IQD\u00a0250'],
    [250500, 'IQD', 'en-US', 'IQD\u00a0250.500'],
    [125000000, 'INR', 'en-IN', '₹12,50,000.00'],
    [49999500000, 'VND', 'vi-VN', '49.999.500.000\u00a0₫'],
    [10 ** 15 - 1, 'USD', 'en-US', '$9,999,999,999,999.99'],
  ])('formats %d of %s in %s as %s', (amountMinor, currencyCode, locale, expected) => {
    expect(formatAmount(amountMinor, currencyCode, locale)).toBe(expected);
  });

  it.each([
    [100, '+$1.00'],
    [0, '$0.00'],
  ])('formats %d with hasPlusSign as %s', (amountMinor, expected) => {
    expect(formatAmount(amountMinor, 'USD', 'en-US', {hasPlusSign: true})).toBe(expected);
  });
});

describe('formatAmountParts without Intl formatToParts, as on iOS', () => {
  const {formatToParts} = Intl.NumberFormat.prototype;
  beforeAll(() => {
    delete Intl.NumberFormat.prototype.formatToParts;
  });
  afterAll(() => {
    Intl.NumberFormat.prototype.formatToParts = formatToParts;
  });

  it.each([
    [285030, 'USD', 'en-US', {prefix: '$2,850', fraction: '.30', suffix: ''}],
    [285030, 'EUR', 'de-DE', {prefix: '2.850', fraction: ',30', suffix: '\u00a0€'}],
    [30005, 'JPY', 'en-US', {prefix: '¥30,005', fraction: '', suffix: ''}],
    [1250, 'INR', 'mr-IN', {prefix: '₹१२', fraction: '.५०', suffix: ''}],
  ])('splits %d of %s in %s', (amountMinor, currencyCode, locale, expected) => {
    expect(formatAmountParts(amountMinor, currencyCode, locale)).toEqual(expected);
  });
});

describe('formatFaceValue', () => {
  it.each([
    [2000, 'USD', 'en-US', '$20'],
    [25, 'USD', 'en-US', '25¢'],
    [2000, 'CAD', 'en-US', '$20'],
    [250, 'EUR', 'de-DE', '2,50\u00a0€'],
    [10000, 'SEK', 'en-US', 'kr\u00a0100'],
    [250, 'KWD', 'en-US', '0.250'],
    [250000, 'IQD', 'en-US', '250'],
  ])('formats %d of %s in %s as %s', (valueMinor, currencyCode, locale, expected) => {
    expect(formatFaceValue(valueMinor, currencyCode, locale)).toBe(expected);
  });
});
