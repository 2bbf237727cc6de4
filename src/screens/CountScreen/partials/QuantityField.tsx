import {type Ref, useContext} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {createStylesHook, FONTS, MAX_FONT_SCALE, ThemeContext, useColors} from '@theme';

import {STEPPER_HEIGHT} from './StepperButton';

const MAX_TEXT_LENGTH = 12;
// More digits than this fit between the steppers of a 320-point screen only in a smaller font.
const MAX_FULL_SIZE_LENGTH = 3;

interface QuantityFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  isInvalid: boolean;
  ref: Ref<TextInput>;
}

export function QuantityField({value, placeholder, isInvalid, ...inputProps}: QuantityFieldProps) {
  const colorScheme = useContext(ThemeContext);
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      inputMode="numeric"
      autoComplete="off"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      maxLength={MAX_TEXT_LENGTH}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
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
