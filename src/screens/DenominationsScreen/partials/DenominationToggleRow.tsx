import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {DenominationBadge} from '@components/atoms/DenominationBadge';
import {IconButton} from '@components/atoms/IconButton';
import {Toggle} from '@components/atoms/Toggle';
import type {DenominationListItem} from '@domain/ledger/denomination';
import {useFormatter} from '@i18n/FormatterContext';
import {SIZES, SPACING, useIsLargeText} from '@theme';

interface DenominationToggleRowProps {
  denomination: DenominationListItem;
  onVisibilityChange(isVisible: boolean): void;
  onRemove(): void;
}

export function DenominationToggleRow({
  denomination,
  onVisibilityChange,
  onRemove,
}: DenominationToggleRowProps) {
  const {t} = useTranslation();
  const {describeDenomination} = useFormatter();
  const isLargeText = useIsLargeText();
  const {hidden, isCustom, isRemovable} = denomination;
  const description = describeDenomination(denomination);

  const status = (
    <>
      <AppText variant="callout" color={hidden ? 'textSecondary' : 'text'}>
        {t(hidden ? 'settings.denominations.hidden' : 'settings.denominations.shown')}
      </AppText>
      {isCustom && (
        <AppText variant="caption" color="textSecondary">
          {t(isRemovable ? 'settings.denominations.custom' : 'settings.denominations.customInUse')}
        </AppText>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      <View style={styles.controls}>
        <View style={styles.badge}>
          <DenominationBadge denomination={denomination} />
        </View>
        <View style={styles.status}>{!isLargeText && status}</View>
        {isRemovable && (
          <IconButton
            icon="trash-can-outline"
            color="negative"
            label={t('settings.denominations.remove.open', {denomination: description})}
            onPress={() => onRemove()}
          />
        )}
        <Toggle
          label={t('settings.denominations.show', {denomination: description})}
          isOn={!hidden}
          onChange={onVisibilityChange}
        />
      </View>
      {isLargeText && status}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 4},
  controls: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  badge: {minWidth: 50, maxWidth: '48%', alignItems: 'center'},
  status: {flex: 1, paddingVertical: 2},
});
