import {Pressable, type TextInputProps, useWindowDimensions} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {useOverlayAutoFocus} from '@components/useOverlayAutoFocus';
import {getNarrowSymbol} from '@domain/money/formatMoney';
import {MAX_AMOUNT_TEXT_LENGTH} from '@domain/money/parseMoney';
import {createStylesHook, FONTS} from '@theme';

const MAX_FONT_SIZE = 44;
const MAX_WIDTH_FRACTION = 0.8;
const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.32;
const CURSOR_WIDTH = 4;
const PLACEHOLDER = '0';

function estimateWidthEm(text: string): number {
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  return (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

interface HeroAmountFieldProps extends TextInputProps {
  currencyCode: string;
  value: string;
}

/** A large, centered amount. The input is as wide as its text, so the symbol stays beside it. */
export function HeroAmountField({currencyCode, value, ...inputProps}: HeroAmountFieldProps) {
  const styles = useStyles();
  const inputRef = useOverlayAutoFocus();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_FRACTION;

  const symbol = getNarrowSymbol(currencyCode);
  const textWidthEm = estimateWidthEm(value || PLACEHOLDER);
  const fontSize = Math.min(MAX_FONT_SIZE, maxWidth / (textWidthEm + symbol.length));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.field}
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
  symbol: {lineHeight: 60},
  input: {
    height: 60,
    padding: 0,
    color: colors.text,
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
  },
}));
