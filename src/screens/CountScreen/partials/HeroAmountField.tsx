import {Pressable, type TextInputProps, useWindowDimensions} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {useOverlayAutoFocus} from '@components/useOverlayAutoFocus';
import {getNarrowSymbol} from '@domain/money/formatMoney';
import {MAX_AMOUNT_TEXT_LENGTH} from '@domain/money/parseMoney';
import {useFormatter} from '@i18n/FormatterContext';
import {createStylesHook, FONTS} from '@theme';

import {estimateWidthEm} from '../estimateWidthEm';

const MAX_FONT_SIZE = 44;
const MAX_WIDTH_FRACTION = 0.8;
const CURSOR_WIDTH = 8;
const PLACEHOLDER = '0';

interface HeroAmountFieldProps extends TextInputProps {
  currencyCode: string;
  value: string;
}

/** A large, centered amount. The input is as wide as its text, so the symbol stays beside it. */
export function HeroAmountField({currencyCode, value, ...inputProps}: HeroAmountFieldProps) {
  const styles = useStyles();
  const inputRef = useOverlayAutoFocus();
  const {formatAmount} = useFormatter();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_FRACTION;

  const symbol = getNarrowSymbol(currencyCode);
  const isSymbolLast = /^\p{Nd}/u.test(formatAmount(0, currencyCode, {isAlwaysVisible: true}));
  const textWidthEm = estimateWidthEm(value || PLACEHOLDER);
  const fontSize = Math.min(MAX_FONT_SIZE, maxWidth / (textWidthEm + symbol.length));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[styles.field, isSymbolLast && styles.symbolLast]}
      onPress={() => inputRef.current?.focus()}>
      <AppText
        aria-hidden
        allowFontScaling={false}
        weight="bold"
        style={[styles.symbol, {fontSize}]}>
        {symbol}
      </AppText>
      <AppTextInput
        ref={inputRef}
        allowFontScaling={false}
        inputMode="decimal"
        autoComplete="off"
        maxLength={MAX_AMOUNT_TEXT_LENGTH}
        placeholder={PLACEHOLDER}
        style={[styles.input, {fontSize, width: textWidthEm * fontSize + CURSOR_WIDTH}]}
        value={value}
        {...inputProps}
      />
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2},
  symbolLast: {flexDirection: 'row-reverse'},
  symbol: {lineHeight: 60},
  input: {
    height: 60,
    padding: 0,
    color: colors.text,
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
  },
}));
