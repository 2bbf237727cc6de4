import {StyleSheet} from 'react-native';

/** Each weight is a font file of its own, so styles set `fontFamily` and never `fontWeight`. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONTS;

export const TYPOGRAPHY = StyleSheet.create({
  largeTitle: {fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3},
  section: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  callout: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  footnote: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits for the system's font scale. `compact` is for large text and fixed-size controls. */
export const MAX_FONT_SCALE = {default: 2, compact: 1.3};
