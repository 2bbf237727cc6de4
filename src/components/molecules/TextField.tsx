import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {createStylesHook, FONTS, RADIUS, SIZES} from '@theme';

import {AppTextInput, type AppTextInputProps} from '../atoms/AppTextInput';
import {HintText} from '../atoms/HintText';
import {useAnnouncement} from '../useAnnouncement';
import {Section} from './Section';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** `muted` is for fields inside a sheet, dialog or card. */
  variant?: 'surface' | 'muted';
  prefix?: ReactNode;
  suffix?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  variant = 'surface',
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  const message = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  const field = (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          styles[variant],
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}>
        {prefix}
        <AppTextInput
          aria-label={label}
          accessibilityHint={message}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix}
      </View>
      {message !== undefined && (
        <HintText
          role={hasError ? 'alert' : undefined}
          color={hasError ? 'negative' : 'textSecondary'}>
          {message}
        </HintText>
      )}
    </View>
  );

  return isLabelHidden ? field : <Section title={label}>{field}</Section>;
}

const useStyles = createStylesHook(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 15,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  surface: {backgroundColor: colors.surface},
  muted: {backgroundColor: colors.surfaceMuted},
  focused: {borderColor: colors.link},
  invalid: {borderColor: colors.negative},
  input: {
    flex: 1,
    minHeight: SIZES.control - 3,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
