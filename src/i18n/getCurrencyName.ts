import type {TFunction} from 'i18next';

export function getCurrencyName(currencyCode: string, t: TFunction): string {
  return t(`currencies.${currencyCode}`, {defaultValue: currencyCode});
}
