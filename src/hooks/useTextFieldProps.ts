import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {translateError} from '@i18n/translateError';

/** Connects a `TextField` to a form field whose validation message is an error code. */
export function useTextFieldProps<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string>,
) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  return {
    ref: field.ref,
    value: String(field.value),
    errorMessage: fieldState.error && translateError({code: fieldState.error.message}, t),
    onBlur: field.onBlur,
    onChangeText: field.onChange,
  };
}
