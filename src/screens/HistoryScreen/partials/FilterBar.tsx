import {type ComponentRef, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';

import {Chip} from '@components/atoms/Chip';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {TYPE_TILES} from '@components/typeTiles';
import {TRANSACTION_TYPES, type TransactionType} from '@domain/ledger/transaction';
import {useFormatter} from '@i18n/FormatterContext';
import {getContainerName} from '@i18n/transactionText';
import {SIZES, SPACING} from '@theme';

import {describePeriod} from '../mappers';
import type {HistoryScreenState} from '../useHistoryScreen';
import {PeriodSheet} from './PeriodSheet';

type FilterName = 'container' | 'type' | 'period';

const ALL_OPTION = {value: null, icon: 'view-grid-outline', tint: 'silver'} as const;

export function FilterBar({history}: {history: HistoryScreenState}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const lastOpenedNameRef = useRef<FilterName | null>(null);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {selection, fixedContainerId, containersQuery, updateSelection} = history;
  const containers = containersQuery.data ?? [];
  const closeSheet = () => setOpenFilterName(null);

  const selectedLabels = {
    container: selection.containerId && getContainerName(selection.containerId, containers, t),
    type: selection.type && t(`history.types.${selection.type}`),
    period: selection.period && describePeriod(selection.period, formatter, t),
  };

  /** The period's chip is the last one, so a longer label extends past the screen's edge. */
  function revealPeriodChip() {
    if (lastOpenedNameRef.current === 'period' && selection.period !== null) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  }

  function renderChip(filterName: FilterName) {
    const selectedLabel = selectedLabels[filterName];
    const valueLabel = selectedLabel ?? t(`history.filters.${filterName}.all`);
    return (
      <Chip
        label={selectedLabel ?? t(`history.filters.${filterName}.placeholder`)}
        aria-label={`${t(`history.filters.${filterName}.title`)}: ${valueLabel}`}
        variant={selectedLabel === null ? 'surface' : 'selected'}
        trailingIcon="chevron-down"
        style={styles.chip}
        onPress={() => {
          Keyboard.dismiss();
          lastOpenedNameRef.current = filterName;
          setOpenFilterName(filterName);
        }}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
        onContentSizeChange={revealPeriodChip}>
        {fixedContainerId === null && renderChip('container')}
        {renderChip('type')}
        {renderChip('period')}
      </ScrollView>
      {openFilterName === 'container' && (
        <OptionSheet<string | null>
          title={t('history.filters.container.title')}
          options={[
            {...ALL_OPTION, title: t('history.filters.container.all')},
            ...containers.map(({id, name, icon, color}) => ({
              value: id,
              title: name,
              icon,
              tint: color,
            })),
          ]}
          selectedValue={selection.containerId}
          onSelect={containerId => updateSelection({containerId})}
          onClose={closeSheet}
        />
      )}
      {openFilterName === 'type' && (
        <OptionSheet<TransactionType | null>
          title={t('history.filters.type.title')}
          options={[
            {...ALL_OPTION, title: t('history.filters.type.all')},
            ...TRANSACTION_TYPES.map(type => ({
              value: type,
              title: t(`history.types.${type}`),
              ...TYPE_TILES[type],
            })),
          ]}
          selectedValue={selection.type}
          onSelect={type => updateSelection({type})}
          onClose={closeSheet}
        />
      )}
      {openFilterName === 'period' && (
        <PeriodSheet
          period={selection.period}
          onSelect={period => updateSelection({period})}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingBottom: 4},
  // A scroll view clips the chips' hitSlop to its own bounds.
  chips: {
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: (SIZES.touchTarget - SIZES.chip) / 2,
  },
  chip: {maxWidth: 250, gap: 2, paddingRight: 8},
});
