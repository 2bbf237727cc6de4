import {StyleSheet} from 'react-native';

import {type ColorName, SIZES, useColors} from '@theme';

import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  backgroundColor,
  style,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, backgroundColor && {backgroundColor: colors[backgroundColor]}, style]}
      {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
  },
});
