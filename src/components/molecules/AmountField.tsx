import {getNarrowSymbol} from '@domain/money/formatMoney';

import {AppText} from '../atoms/AppText';
import {TextField, type TextFieldProps} from './TextField';

const MAX_TEXT_LENGTH = 30;

/** Collects the text for `parseAmount`. */
export function AmountField({
  currencyCode,
  ...fieldProps
}: TextFieldProps & {currencyCode: string}) {
  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      prefix={<AppText color="textSecondary">{getNarrowSymbol(currencyCode)}</AppText>}
      {...fieldProps}
    />
  );
}
