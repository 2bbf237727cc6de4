import {v5 as generateUuidV5} from 'uuid';

import {getCatalogCurrency} from '../money/currencyCatalog';
import {formatFaceValue} from '../money/formatMoney';
import {EPOCH_TIMESTAMP, type Timestamp} from '../timestamps';

export const MAX_CUSTOM_VALUE_MINOR = 10 ** 10;

const ID_NAMESPACE = '6f1c1f0e-8a53-4b7c-9d27-3c5a1e0b7d42';
const LABEL_LOCALE = 'en-US';

export const DENOMINATION_KINDS = ['bill', 'coin'] as const;

export type DenominationKind = (typeof DENOMINATION_KINDS)[number];

/** The fields that identify a denomination. */
export interface FaceValue {
  currencyCode: string;
  kind: DenominationKind;
  valueMinor: number;
}

export interface Denomination extends FaceValue {
  id: string;
  /** For readers of a backup. Screens format `valueMinor` for the user's locale instead. */
  label: string;
  isCustom: boolean;
  hidden: boolean;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface DenominationListItem extends Denomination {
  /** True for a custom value that no line uses. */
  isRemovable: boolean;
}

/** The id is derived from the face value, so that every device agrees on it. */
export function getDenominationId({currencyCode, kind, valueMinor}: FaceValue): string {
  return generateUuidV5(`${currencyCode}:${kind}:${valueMinor}`, ID_NAMESPACE);
}

/** `updatedAt` starts at the epoch, so that any edit by the user wins a sync merge. */
export function createDenomination(
  {currencyCode, kind, valueMinor}: FaceValue,
  flags: Pick<Denomination, 'isCustom' | 'hidden'>,
): Denomination {
  return {
    id: getDenominationId({currencyCode, kind, valueMinor}),
    currencyCode,
    valueMinor,
    kind,
    label: formatFaceValue(valueMinor, currencyCode, LABEL_LOCALE),
    ...flags,
    updatedAt: EPOCH_TIMESTAMP,
    deletedAt: null,
  };
}

/** The catalog's denominations of `currencyCode` that `storedDenominations` lacks. */
export function getMissingCatalogDenominations(
  currencyCode: string,
  storedDenominations: FaceValue[],
): Denomination[] {
  const {bills, coins, uncommonBills, uncommonCoins} = getCatalogCurrency(currencyCode);

  function createMissing(kind: DenominationKind, values: number[], hidden: boolean) {
    const storedValues = storedDenominations
      .filter(stored => stored.kind === kind)
      .map(stored => stored.valueMinor);
    return values
      .filter(valueMinor => !storedValues.includes(valueMinor))
      .map(valueMinor =>
        createDenomination({currencyCode, kind, valueMinor}, {isCustom: false, hidden}),
      );
  }

  return [
    ...createMissing('bill', bills, false),
    ...createMissing('bill', uncommonBills, true),
    ...createMissing('coin', coins, false),
    ...createMissing('coin', uncommonCoins, true),
  ];
}

/** Bills before coins, by descending value. */
export function compareDenominations(first: FaceValue, second: FaceValue): number {
  if (first.kind !== second.kind) {
    return first.kind === 'bill' ? -1 : 1;
  }
  return second.valueMinor - first.valueMinor;
}
