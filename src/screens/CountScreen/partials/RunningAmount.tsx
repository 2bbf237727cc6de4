import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import type {Draft} from '@domain/count/draft';
import {useFormatter} from '@i18n/FormatterContext';
import {MAX_FONT_SCALE, useIsLargeText} from '@theme';

import type {FooterSummary} from '../footerSummary';
import {AmountSheet} from './AmountSheet';

interface RunningAmountProps {
  draft: Draft;
  summary: FooterSummary;
  /** Whether a tap opens the sheet for typing an amount. */
  isEditable: boolean;
}

export function RunningAmount({draft, summary, isEditable}: RunningAmountProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {label, labelColor, amountMinor} = summary;

  const content = (
    <>
      <AppText
        variant="overline"
        color={labelColor}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </AppText>
      <View aria-live="polite" style={styles.amountRow}>
        <Amount
          isAlwaysVisible
          amountMinor={amountMinor}
          currencyCode={draft.currencyCode}
          size={32}
          maxWidthFraction={isLargeText ? 0.75 : 0.45}
          color="onPrimary"
          style={styles.amount}
        />
        {isEditable && <Icon name="pencil-outline" size={20} color="onPrimarySecondary" />}
      </View>
    </>
  );

  if (!isEditable) {
    return <View accessible>{content}</View>;
  }
  const amount = formatAmount(amountMinor, draft.currencyCode, {isAlwaysVisible: true});
  return (
    <>
      <Touchable
        aria-label={`${label}: ${amount}. ${t('count.amount.title')}`}
        onPress={() => setIsSheetOpen(true)}>
        {content}
      </Touchable>
      {isSheetOpen && <AmountSheet draft={draft} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  amount: {flexShrink: 1},
});
