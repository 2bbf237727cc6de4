import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';

import type {FlowBucket} from '@domain/insights/flows';
import {GRAPHIC_COLORS, useColors} from '@theme';

import {BARE_PLOT_PROPS, getFillColor, PLOT_TOP_PADDING} from './chartProps';

const PLOT_HEIGHT = 92;
const MAX_BAR_WIDTH = 14;
const MIN_BAR_HEIGHT = 3;

interface FlowPlotProps {
  buckets: FlowBucket[];
  selectedIndex: number | null;
  width: number;
}

/** Two bars per bucket: In on the left and Out on the right. */
export function FlowPlot({buckets, selectedIndex, width}: FlowPlotProps) {
  const colors = useColors();
  const columnWidth = width / buckets.length;
  const barWidth = Math.min(columnWidth * 0.35, MAX_BAR_WIDTH);
  const innerSpacing = barWidth / 5;
  const outerSpacing = columnWidth - 2 * barWidth - innerSpacing;
  const maxMinor = Math.max(...buckets.flatMap(bucket => [bucket.inMinor, bucket.outMinor]));

  function getBarHeight(amountMinor: number): number {
    return amountMinor === 0 ? 0 : Math.max((amountMinor / maxMinor) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  }

  const data = buckets.flatMap(({inMinor, outMinor}, index) => [
    {
      value: getBarHeight(inMinor),
      frontColor: getFillColor(GRAPHIC_COLORS.green, index, selectedIndex),
      spacing: innerSpacing,
    },
    {
      value: getBarHeight(outMinor),
      frontColor: getFillColor(colors.chartOutflow, index, selectedIndex),
      spacing: outerSpacing,
    },
  ]);

  return (
    <View style={[styles.plot, {paddingLeft: outerSpacing / 2}]}>
      {width > 0 && (
        <BarChart
          {...BARE_PLOT_PROPS}
          disablePress
          data={data}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={PLOT_HEIGHT}
          initialSpacing={0}
          barWidth={barWidth}
          barBorderTopLeftRadius={barWidth * 0.3}
          barBorderTopRightRadius={barWidth * 0.3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: PLOT_TOP_PADDING + PLOT_HEIGHT, overflow: 'hidden'},
});
