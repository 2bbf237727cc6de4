export * from './colors';
export * from './createStylesHook';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
export * from './useIsLargeText';
