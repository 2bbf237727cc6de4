import {type Ref, useContext} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {MAX_FONT_SCALE, ThemeContext, useColors} from '@theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function AppTextInput(props: AppTextInputProps) {
  const colorScheme = useContext(ThemeContext);
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      placeholderTextColor={colors.textSecondary}
      {...props}
    />
  );
}
