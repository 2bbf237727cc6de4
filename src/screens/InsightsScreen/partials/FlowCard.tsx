import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Divider} from '@components/atoms/Divider';
import {sumFlows} from '@domain/insights/flows';
import {useFormatter} from '@i18n/FormatterContext';
import {GRAPHIC_COLORS, SPACING, useColors} from '@theme';

import {BucketLabels} from './BucketLabels';
import {ChartCard} from './ChartCard';
import {ChartContent} from './ChartContent';
import type {ChartProps} from './chartProps';
import {ChartScrubber} from './ChartScrubber';
import {ChartSummary} from './ChartSummary';
import {FlowPlot} from './FlowPlot';
import {LegendSwatch} from './LegendSwatch';

interface FlowLegendItemProps {
  label: string;
  color: string;
  amountMinor: number;
  currencyCode: string;
  isTooltipVisible: boolean;
}

function FlowLegendItem({
  label,
  color,
  amountMinor,
  currencyCode,
  isTooltipVisible,
}: FlowLegendItemProps) {
  const {describeAmount} = useFormatter();
  return (
    <ChartSummary
      isTooltipVisible={isTooltipVisible}
      label={`${label}, ${describeAmount(amountMinor, currencyCode)}`}
      style={styles.total}>
      <LegendSwatch color={color} />
      <AppText variant="caption">{label}</AppText>
      <Amount isCompact amountMinor={amountMinor} currencyCode={currencyCode} size={13} />
    </ChartSummary>
  );
}

export function FlowCard({insights, selectedIndex, onSelect}: ChartProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatAmount, formatDate} = useFormatter();
  const {buckets, bucketUnit, currencyCode} = insights;
  const {inflowMinor, outflowMinor} = sumFlows(buckets);

  return (
    <ChartCard
      title={t('insights.flow.title')}
      accessory={
        <View style={styles.legend}>
          <FlowLegendItem
            label={t('insights.flow.in')}
            color={GRAPHIC_COLORS.green}
            isTooltipVisible={selectedIndex !== null}
            amountMinor={inflowMinor}
            currencyCode={currencyCode}
          />
          <FlowLegendItem
            label={t('insights.flow.out')}
            color={colors.chartOutflow}
            isTooltipVisible={selectedIndex !== null}
            amountMinor={outflowMinor}
            currencyCode={currencyCode}
          />
        </View>
      }>
      <ChartContent
        isEmpty={inflowMinor === 0 && outflowMinor === 0}
        emptyIcon="chart-bar"
        emptyMessage={t('insights.flow.empty')}>
        <ChartScrubber
          label={t(`insights.flow.summary.${bucketUnit}`)}
          items={buckets}
          describeItem={bucket => ({
            title: formatDate(bucket.startAt, t(`insights.datePatterns.${bucketUnit}.full`)),
            text: t('insights.flow.values', {
              inAmount: formatAmount(bucket.inflowMinor, currencyCode),
              outAmount: formatAmount(bucket.outflowMinor, currencyCode),
            }),
          })}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
          renderPlot={width => (
            <>
              <FlowPlot buckets={buckets} selectedIndex={selectedIndex} width={width} />
              <Divider />
              <BucketLabels insights={insights} width={width} />
            </>
          )}
        />
      </ChartContent>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap},
  total: {alignItems: 'center', columnGap: 5},
});
