import {getNarrowSymbol} from '@domain/money/formatMoney';
import {MAX_AMOUNT_TEXT_LENGTH} from '@domain/money/parseMoney';

import {AppText} from '../atoms/AppText';
import {TextField, type TextFieldProps} from './TextField';

/** Collects the text for `parseAmount`. */
export function AmountField({
  currencyCode,
  ...fieldProps
}: TextFieldProps & {currencyCode: string}) {
  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      prefix={<AppText color="textSecondary">{getNarrowSymbol(currencyCode)}</AppText>}
      {...fieldProps}
    />
  );
}
