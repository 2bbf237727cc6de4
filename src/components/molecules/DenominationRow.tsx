import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {FaceValue} from '@domain/ledger/denomination';
import {useFormatter} from '@i18n/FormatterContext';

import {Amount} from '../atoms/Amount';
import {AppText} from '../atoms/AppText';
import {DenominationBadge} from '../atoms/DenominationBadge';

interface DenominationRowProps {
  denomination: FaceValue;
  quantity: number;
}

/** One line of a breakdown: the badge, the quantity and the subtotal. */
export function DenominationRow({denomination, quantity}: DenominationRowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {currencyCode} = denomination;
  const subtotalMinor = quantity * denomination.valueMinor;
  const label = t('common.denominationRow', {
    denomination: formatter.describeDenomination(denomination),
    quantity: formatter.describeCount(quantity),
    subtotal: formatter.describeAmount(subtotalMinor, currencyCode),
  });

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={styles.badgeColumn}>
        <View style={styles.badge}>
          <DenominationBadge denomination={denomination} />
        </View>
      </View>
      <AppText weight="semibold" style={styles.quantity}>
        <AppText color="textSecondary">× </AppText>
        {formatter.formatCount(quantity)}
      </AppText>
      <Amount
        amountMinor={subtotalMinor}
        currencyCode={currencyCode}
        size={17}
        align="right"
        style={styles.subtotal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 8,
  },
  badgeColumn: {minWidth: '30%', flexDirection: 'row'},
  badge: {minWidth: 50, minHeight: 30, alignItems: 'center', justifyContent: 'center'},
  quantity: {fontVariant: ['tabular-nums']},
  subtotal: {flexGrow: 1},
});
