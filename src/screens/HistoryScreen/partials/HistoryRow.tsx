import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {TextButton} from '@components/atoms/TextButton';
import {Touchable} from '@components/atoms/Touchable';
import type {HistoryEntry} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {SPACING, useIsLargeText} from '@theme';

import {TYPE_TILES} from '../typeTiles';
import {useEntryText} from '../useEntryText';

interface HistoryRowProps {
  entry: HistoryEntry;
  containers: ContainerSummary[];
  viewedContainerId: string | null;
  onUndo(entry: HistoryEntry): void;
}

function HistoryRowContent({entry, containers, viewedContainerId, onUndo}: HistoryRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {title, subtitle, signedAmount, accessibilityLabel} = useEntryText(
    entry,
    containers,
    viewedContainerId,
  );
  const {icon, tint} = TYPE_TILES[entry.type];
  const textColor = entry.undone ? 'textSecondary' : 'text';

  const amount = (
    <Amount
      {...signedAmount}
      size={17}
      color={signedAmount.hasPlusSign && !entry.undone ? 'positive' : textColor}
      maxWidthFraction={isLargeText ? 0.6 : 0.32}
      isStruckThrough={entry.undone}
    />
  );

  // Undo is a sibling of the row's button, because a screen reader cannot reach a nested control.
  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        aria-label={accessibilityLabel}
        style={[styles.button, !isLargeText && styles.fill]}
        onPress={() => navigation.navigate('TransactionDetail', {transactionId: entry.id})}>
        <IconTile icon={icon} tint={entry.undone ? 'silver' : tint} />
        <View style={styles.fill}>
          <AppText
            weight="semibold"
            color={textColor}
            numberOfLines={isLargeText ? 2 : 1}
            style={entry.undone && styles.struckThrough}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
          {isLargeText && amount}
        </View>
        {!isLargeText && !entry.isUndoable && amount}
      </Touchable>
      {entry.isUndoable && (
        <View style={styles.undoColumn}>
          {!isLargeText && amount}
          <TextButton
            isInline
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
  row: {flexDirection: 'row', gap: SPACING.gap},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  fill: {flex: 1},
  struckThrough: {textDecorationLine: 'line-through'},
  undoColumn: {alignItems: 'flex-end', justifyContent: 'center', gap: 2, paddingVertical: 13},
});
