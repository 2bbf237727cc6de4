import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {HintText} from '@components/atoms/HintText';
import {AddDenominationSheet} from '@components/organisms/AddDenominationSheet';
import {CurrencyField} from '@components/organisms/CurrencyField';
import {QueryContent} from '@components/templates/QueryContent';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';

import {DenominationList} from './partials/DenominationList';
import {useDenominationsScreen} from './useDenominationsScreen';

export function DenominationsScreen({navigation}: ScreenProps<'Denominations'>) {
  const {t} = useTranslation();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const {
    currencyCode,
    setCurrencyCode,
    suggestedCurrencyCodes,
    denominationsQuery,
    submitFaceValue,
    setVisibility,
  } = useDenominationsScreen();

  return (
    <StackScreen title={t('settings.denominations.title')} onBack={navigation.goBack}>
      <ScrollContent
        footer={
          !denominationsQuery.isError && (
            <Button
              icon="plus"
              label={t('common.addDenomination.title')}
              onPress={() => setIsAddSheetOpen(true)}
            />
          )
        }>
        <CurrencyField
          currencyCode={currencyCode}
          suggestedCodes={suggestedCurrencyCodes}
          onChange={setCurrencyCode}
        />
        <HintText>{t('settings.denominations.hint')}</HintText>
        <QueryContent query={denominationsQuery}>
          {denominations => (
            <DenominationList denominations={denominations} onVisibilityChange={setVisibility} />
          )}
        </QueryContent>
      </ScrollContent>
      {isAddSheetOpen && (
        <AddDenominationSheet
          currencyCode={currencyCode}
          onSubmit={submitFaceValue}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
