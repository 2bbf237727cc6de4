import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {createStylesHook, MAX_FONT_SCALE, SHADOWS} from '@theme';

export interface ChartValue {
  title: string;
  text: string;
}

interface ChartTooltipProps extends ChartValue {
  /** From 0 at the left edge of the chart to 1 at its right edge. */
  positionFraction: number;
}

/** Sits above the chart, where the finger does not cover it, and within the chart's width. */
export function ChartTooltip({title, text, positionFraction}: ChartTooltipProps) {
  const styles = useStyles();
  const textProps = {color: 'onAccent', maxFontSizeMultiplier: MAX_FONT_SCALE.compact} as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={{flexGrow: positionFraction}} />
      <View style={styles.tooltip}>
        <AppText variant="footnote" {...textProps}>
          {title}
        </AppText>
        <AppText variant="label" style={styles.text} {...textProps}>
          {text}
        </AppText>
      </View>
      <View style={{flexGrow: 1 - positionFraction}} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    position: 'absolute',
    right: -4,
    bottom: '100%',
    left: -4,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.segment,
  },
  text: {fontVariant: ['tabular-nums']},
}));
