import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';

import {AppText} from '@components/atoms/AppText';
import {useFormatter} from '@i18n/FormatterContext';
import {type Colors, GRAPHIC_COLORS, SPACING, useColors, useIsLargeText} from '@theme';

import {type Slice, toSlices} from '../mappers';
import {useShareFormatter} from '../useShareFormatter';
import type {ChartProps} from './chartProps';
import {getFillColor, HIDDEN_FROM_SCREEN_READER} from './chartStyle';
import {LegendSwatch} from './LegendSwatch';

const OUTER_RADIUS = 53;
const INNER_RADIUS = 28;
// A thinner slice would disappear under the gaps on both of its sides.
const MIN_SLICE_FRACTION = 0.02;

function getSliceColors(colors: Colors): Record<Slice['color'], string> {
  const {blue, teal, green, gold, rose} = GRAPHIC_COLORS;
  return {
    indigo: colors.link,
    blue,
    teal,
    green,
    amber: gold,
    rose,
    neutral: colors.inactiveControl,
  };
}

/** The legend is the chart's text alternative. Touching a slice highlights its row. */
export function SharesChart({insights, selectedIndex, onSelect}: ChartProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const {formatAmount} = useFormatter();
  const formatShare = useShareFormatter(insights.totalMinor);

  const slices = toSlices(insights.containerShares).map(({shares, totalMinor, color}) => ({
    name:
      shares.length > 1
        ? t('insights.shares.others', {count: shares.length})
        : (shares[0]?.name ?? ''),
    amount: formatAmount(totalMinor, insights.currencyCode),
    percent: formatShare(totalMinor),
    fraction: totalMinor / insights.totalMinor,
    color: getSliceColors(colors)[color],
  }));

  return (
    <View style={styles.chart}>
      <View {...HIDDEN_FROM_SCREEN_READER}>
        <PieChart
          donut
          data={slices.map(({fraction, color}, index) => ({
            value: Math.max(fraction, MIN_SLICE_FRACTION),
            color: getFillColor(color, index, selectedIndex),
            onPress: () => onSelect(index),
          }))}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={2}
        />
      </View>
      <View style={[styles.legend, isLargeText && styles.fullWidthLegend]}>
        {slices.map(({name, amount, percent, color}, index) => (
          <View
            key={color}
            accessible
            role="group"
            aria-label={`${name}, ${amount}, ${percent}`}
            style={[
              styles.legendRow,
              index === selectedIndex && {backgroundColor: colors.surfaceMuted},
            ]}>
            <LegendSwatch color={getFillColor(color, index, selectedIndex)} />
            <View style={styles.nameAndAmount}>
              <AppText variant="caption" style={styles.text}>
                {name}
              </AppText>
              <AppText variant="footnote" color="textSecondary" style={styles.text}>
                {amount}
              </AppText>
            </View>
            <AppText variant="caption" weight="semibold" align="right" style={styles.percent}>
              {percent}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: SPACING.gap,
    columnGap: SPACING.gutter,
  },
  legend: {flex: 1},
  fullWidthLegend: {minWidth: '100%'},
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 7,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
  },
  nameAndAmount: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 7,
  },
  text: {maxWidth: '100%'},
  percent: {minWidth: 32, fontVariant: ['tabular-nums']},
});
