import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {translateError} from '@i18n/translateError';
import {createStylesHook, SIZES} from '@theme';

import {LockLayout} from './LockLayout';
import {PinPad} from './PinPad';
import {StatusMessage} from './StatusMessage';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface PinEntryProps {
  title: string;
  /** Shown under the dots while there is no error. */
  status?: ReactNode;
  footer?: ReactNode;
  isDisabled?: boolean;
  /** Resolves with the payload of the error to show, if any. */
  onSubmit(pin: string): Promise<{error?: unknown}>;
  onCancel?(): void;
}

/** Collects a PIN, and clears it after each submission. */
export function PinEntry({
  title,
  status,
  footer,
  isDisabled = false,
  onSubmit,
  onCancel,
}: PinEntryProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<unknown>();
  const [isBusy, setIsBusy] = useState(false);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({transform: [{translateX: shakeOffset.get()}]}));

  // The error that caused a lockout is out of date when the lockout ends.
  if (isDisabled && error !== undefined) {
    setError(undefined);
  }

  function changePin(changedPin: string) {
    setPin(changedPin);
    setError(undefined);
  }

  async function submitPin() {
    setIsBusy(true);
    const result = await onSubmit(pin);
    setIsBusy(false);
    setPin('');
    setError(result.error);
    if (result.error !== undefined) {
      const steps = SHAKE_OFFSETS.map(offset => withTiming(offset, {duration: SHAKE_STEP_MS}));
      shakeOffset.set(withSequence(...steps));
    }
  }

  return (
    <LockLayout
      title={title}
      onCancel={onCancel}
      controls={
        <>
          <PinPad
            pin={pin}
            isDisabled={isDisabled}
            isBusy={isBusy}
            onChange={changePin}
            onSubmit={submitPin}
          />
          <View style={styles.footer}>{footer}</View>
        </>
      }>
      <Animated.View
        accessible
        role="img"
        aria-label={t('lock.pin.digitCount', {count: pin.length})}
        style={[styles.dots, shakeStyle]}>
        {[...pin].map((_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </Animated.View>
      <View style={styles.status}>
        {error === undefined ? status : <StatusMessage text={translateError(error, t)} />}
      </View>
    </LockLayout>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: {
    minWidth: 140,
    height: 32,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 12,
    paddingTop: 4,
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderBottomColor: colors.primaryRaised,
  },
  dot: {width: 14, height: 14, borderRadius: 7, backgroundColor: colors.accent},
  status: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: {minHeight: SIZES.touchTarget, alignItems: 'center'},
}));
