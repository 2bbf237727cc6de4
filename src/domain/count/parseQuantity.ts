import {normalizeDigits} from '../money/parseMoney';

export type QuantityErrorCode = 'quantityNotWhole' | 'quantityTooLarge';

type ParsedQuantity =
  {isValid: true; quantity: number} | {isValid: false; error: {code: QuantityErrorCode}};

// Plain digits, or digits in groups of three.
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}([.,\s'’]\d{3})+)$/;

/** Blank text is 0. */
export function parseQuantity(input: string, maxQuantity: number): ParsedQuantity {
  const text = normalizeDigits(input).trim();
  if (!WHOLE_NUMBER.test(text)) {
    return {isValid: false, error: {code: 'quantityNotWhole'}};
  }
  const quantity = Number(text.replace(/\D/g, ''));
  return quantity > maxQuantity
    ? {isValid: false, error: {code: 'quantityTooLarge'}}
    : {isValid: true, quantity};
}
