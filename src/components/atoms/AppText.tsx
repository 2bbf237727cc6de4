import {Text, type TextProps, type TextStyle} from 'react-native';

import {
  type ColorName,
  FONTS,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
  useColors,
} from '@theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.default}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        style,
      ]}
      {...textProps}
    />
  );
}
