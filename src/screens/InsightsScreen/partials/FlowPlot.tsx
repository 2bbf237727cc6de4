import {StyleSheet, View, type ViewStyle} from 'react-native';

import type {FlowBucket} from '@domain/insights/flows';
import {GRAPHIC_COLORS, useColors} from '@theme';

import {getFillColor, PLOT_TOP_PADDING} from './chartStyle';

const PLOT_HEIGHT = 92;
const MAX_BAR_WIDTH = 14;
const MIN_BAR_HEIGHT = 3;

interface FlowPlotProps {
  buckets: FlowBucket[];
  selectedIndex: number | null;
  width: number;
}

/**
 * Two bars per bucket: In on the left and Out on the right. A bar is a plain view, because the
 * BarChart of gifted-charts mounts over a dozen components for each.
 */
export function FlowPlot({buckets, selectedIndex, width}: FlowPlotProps) {
  const colors = useColors();
  const barWidth = Math.min((width / buckets.length) * 0.35, MAX_BAR_WIDTH);
  const maxMinor = Math.max(
    ...buckets.flatMap(bucket => [bucket.inflowMinor, bucket.outflowMinor]),
  );

  function getBarStyle(amountMinor: number, hexColor: string, bucketIndex: number): ViewStyle {
    return {
      width: barWidth,
      height:
        amountMinor === 0 ? 0 : Math.max((amountMinor / maxMinor) * PLOT_HEIGHT, MIN_BAR_HEIGHT),
      borderTopLeftRadius: barWidth * 0.3,
      borderTopRightRadius: barWidth * 0.3,
      backgroundColor: getFillColor(hexColor, bucketIndex, selectedIndex),
    };
  }

  return (
    <View style={styles.plot}>
      {buckets.map(({startAt, inflowMinor, outflowMinor}, index) => (
        <View key={startAt} style={[styles.column, {gap: barWidth / 5}]}>
          <View style={getBarStyle(inflowMinor, GRAPHIC_COLORS.green, index)} />
          <View style={getBarStyle(outflowMinor, colors.chartOutflow, index)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: PLOT_TOP_PADDING + PLOT_HEIGHT, flexDirection: 'row'},
  column: {flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center'},
});
