import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {FaceValue} from '@domain/ledger/denomination';
import {getCatalogCurrency} from '@domain/money/currencyCatalog';
import {useFormatter} from '@i18n/FormatterContext';
import {MAX_FONT_SCALE, type TintName, TINTS} from '@theme';

import {AppText} from './AppText';

const BILL_TINTS: TintName[] = ['teal', 'rose', 'green', 'amber', 'indigo', 'blue'];
const BORDER_ALPHA_HEX = '30';

/** Depends only on the catalog, so a denomination has the same tint on every screen. */
function getDenominationTint({currencyCode, kind, valueMinor}: FaceValue): TintName {
  const {bills, uncommonBills, coins} = getCatalogCurrency(currencyCode);
  if (kind === 'coin') {
    return valueMinor <= (coins.at(-1) ?? 0) ? 'copper' : 'silver';
  }
  const index = [...bills, ...uncommonBills].indexOf(valueMinor);
  const isCustom = index === -1;
  if (isCustom) {
    return 'silver';
  }
  return BILL_TINTS[index % BILL_TINTS.length] ?? 'silver';
}

interface DenominationBadgeProps {
  denomination: FaceValue;
  maxFontScale?: number;
}

function DenominationBadgeContent({
  denomination,
  maxFontScale = MAX_FONT_SCALE.compact,
}: DenominationBadgeProps) {
  const {formatFaceValue} = useFormatter();
  const {background, foreground} = TINTS[getDenominationTint(denomination)];
  const isBill = denomination.kind === 'bill';
  return (
    <View
      style={[
        styles.badge,
        isBill ? styles.bill : styles.coin,
        {backgroundColor: background, borderColor: foreground + BORDER_ALPHA_HEX},
      ]}>
      <AppText
        variant="caption"
        weight="bold"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={[{color: foreground}, !isBill && styles.coinLabel]}>
        {formatFaceValue(denomination)}
      </AppText>
    </View>
  );
}

export const DenominationBadge = memo(DenominationBadgeContent);

const styles = StyleSheet.create({
  badge: {maxWidth: '100%', justifyContent: 'center', borderWidth: 1.5},
  bill: {minWidth: 50, minHeight: 26, paddingHorizontal: 6, borderRadius: 5},
  coin: {minWidth: 30, minHeight: 30, paddingHorizontal: 3, borderRadius: 999},
  coinLabel: {fontSize: 11, letterSpacing: -0.3},
});
