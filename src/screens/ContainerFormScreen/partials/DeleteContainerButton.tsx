import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '@components/atoms/TextButton';
import {ConfirmDialog, type ConfirmDialogProps} from '@components/organisms/ConfirmDialog';
import {TypedConfirmDialog} from '@components/organisms/TypedConfirmDialog';
import {showSuccessToast} from '@components/toast';
import {
  type ContainerSummary,
  isContainerEmpty,
  listCurrencyTotals,
} from '@domain/ledger/container';
import {useFormatter} from '@i18n/FormatterContext';
import {useDeleteContainerMutation} from '@store/endpoints/containerEndpoints';

interface DeleteContainerProps {
  container: ContainerSummary;
  onDeleted(): void;
}

function DeleteContainerDialog({
  container,
  onDeleted,
  onClose,
}: DeleteContainerProps & {onClose(): void}) {
  const {t} = useTranslation();
  const {formatTotals} = useFormatter();
  const [deleteContainer, {isLoading, error}] = useDeleteContainerMutation();

  async function confirmDeletion() {
    const result = await deleteContainer(container.id);
    if (!result.error) {
      onClose();
      onDeleted();
      showSuccessToast(t('containers.delete.done', {name: container.name}));
    }
  }

  const dialogProps: ConfirmDialogProps = {
    icon: 'trash-can-outline',
    title: t('containers.delete.title', {name: container.name}),
    confirmLabel: t('common.delete'),
    isDestructive: true,
    isBusy: isLoading,
    error,
    onConfirm: confirmDeletion,
    onClose,
  };
  if (isContainerEmpty(container)) {
    return <ConfirmDialog message={t('containers.delete.emptyMessage')} {...dialogProps} />;
  }

  const amount = formatTotals(listCurrencyTotals(container));
  return (
    <TypedConfirmDialog
      message={t('containers.delete.message', {amount})}
      confirmationWord={t('common.deleteConfirmationWord')}
      {...dialogProps}
    />
  );
}

export function DeleteContainerButton(props: DeleteContainerProps) {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="trash-can-outline"
        color="negative"
        label={t('containers.delete.open')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteContainerDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
