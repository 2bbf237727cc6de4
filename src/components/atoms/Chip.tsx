import {StyleSheet} from 'react-native';

import {type ColorName, MAX_FONT_SCALE, SIZES, useColors} from '@theme';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  surface: {background: 'surface', foreground: 'text'},
  muted: {background: 'surfaceMuted', foreground: 'text'},
  selected: {background: 'button', foreground: 'onPrimary'},
  onPrimary: {background: 'primaryRaised', foreground: 'onPrimary'},
  placeholderOnPrimary: {background: 'primaryRaised', foreground: 'onPrimarySecondary'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  variant = 'surface',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps) {
  const colors = useColors();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      hitSlop={(SIZES.touchTarget - SIZES.chip) / 2}
      style={[styles.chip, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant="label"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: SIZES.chip / 2,
  },
  label: {flexShrink: 1},
});
