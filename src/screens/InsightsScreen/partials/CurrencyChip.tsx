import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@components/atoms/Chip';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {getCurrencyName} from '@i18n/getCurrencyName';

interface CurrencyChipProps {
  currencyCodes: string[];
  selectedCode: string;
  onSelect(currencyCode: string): void;
}

export function CurrencyChip({currencyCodes, selectedCode, onSelect}: CurrencyChipProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('common.currencyPicker.title');
  return (
    <>
      <Chip
        aria-label={`${title}, ${selectedCode}`}
        label={selectedCode}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={currencyCodes.map(code => ({
            value: code,
            title: getCurrencyName(code, t),
            subtitle: code,
          }))}
          selectedValue={selectedCode}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
