import {StyleSheet, Text, useWindowDimensions} from 'react-native';

import {type AmountFormatOptions, formatAmountParts} from '@domain/money/formatMoney';
import {AMOUNT_MASK, type MaskOptions} from '@i18n/createMoneyFormatter';
import {useFormatter} from '@i18n/FormatterContext';
import {MAX_FONT_SCALE} from '@theme';

import {AppText, type AppTextProps} from './AppText';

const BODY_SIZE = 16;
const HERO_SIZE = 24;
const MIN_SIZE = 13;
const FRACTION_SCALE = 0.7;
const CHARACTER_WIDTH_EM = 0.6;

interface AmountProps
  extends AmountFormatOptions, MaskOptions, Pick<AppTextProps, 'color' | 'align' | 'style'> {
  amountMinor: number;
  currencyCode: string;
  size?: number;
  /** The share of the window's width that the text may take before its font shrinks. */
  maxWidthFraction?: number;
  isStruckThrough?: boolean;
}

/** An amount in tabular figures with a small fraction. It shrinks, then wraps, but is never cut. */
export function Amount({
  amountMinor,
  currencyCode,
  size = BODY_SIZE,
  maxWidthFraction = size >= HERO_SIZE ? 0.75 : 0.4,
  hasPlusSign,
  isCompact,
  isAlwaysVisible = false,
  isStruckThrough = false,
  style,
  ...textProps
}: AmountProps) {
  const {locale, areAmountsHidden, describeAmount} = useFormatter();
  const {width, fontScale} = useWindowDimensions();

  const isMasked = areAmountsHidden && !isAlwaysVisible;
  const {prefix, fraction, suffix} = isMasked
    ? {prefix: AMOUNT_MASK, fraction: '', suffix: ''}
    : formatAmountParts(amountMinor, currencyCode, locale, {hasPlusSign, isCompact});

  const maxFontScale = size >= HERO_SIZE ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.default;
  // A smaller fraction would be struck through at another height than the rest.
  const fractionScale = size > BODY_SIZE && !isStruckThrough ? FRACTION_SCALE : 1;
  const characterCount = prefix.length + fraction.length * fractionScale + suffix.length;
  const widthEm = characterCount * CHARACTER_WIDTH_EM * Math.min(fontScale, maxFontScale);
  const fontSize = Math.min(size, Math.max(MIN_SIZE, (width * maxWidthFraction) / widthEm));

  return (
    <AppText
      aria-label={isMasked ? describeAmount(amountMinor, currencyCode) : undefined}
      role={isMasked ? 'img' : undefined}
      weight={size > BODY_SIZE ? 'bold' : 'semibold'}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.amount,
        {fontSize, lineHeight: Math.ceil(size * 1.22), letterSpacing: fontSize * -0.02},
        isStruckThrough && styles.struckThrough,
        style,
      ]}
      {...textProps}>
      {prefix}
      <Text style={{fontSize: fontSize * fractionScale}}>{fraction}</Text>
      {suffix}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: {fontVariant: ['tabular-nums'], maxWidth: '100%'},
  struckThrough: {textDecorationLine: 'line-through'},
});
