import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import type {ContainerSummary} from '@domain/ledger/container';
import type {Transaction} from '@domain/ledger/transaction';
import {getEndpointNames} from '@i18n/transactionText';
import {useUndoTransactionMutation} from '@store/endpoints/ledgerEndpoints';

export function useUndoConfirmation(containers: ContainerSummary[]) {
  const {t} = useTranslation();
  const [transaction, setTransaction] = useState<Transaction | null>(null);
  const [undoTransaction, undoResult] = useUndoTransactionMutation();

  function closeDialog() {
    setTransaction(null);
    undoResult.reset();
  }

  async function confirmUndo(transactionId: string) {
    const {error} = await undoTransaction(transactionId);
    if (!error) {
      closeDialog();
      showSuccessToast(t('history.undo.done'));
    }
  }

  return {
    requestUndo: setTransaction,
    /** The props of an `UndoDialog`, or null while there is nothing to confirm. */
    undoPrompt: transaction && {
      transaction,
      endpointNames: getEndpointNames(transaction, containers, t),
      isBusy: undoResult.isLoading,
      error: undoResult.error,
      onConfirm: () => confirmUndo(transaction.id),
      onClose: closeDialog,
    },
  };
}
