import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';

import {useColors} from '@theme';

import {toHeightFractions} from '../mappers';
import {BARE_PLOT_PROPS, PLOT_TOP_PADDING} from './chartStyle';

const PLOT_HEIGHT = 68;
const MARKER_RADIUS = 4.5;

interface BalancePlotProps {
  balances: number[];
  markerIndex: number;
  width: number;
}

export function BalancePlot({balances, markerIndex, width}: BalancePlotProps) {
  const colors = useColors();
  const data = toHeightFractions(balances).map((fraction, index) => ({
    value: MARKER_RADIUS + fraction * (PLOT_HEIGHT - MARKER_RADIUS),
    hideDataPoint: index !== markerIndex,
  }));

  return (
    <View style={styles.plot}>
      {width > 0 && (
        <LineChart
          {...BARE_PLOT_PROPS}
          areaChart
          data={data}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={PLOT_HEIGHT}
          initialSpacing={MARKER_RADIUS}
          spacing={(width - 2 * MARKER_RADIUS) / (data.length - 1)}
          color={colors.accent}
          thickness={2.5}
          strokeLinecap="round"
          dataPointsColor={colors.accent}
          dataPointsRadius={MARKER_RADIUS}
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.32}
          endOpacity={0}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: PLOT_TOP_PADDING + PLOT_HEIGHT, overflow: 'hidden'},
});
