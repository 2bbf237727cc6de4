import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CURRENCY_CODES} from '@domain/money/currencyCatalog';
import {getNarrowSymbol} from '@domain/money/formatMoney';
import {getCurrencyName} from '@i18n/getCurrencyName';
import {searchCurrencies, sortCurrenciesByName} from '@i18n/searchCurrencies';
import {SPACING} from '@theme';

import {AppText} from '../atoms/AppText';
import {Divider} from '../atoms/Divider';
import {OptionRow} from '../molecules/OptionRow';
import {SearchField} from '../molecules/SearchField';
import {BottomSheet} from './BottomSheet';

interface CurrencyPickerSheetProps {
  selectedCode: string;
  /** Listed before the rest of the catalog. */
  suggestedCodes: string[];
  onSelect(currencyCode: string): void;
  onClose(): void;
}

export function CurrencyPickerSheet({
  selectedCode,
  suggestedCodes,
  onSelect,
  onClose,
}: CurrencyPickerSheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const catalogCodes = useMemo(() => sortCurrenciesByName(CURRENCY_CODES, t), [t]);
  const currencyCodes = searchCurrencies(
    [selectedCode, ...suggestedCodes, ...catalogCodes],
    query,
    t,
  );

  return (
    <BottomSheet isFullHeight title={t('common.currencyPicker.title')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          variant="muted"
          label={t('common.currencyPicker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        role="radiogroup"
        aria-label={t('common.currencyPicker.title')}
        data={currencyCodes}
        keyExtractor={code => code}
        initialNumToRender={14}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, {paddingBottom: insets.bottom}]}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
            {t('common.currencyPicker.noMatch')}
          </AppText>
        }
        renderItem={({item: code}) => (
          <OptionRow
            title={getCurrencyName(code, t)}
            subtitle={[...new Set([code, getNarrowSymbol(code)])].join(' · ')}
            isSelected={code === selectedCode}
            onPress={() => {
              onClose();
              onSelect(code);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.gutter, paddingVertical: 4},
  list: {paddingHorizontal: SPACING.gutter + 4},
  emptyMessage: {padding: 32},
});
