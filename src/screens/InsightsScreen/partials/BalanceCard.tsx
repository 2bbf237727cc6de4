import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {HeroCard} from '@components/molecules/HeroCard';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING} from '@theme';

import {BalancePlot} from './BalancePlot';
import {ChartContent} from './ChartContent';
import type {ChartProps} from './chartProps';
import {ChartScrubber} from './ChartScrubber';
import {ChartSummary} from './ChartSummary';

export function BalanceCard({insights, selectedIndex, onSelect}: ChartProps) {
  const {t} = useTranslation();
  const {areAmountsHidden, describeAmount, formatAmount, formatDate, formatRelativeDay} =
    useFormatter();
  const {balancePoints, bucketUnit, currencyCode, startAt, totalMinor} = insights;

  const balances = balancePoints.map(point => point.balanceMinor);
  const total = describeAmount(totalMinor, currencyCode);
  const changeMinor = totalMinor - (balances[0] ?? 0);
  const change = t(changeMinor === 0 ? 'insights.balance.noChange' : 'insights.balance.change', {
    amount: formatAmount(changeMinor, currencyCode, {hasPlusSign: true}),
    date: formatDate(startAt, t(`insights.datePatterns.${bucketUnit}.since`)),
  });

  return (
    <HeroCard label={t('insights.balance.title')}>
      <ChartSummary
        label={areAmountsHidden ? total : `${total}, ${change}`}
        isTooltipVisible={selectedIndex !== null}
        style={styles.summary}>
        <Amount amountMinor={totalMinor} currencyCode={currencyCode} size={32} color="onPrimary" />
        {!areAmountsHidden && (
          <AppText variant="caption" color="onPrimarySecondary">
            {change}
          </AppText>
        )}
      </ChartSummary>
      <ChartContent
        isOnPrimary
        isEmpty={balances.every(balance => balance === 0)}
        emptyIcon="chart-line"
        emptyMessage={t('insights.balance.empty')}>
        <ChartScrubber
          label={t('insights.balance.summary', {
            lowest: formatAmount(Math.min(...balances), currencyCode),
            highest: formatAmount(Math.max(...balances), currencyCode),
          })}
          items={balancePoints}
          describeItem={point => ({
            title: formatRelativeDay(point.timestamp),
            text: formatAmount(point.balanceMinor, currencyCode),
          })}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
          renderPlot={width => (
            <BalancePlot
              balances={balances}
              markerIndex={selectedIndex ?? balances.length - 1}
              width={width}
            />
          )}
        />
      </ChartContent>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
