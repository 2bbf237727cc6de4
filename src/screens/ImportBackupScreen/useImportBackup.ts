import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import {type ErrorPayload, toErrorPayload} from '@domain/AppError';
import type {BackupContents, ImportTarget, PickedBackup} from '@domain/backup/backup';
import {useAppDispatch} from '@store/hooks';
import {importBackup, pickBackup, prepareImport} from '@store/thunks/backupThunks';

type ImportStep =
  | {name: 'file'}
  | {name: 'passphrase'; backup: PickedBackup}
  | {name: 'preview'; contents: BackupContents; target: ImportTarget};

/** The file and its records live only in this hook's state, so unmounting releases them. */
export function useImportBackup() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({name: 'file'});
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<ErrorPayload | null>(null);

  async function runTask(task: () => Promise<void>) {
    setError(null);
    setProgress(0);
    try {
      await task();
    } catch (taskError) {
      const payload = toErrorPayload(taskError);
      setError(payload);
      if (payload.code === 'backupContentsInvalid') {
        setStep({name: 'file'});
      }
    } finally {
      setProgress(null);
    }
  }

  function chooseFile() {
    void runTask(async () => {
      const backup = await dispatch(pickBackup(setProgress));
      if (backup !== null) {
        setStep({name: 'passphrase', backup});
      }
    });
  }

  function submitPassphrase(backup: PickedBackup, passphrase: string) {
    void runTask(async () => {
      const {contents, target} = await dispatch(prepareImport(backup, passphrase, setProgress));
      setStep({name: 'preview', contents, target});
    });
  }

  function confirmImport(contents: BackupContents, shouldDisconnect: boolean) {
    void runTask(async () => {
      await dispatch(importBackup(contents, {shouldDisconnect, onProgress: setProgress}));
      showSuccessToast(t('backup.import.done'));
    });
  }

  function discardFile() {
    setError(null);
    setStep({name: 'file'});
  }

  return {
    step,
    progress,
    error,
    chooseFile,
    submitPassphrase,
    confirmImport,
    discardFile,
    clearError: () => setError(null),
  };
}
