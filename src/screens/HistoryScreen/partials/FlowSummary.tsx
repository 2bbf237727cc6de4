import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {TextButton} from '@components/atoms/TextButton';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {ListCard} from '@components/molecules/ListCard';
import {countTransactions, type FlowTotal} from '@domain/history/history';
import {useFormatter} from '@i18n/FormatterContext';
import {type ColorName, SIZES, SPACING, useIsLargeText} from '@theme';

import type {HistoryScreenState} from '../useHistoryScreen';

function FlowTotalRow({total}: {total: FlowTotal}) {
  const {t} = useTranslation();
  const {describeAmount} = useFormatter();
  const isLargeText = useIsLargeText();
  const {currencyCode, inflowMinor, outflowMinor} = total;
  const amounts = {inflow: inflowMinor, outflow: -outflowMinor, net: inflowMinor - outflowMinor};
  const describeFlow = (amountMinor: number) =>
    describeAmount(amountMinor, currencyCode, {hasPlusSign: true});
  const maxLength = Math.max(...Object.values(amounts).map(amount => describeFlow(amount).length));

  function renderFigure(name: keyof typeof amounts, color: ColorName) {
    const amountMinor = amounts[name];
    const label = t(`history.totals.${name}`);
    const amountText = describeFlow(amountMinor);
    // A width in proportion to the text's length shrinks the three figures alike.
    const maxWidthFraction = ((isLargeText ? 0.75 : 0.23) * amountText.length) / maxLength;
    return (
      <View accessible role="group" aria-label={`${label}: ${amountText}`} style={styles.figure}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <Amount
          hasPlusSign
          amountMinor={amountMinor}
          currencyCode={currencyCode}
          size={17}
          color={amountMinor === 0 ? 'text' : color}
          maxWidthFraction={maxWidthFraction}
        />
      </View>
    );
  }

  return (
    <View style={styles.figures}>
      {renderFigure('inflow', 'positive')}
      {renderFigure('outflow', 'negative')}
      {renderFigure('net', 'text')}
    </View>
  );
}

interface FlowSummaryProps {
  query: HistoryScreenState['totalsQuery'];
  onClear(): void;
}

/** In, Out and Net of everything that matches the filter, including pages that are not loaded. */
export function FlowSummary({query, onClear}: FlowSummaryProps) {
  const {t} = useTranslation();
  const {formatRecordCount} = useFormatter();

  if (query.isError) {
    return (
      <View style={styles.error}>
        <ErrorNotice
          message={t('history.totals.failed')}
          actions={[
            {label: t('common.retry'), onPress: query.refetch},
            {label: t('history.filters.clear'), onPress: onClear},
          ]}
        />
      </View>
    );
  }
  if (query.data === undefined) {
    return null;
  }
  // Until `currentData` arrives, `data` holds the totals of the previous filter.
  return (
    <View
      style={[styles.summary, query.currentData === undefined && query.isFetching && styles.stale]}>
      <View style={styles.header}>
        <AppText accessibilityLiveRegion="polite" variant="overline" color="textSecondary">
          {formatRecordCount('entry', countTransactions(query.data))}
        </AppText>
        <TextButton isInline label={t('history.filters.clear')} onPress={onClear} />
      </View>
      <ListCard>
        {query.data.map(total => (
          <FlowTotalRow key={total.currencyCode} total={total} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {paddingVertical: 8},
  summary: {paddingBottom: 8},
  stale: {opacity: 0.4},
  header: {
    minHeight: SIZES.touchTarget,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: 6,
    paddingVertical: 6,
  },
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: SPACING.gap},
  figure: {flexGrow: 1, minWidth: '31%', maxWidth: '100%', gap: 1},
});
