import {StyleSheet} from 'react-native';

import {type ColorName, SIZES} from '@theme';

import {AppText, type AppTextProps} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const INLINE_HIT_SLOP = 13;

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Takes only the height of its text, and reaches the touch target size through `hitSlop`. */
  isInline?: boolean;
  /** The alignment of a label that wraps. */
  align?: AppTextProps['align'];
}

export function TextButton({
  label,
  icon,
  color = 'link',
  isInline = false,
  align = isInline ? 'left' : 'center',
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={isInline ? INLINE_HIT_SLOP : undefined}
      style={[styles.button, !isInline && styles.standalone, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={isInline ? 16 : 20} color={color} />}
      <AppText
        variant={isInline ? 'label' : 'callout'}
        weight="semibold"
        color={color}
        align={align}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  standalone: {minHeight: SIZES.touchTarget},
  label: {flexShrink: 1},
});
