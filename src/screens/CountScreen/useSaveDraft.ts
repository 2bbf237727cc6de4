import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {showErrorToast, showSuccessToast} from '@components/organisms/ToastHost';
import {type Draft, isMovementType} from '@domain/count/draft';
import {toTransactionInput} from '@domain/count/draftTotals';
import {useFormatter} from '@i18n/FormatterContext';
import {translateError} from '@i18n/translateError';
import type {RootStackParamList} from '@navigation/types';
import {useSaveTransactionMutation} from '@store/endpoints/ledgerEndpoints';
import {useUpdateSettingsMutation} from '@store/endpoints/settingsEndpoints';

import {useCountContext} from './CountContext';
import {getSavedMessage} from './mappers';

/** An empty count of the same type, containers and currency. */
function getNextCountParams(draft: Draft): RootStackParamList['Count'] {
  const {containerId, type, currencyCode} = draft;
  const targetContainerId = draft.targetContainerId ?? undefined;
  const prefill = {targetContainerId, quantities: {}, returnedQuantities: {}, note: ''};
  return {containerId, type, currencyCode, prefill};
}

export function useSaveDraft(draft: Draft, onSaved: () => void) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {records} = useCountContext();
  const [updateSettings] = useUpdateSettingsMutation();
  const [saveTransaction, {isLoading, isSuccess}] = useSaveTransactionMutation();

  async function saveDraft() {
    const {data: transaction, error} = await saveTransaction(toTransactionInput(draft, records));
    if (transaction === undefined) {
      showErrorToast(translateError(error, t));
      return;
    }

    onSaved();
    const message = getSavedMessage(transaction, {records, t, formatter});
    if (!isMovementType(draft.type)) {
      showSuccessToast(message);
      return;
    }
    showSuccessToast(message, {
      label: t('count.saved.addAnother'),
      onPress: () => navigation.navigate('Count', getNextCountParams(draft)),
    });
    // A failure here is not shown, because its message would deny that the transaction was saved.
    await updateSettings({lastCount: {containerId: draft.containerId, type: draft.type}});
  }

  return {saveDraft, isSaving: isLoading || isSuccess};
}
