import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import type {FaceValue} from '@domain/ledger/denomination';
import {getDefaultCurrencyCode} from '@domain/money/currencyCatalog';
import {useErrorToast} from '@hooks/useErrorToast';
import {usePlatform} from '@platform/PlatformContext';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {
  useAddDenominationMutation,
  useListDenominationsQuery,
  useSetDenominationHiddenMutation,
} from '@store/endpoints/denominationEndpoints';

export function useDenominationsScreen() {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const {deviceLocale} = usePlatform();
  const {data: containers = []} = useListContainersQuery();
  const [addDenomination] = useAddDenominationMutation();
  const [setDenominationHidden] = useSetDenominationHiddenMutation();

  const deviceCurrencyCode = getDefaultCurrencyCode(deviceLocale.getCurrencyCodes());
  const usedCurrencyCodes = containers.map(container => container.currencyCode);
  const [currencyCode, setCurrencyCode] = useState(usedCurrencyCodes[0] ?? deviceCurrencyCode);
  const denominationsQuery = useListDenominationsQuery(currencyCode);

  async function submitFaceValue(faceValue: FaceValue) {
    await addDenomination(faceValue).unwrap();
    showSuccessToast(t('settings.denominations.added'));
  }

  async function setVisibility(faceValue: FaceValue, isVisible: boolean) {
    const {error} = await setDenominationHidden({faceValue, hidden: !isVisible});
    if (error) {
      showError(error);
    }
  }

  return {
    currencyCode,
    setCurrencyCode,
    suggestedCurrencyCodes: [...usedCurrencyCodes, deviceCurrencyCode],
    denominationsQuery,
    submitFaceValue,
    setVisibility,
  };
}
