import {StyleSheet} from 'react-native';

import type {Colors} from './colors';
import {useColors} from './ThemeContext';

/** Returns a hook for the current theme's style sheet, which it builds on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
