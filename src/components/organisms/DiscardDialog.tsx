import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from './ConfirmDialog';

interface DiscardDialogProps {
  title?: string;
  message?: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
}

export function DiscardDialog(props: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      cancelLabel={t('common.discard.cancel')}
      confirmLabel={t('common.discard.confirm')}
      {...props}
    />
  );
}
