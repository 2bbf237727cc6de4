import catalogJson from '@assets/catalog/denominations.json';

/** Face values are in minor units, descending. */
interface CatalogCurrency {
  /** The ISO 4217 number of fraction digits. `Intl` disagrees with it for some currencies. */
  minorUnit: number;
  bills: number[];
  coins: number[];
  uncommonBills: number[];
  uncommonCoins: number[];
}

const CATALOG = new Map<string, CatalogCurrency>(Object.entries(catalogJson));

export const CURRENCY_CODES = [...CATALOG.keys()];

export function isCatalogCurrency(currencyCode: string): boolean {
  return CATALOG.has(currencyCode);
}

export function getCatalogCurrency(currencyCode: string): CatalogCurrency {
  const currency = CATALOG.get(currencyCode);
  if (currency === undefined) {
    throw new RangeError(`currencyCode ${currencyCode} is not in the catalog`);
  }
  return currency;
}

export function getMinorUnitsPerMajor(currencyCode: string): number {
  return 10 ** getCatalogCurrency(currencyCode).minorUnit;
}

/** Whether any bill or coin of the currency is worth a fraction of its major unit. */
export function hasFractionalCash(currencyCode: string): boolean {
  const {bills, coins, uncommonBills, uncommonCoins} = getCatalogCurrency(currencyCode);
  const minorUnitsPerMajor = getMinorUnitsPerMajor(currencyCode);
  return [...coins, ...uncommonCoins, ...bills, ...uncommonBills].some(
    valueMinor => valueMinor % minorUnitsPerMajor !== 0,
  );
}

export function getDefaultCurrencyCode(deviceCurrencyCodes: string[]): string {
  return deviceCurrencyCodes.find(isCatalogCurrency) ?? 'USD';
}
