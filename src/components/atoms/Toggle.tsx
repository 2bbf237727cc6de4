import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createStylesHook, SHADOWS, SIZES} from '@theme';

import {Touchable} from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 26;
const ANIMATION_MS = 150;

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({label, isOn, disabled, onChange}: ToggleProps) {
  const styles = useStyles();
  const thumbOffset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(thumbOffset, {duration: ANIMATION_MS})}],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      hitSlop={(SIZES.touchTarget - TRACK_HEIGHT) / 2}
      style={[styles.track, isOn && styles.activeTrack]}
      onPress={() => onChange(!isOn)}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.inactiveControl,
  },
  activeTrack: {backgroundColor: colors.progress},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onPrimary,
    boxShadow: SHADOWS.segment,
  },
}));
