import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import type {FaceValue} from '@domain/ledger/denomination';
import {useFormatter} from '@i18n/FormatterContext';
import {useRemoveDenominationMutation} from '@store/endpoints/denominationEndpoints';

interface RemoveDenominationDialogProps {
  faceValue: FaceValue;
  onClose(): void;
}

export function RemoveDenominationDialog({faceValue, onClose}: RemoveDenominationDialogProps) {
  const {t} = useTranslation();
  const {describeDenomination} = useFormatter();
  const [removeDenomination, {isLoading, error}] = useRemoveDenominationMutation();

  async function confirmRemoval() {
    const result = await removeDenomination(faceValue);
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('settings.denominations.remove.title')}
      message={t('settings.denominations.remove.message', {
        denomination: describeDenomination(faceValue),
      })}
      confirmLabel={t('settings.denominations.remove.confirm')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
