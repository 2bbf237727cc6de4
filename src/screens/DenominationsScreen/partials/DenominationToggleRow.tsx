import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {DenominationBadge} from '@components/atoms/DenominationBadge';
import {IconButton} from '@components/atoms/IconButton';
import {Toggle} from '@components/atoms/Toggle';
import type {DenominationListItem} from '@domain/ledger/denomination';
import {useFormatter} from '@i18n/FormatterContext';
import {SIZES, SPACING} from '@theme';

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
  const {hidden, isCustom, isRemovable} = denomination;
  const description = describeDenomination(denomination);

  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <View style={styles.badge}>
          <DenominationBadge denomination={denomination} />
        </View>
        <View style={styles.status}>
          <AppText variant="callout" color={hidden ? 'textSecondary' : 'text'}>
            {t(hidden ? 'settings.denominations.hidden' : 'settings.denominations.shown')}
          </AppText>
          {isCustom && (
            <AppText variant="caption" color="textSecondary">
              {t(
                isRemovable
                  ? 'settings.denominations.custom'
                  : 'settings.denominations.customInUse',
              )}
            </AppText>
          )}
        </View>
      </View>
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
  );
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.control, flexDirection: 'row', alignItems: 'center', gap: 8},
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 4,
    columnGap: SPACING.gap,
    paddingVertical: 8,
  },
  badge: {minWidth: 50, maxWidth: '100%', alignItems: 'center'},
  status: {maxWidth: '100%'},
});
