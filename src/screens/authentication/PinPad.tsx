import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {isValidPin, MAX_PIN_LENGTH} from '@domain/lock/pin';
import {createStylesHook, MAX_FONT_SCALE, useColors} from '@theme';

import {useIsCompactHeight} from './useIsCompactHeight';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinPadProps {
  pin: string;
  isDisabled: boolean;
  isBusy: boolean;
  onChange(pin: string): void;
  onSubmit(): void;
}

export function PinPad({pin, isDisabled, isBusy, onChange, onSubmit}: PinPadProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const isInputBlocked = isDisabled || isBusy;
  const isComplete = isValidPin(pin);
  const keyStyle = [styles.key, isCompact && styles.compactKey, isBusy && styles.busyKey];

  function renderDigitKey(digit: string) {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isInputBlocked}
        style={[keyStyle, styles.digitKey]}
        onPress={() => onChange((pin + digit).slice(0, MAX_PIN_LENGTH))}>
        <AppText
          weight="medium"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, isCompact && styles.compactPad]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={t('lock.pin.deleteDigit')}
          disabled={isInputBlocked || pin === ''}
          style={keyStyle}
          onPress={() => onChange(pin.slice(0, -1))}
          onLongPress={() => onChange('')}>
          <Icon name="backspace-outline" size={26} color="onPrimary" />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.continue')}
          aria-busy={isBusy}
          disabled={isInputBlocked || !isComplete}
          style={[keyStyle, isComplete && styles.submitKey]}
          onPress={() => onSubmit()}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name="arrow-right" size={28} color={isComplete ? 'onAccent' : 'onPrimary'} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pad: {gap: 16},
  compactPad: {gap: 10},
  row: {flexDirection: 'row', justifyContent: 'center', gap: 26},
  key: {width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: 38},
  compactKey: {width: 62, height: 62},
  // A check is so short that dimming the keys would look like a flicker.
  busyKey: {opacity: 1},
  digitKey: {backgroundColor: colors.primaryRaised},
  submitKey: {backgroundColor: colors.accent},
  digit: {fontSize: 28, lineHeight: 34},
}));
