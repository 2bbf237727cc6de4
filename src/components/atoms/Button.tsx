import {ActivityIndicator, StyleSheet} from 'react-native';

import {type ColorName, RADIUS, SIZES, useColors, useIsLargeText} from '@theme';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {background: 'button', foreground: 'onPrimary'},
  accent: {background: 'accent', foreground: 'onAccent'},
  muted: {background: 'surfaceMuted', foreground: 'text'},
  surface: {background: 'surface', foreground: 'text'},
  onPrimary: {background: 'primaryRaised', foreground: 'onPrimary'},
  destructive: {background: 'negative', foreground: 'onNegative'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  // A translucent accent color looks muddy on the primary background.
  const {background, foreground} =
    VARIANTS[disabled && variant === 'accent' ? 'onPrimary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, {backgroundColor: colors[background]}, isBusy && styles.busy, style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <AppText weight="semibold" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  busy: {opacity: 0.8},
  label: {flexShrink: 1},
});
