import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {getDraftTotals} from '@domain/count/draftTotals';
import type {TransactionType} from '@domain/ledger/transaction';
import {SPACING, useIsLargeText} from '@theme';

import {useDraftSelector} from '../CountContext';

const CHANGE_COLUMNS = ['paid', 'net', 'returned'] as const;
const EXCHANGE_COLUMNS = ['paid', 'returned', 'net'] as const;

/** The amounts of both sides, shown above the grid of the second step. */
export function ReturnSummary({type}: {type: Exclude<TransactionType, 'recount'>}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const currencyCode = useDraftSelector(draft => draft.currencyCode);
  const amounts = useDraftSelector((draft, records) => {
    const {countedMinor, returnedMinor, netMinor} = getDraftTotals(draft, records);
    return {paid: countedMinor, returned: returnedMinor, net: draft.fixedAmountMinor ?? netMinor};
  });

  return (
    <Card style={styles.card}>
      {/* Yoga ignores a row's own padding when it wraps children with a percentage width. */}
      <View style={styles.row}>
        {(type === 'exchange' ? EXCHANGE_COLUMNS : CHANGE_COLUMNS).map(column => (
          <View key={column} accessible style={isLargeText ? styles.line : styles.column}>
            <AppText variant="caption" color="textSecondary">
              {t(`count.change.summary.${type}.${column}`)}
            </AppText>
            <Amount
              isAlwaysVisible
              amountMinor={amounts[column]}
              currencyCode={currencyCode}
              maxWidthFraction={isLargeText ? 0.4 : 0.22}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 11},
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, columnGap: SPACING.gap},
  column: {flexGrow: 1, minWidth: '28%'},
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
