import {useEffect, useEffectEvent, useState} from 'react';

import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {createStylesHook, SIZES} from '@theme';

export const STEPPER_HEIGHT = 36;

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

interface StepperButtonProps {
  icon: 'plus' | 'minus';
  label: string;
  disabled: boolean;
  /** Ends the repetition of a held button. A new press still steps. */
  isRepeatBlocked?: boolean;
  isInvalid: boolean;
  onStep(): void;
}

/** Steps once on a tap, and repeatedly while it is held. */
export function StepperButton({
  icon,
  label,
  disabled,
  isRepeatBlocked = false,
  isInvalid,
  onStep,
}: StepperButtonProps) {
  const styles = useStyles();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  if (isRepeating && (disabled || isRepeatBlocked)) {
    setIsRepeating(false);
  }

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      hitSlop={(SIZES.touchTarget - STEPPER_HEIGHT) / 2}
      style={[styles.button, isInvalid && styles.invalid]}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsRepeating(true);
      }}
      onPressOut={() => setIsRepeating(false)}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: '27%',
    minWidth: STEPPER_HEIGHT,
    minHeight: STEPPER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: {backgroundColor: colors.surface},
}));
