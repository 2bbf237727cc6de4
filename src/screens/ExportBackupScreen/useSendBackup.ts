import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import type {ExportedBackup} from '@domain/backup/backup';
import type {FileDestination} from '@domain/fileDestination';
import {useErrorToast} from '@hooks/useErrorToast';
import {useUpdateSettings} from '@hooks/useSettings';
import {useAppDispatch} from '@store/hooks';
import {sendBackup} from '@store/thunks/backupThunks';

export function useSendBackup(backup: ExportedBackup, onSent: () => void) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const dispatch = useAppDispatch();
  const updateSettings = useUpdateSettings();
  const [pendingDestination, setPendingDestination] = useState<FileDestination | null>(null);
  const [isShareUnconfirmed, setIsShareUnconfirmed] = useState(false);

  async function completeExport() {
    showSuccessToast(t('backup.export.done'));
    await updateSettings({lastExportAt: backup.summary.exportedAt});
    onSent();
  }

  async function sendFile(destination: FileDestination) {
    setPendingDestination(destination);
    try {
      const isConfirmed = await dispatch(sendBackup(backup, destination));
      if (isConfirmed) {
        await completeExport();
      } else if (destination === 'share') {
        // Android can report a completed share as cancelled, so only the user knows.
        setIsShareUnconfirmed(true);
      }
    } catch (error) {
      showError(error);
    } finally {
      setPendingDestination(null);
    }
  }

  return {pendingDestination, isShareUnconfirmed, sendFile, completeExport};
}
