import {useContext} from 'react';
import {StyleSheet} from 'react-native';

import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';
import {ThemeContext} from './ThemeContext';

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
