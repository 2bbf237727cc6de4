import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import {type Draft, isMovementType} from '@domain/count/draft';
import {toTransactionInput} from '@domain/count/draftTotals';
import {useErrorToast} from '@hooks/useErrorToast';
import {useFormatter} from '@i18n/FormatterContext';
import type {CountParams} from '@navigation/routes/countRoutes';
import {useSaveTransactionMutation} from '@store/endpoints/ledgerEndpoints';
import {useUpdateSettingsMutation} from '@store/endpoints/settingsEndpoints';

import {useCountContext} from './CountContext';
import {getSavedMessage} from './mappers';

/** An empty count of the same type, containers and currency. */
function getNextCountParams(draft: Draft): CountParams {
  const {containerId, type, currencyCode} = draft;
  const targetContainerId = draft.targetContainerId ?? undefined;
  const prefill = {targetContainerId, quantities: {}, returnedQuantities: {}, note: ''};
  return {containerId, type, currencyCode, prefill};
}

export function useSaveDraft(draft: Draft, onSaved: () => void) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {records} = useCountContext();
  const [updateSettings] = useUpdateSettingsMutation();
  const [saveTransaction, {isLoading, isSuccess}] = useSaveTransactionMutation();

  async function saveDraft() {
    const {data: transaction, error} = await saveTransaction(toTransactionInput(draft, records));
    if (transaction === undefined) {
      showError(error);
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
