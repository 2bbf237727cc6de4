import {createContext, useContext} from 'react';

import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';

type ColorScheme = 'light' | 'dark';

export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ThemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
