import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {TypedConfirmDialog} from '@components/organisms/TypedConfirmDialog';
import {showSuccessToast} from '@components/toast';
import {type ErrorPayload, toErrorPayload} from '@domain/AppError';
import {useAppDispatch} from '@store/hooks';
import {deleteSyncAccount, disconnectDevice} from '@store/thunks/syncThunks';

export type EndSyncAction = 'disconnect' | 'deleteAccount';

interface EndSyncDialogProps {
  action: EndSyncAction;
  onEnded(): void;
  onClose(): void;
}

export function EndSyncDialog({action, onEnded, onClose}: EndSyncDialogProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [errorPayload, setErrorPayload] = useState<ErrorPayload>();

  async function endSync() {
    setIsBusy(true);
    try {
      await dispatch(action === 'disconnect' ? disconnectDevice() : deleteSyncAccount());
      onClose();
      onEnded();
      showSuccessToast(t(`sync.${action}.done`));
    } catch (error) {
      setErrorPayload(toErrorPayload(error));
      setIsBusy(false);
    }
  }

  const dialogProps = {
    title: t(`sync.${action}.title`),
    message: t(`sync.${action}.message`),
    confirmLabel: t(`sync.${action}.confirm`),
    error: errorPayload,
    isBusy,
    onConfirm: endSync,
    onClose,
  };
  if (action === 'disconnect') {
    return <ConfirmDialog icon="link-variant-off" {...dialogProps} />;
  }
  return (
    <TypedConfirmDialog
      icon="trash-can-outline"
      confirmationWord={t('common.deleteConfirmationWord')}
      {...dialogProps}
    />
  );
}
