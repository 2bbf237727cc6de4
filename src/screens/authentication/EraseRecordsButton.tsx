import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '@components/atoms/TextButton';
import {TypedConfirmDialog} from '@components/organisms/TypedConfirmDialog';
import {useEraseRecordsMutation} from '@store/endpoints/storageEndpoints';
import {useAppDispatch} from '@store/hooks';
import {resetAppState} from '@store/thunks/resetAppState';
import type {ColorName} from '@theme';

type EraseReason = 'forgotPin' | 'startOver';

function EraseRecordsDialog({reason, onClose}: {reason: EraseReason; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [eraseRecords, {isLoading, error}] = useEraseRecordsMutation();

  async function confirmErasure() {
    const result = await eraseRecords();
    if (!result.error) {
      dispatch(resetAppState());
    }
  }

  return (
    <TypedConfirmDialog
      icon="trash-can-outline"
      title={t('recovery.erase.title')}
      message={t(`recovery.erase.${reason}.message`)}
      confirmationWord={t('recovery.erase.confirmationWord')}
      confirmLabel={t('recovery.erase.confirm')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmErasure}
      onClose={onClose}
    />
  );
}

/** Erases the device after a typed confirmation. The first-run screen then offers to restore. */
export function EraseRecordsButton({reason, color}: {reason: EraseReason; color: ColorName}) {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <TextButton
        color={color}
        label={t(`recovery.erase.${reason}.open`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <EraseRecordsDialog reason={reason} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
