import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@components/organisms/ConfirmDialog';

import {useCountContext, useEditDraft} from '../CountContext';

/** Confirming returns to the count without saving, because its quantities need checking. */
export function OutdatedRecountDialog({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {records} = useCountContext();
  const editDraft = useEditDraft();

  function clearDate() {
    editDraft(draft => ({...draft, occurredAt: null}));
    onClose();
  }

  return (
    <ConfirmDialog
      icon="clipboard-check-outline"
      title={t('count.outdatedRecount.title')}
      message={t('count.outdatedRecount.message', {name: records.container.name})}
      confirmLabel={t('count.outdatedRecount.confirm')}
      onConfirm={clearDate}
      onClose={onClose}
    />
  );
}
