import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {TextButton} from '@components/atoms/TextButton';
import {Touchable} from '@components/atoms/Touchable';
import {TYPE_TILES} from '@components/typeTiles';
import type {HistoryEntry} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING, useIsLargeText} from '@theme';

import {useEntryText} from '../useEntryText';

// A longer amount would leave no room for the title on a small phone.
const MAX_INLINE_AMOUNT_LENGTH = 14;

interface HistoryRowProps {
  entry: HistoryEntry;
  containers: ContainerSummary[];
  viewedContainerId: string | null;
  onUndo(entry: HistoryEntry): void;
}

function HistoryRowContent({entry, containers, viewedContainerId, onUndo}: HistoryRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const isLargeText = useIsLargeText();
  const {title, subtitle, hasAmount, signedAmount, accessibilityLabel} = useEntryText(
    entry,
    containers,
    viewedContainerId,
  );
  const {icon, tint} = TYPE_TILES[entry.type];
  const textColor = entry.undone ? 'textSecondary' : 'text';
  const amountText = formatAmount(signedAmount.amountMinor, entry.currencyCode, signedAmount);
  const isStacked = isLargeText || amountText.length > MAX_INLINE_AMOUNT_LENGTH;
  const isAmountInUndoColumn = entry.isUndoable && !isStacked;

  const amount = hasAmount && (
    <Amount
      {...signedAmount}
      size={17}
      align="right"
      color={signedAmount.hasPlusSign && !entry.undone ? 'positive' : textColor}
      maxWidthFraction={isStacked ? 0.75 : 0.3}
      isStruckThrough={entry.undone}
    />
  );

  // Undo is a sibling of the row's button, because a screen reader cannot reach a nested control.
  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        aria-label={accessibilityLabel}
        style={[styles.button, !isStacked && [styles.row, styles.fill]]}
        onPress={() => navigation.navigate('TransactionDetail', {transactionId: entry.id})}>
        <View style={[styles.row, !isStacked && styles.fill]}>
          <IconTile icon={icon} tint={entry.undone ? 'silver' : tint} />
          <View style={styles.fill}>
            <AppText
              weight="semibold"
              color={textColor}
              numberOfLines={isLargeText || entry.note === null ? 2 : 1}
              style={entry.undone && styles.struckThrough}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
        </View>
        {!isAmountInUndoColumn && amount}
      </Touchable>
      {entry.isUndoable && (
        <View style={[styles.undoColumn, isStacked && styles.stackedUndoColumn]}>
          {isAmountInUndoColumn && amount}
          <TextButton
            isInline={!isStacked}
            icon="undo-variant"
            label={t('history.undo.action')}
            aria-label={t('history.undo.rowAction', {title})}
            onPress={() => onUndo(entry)}
          />
        </View>
      )}
    </View>
  );
}

export const HistoryRow = memo(HistoryRowContent);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  button: {gap: 4, paddingVertical: SPACING.gap},
  fill: {flex: 1},
  struckThrough: {textDecorationLine: 'line-through'},
  // The padding keeps the button's hitSlop within the bounds of its parent.
  undoColumn: {alignItems: 'flex-end', gap: 2, paddingVertical: 13},
  stackedUndoColumn: {marginTop: -SPACING.gap, paddingVertical: 0},
});
