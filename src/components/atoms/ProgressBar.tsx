import {StyleSheet, View} from 'react-native';

import {type ColorName, useColors} from '@theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Larger values fill the bar. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'progress',
  trackColor = 'track',
}: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: 3},
});
