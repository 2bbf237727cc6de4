import {AppTextInput, type AppTextInputProps} from '@components/atoms/AppTextInput';
import {createStylesHook, FONTS} from '@theme';

import {STEPPER_HEIGHT} from './StepperButton';

const MAX_TEXT_LENGTH = 12;
// More digits than this fit between the steppers of a 320-point screen only in a smaller font.
const MAX_FULL_SIZE_LENGTH = 3;

interface QuantityFieldProps extends AppTextInputProps {
  value: string;
  placeholder: string;
  isInvalid: boolean;
}

export function QuantityField({value, placeholder, isInvalid, ...inputProps}: QuantityFieldProps) {
  const styles = useStyles();
  return (
    <AppTextInput
      inputMode="numeric"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={placeholder}
      value={value}
      style={[
        styles.input,
        value === '' && styles.empty,
        (value || placeholder).length > MAX_FULL_SIZE_LENGTH && styles.long,
        isInvalid && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    minHeight: STEPPER_HEIGHT,
    padding: 0,
    color: colors.text,
    fontFamily: FONTS.bold,
    fontSize: 20,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  empty: {fontFamily: FONTS.regular},
  long: {fontSize: 16},
  invalid: {color: colors.negative},
}));
