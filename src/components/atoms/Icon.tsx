import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';

import {type ColorName, type TintName, TINTS, useColors} from '@theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Draws the icon in the tint's foreground instead of `color`. */
  tint?: TintName;
}

function IconContent({name, size = 24, color = 'text', tint}: IconProps) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ? TINTS[tint].foreground : colors[color]}
    />
  );
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon = memo(IconContent);
