import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';
import {MAX_FONT_SCALE} from './typography';

export type ColorScheme = 'light' | 'dark';

export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ThemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ThemeContext)];
  };
}

/** Whether the system's text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
}
