import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import type {ExportedBackup} from '@domain/backup/backup';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useErrorToast} from '@hooks/useErrorToast';
import {useAppDispatch} from '@store/hooks';
import {createBackup} from '@store/thunks/backupThunks';

import {passphraseFormSchema, type PassphraseFormValues} from './passphraseFormSchema';

export function useExportBackup() {
  const showError = useErrorToast();
  const dispatch = useAppDispatch();
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const {control, formState, handleSubmit, reset, setFocus} = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: {passphrase: '', confirmation: ''},
  });
  const {discardPrompt, leaveScreen} = useDiscardGuard(formState.isDirty || backup !== null);

  async function encryptRecords({passphrase}: PassphraseFormValues) {
    setProgress(0);
    try {
      setBackup(await dispatch(createBackup(passphrase, setProgress)));
      reset();
    } catch (error) {
      showError(error);
    } finally {
      setProgress(null);
    }
  }

  return {
    backup,
    discardPrompt,
    leaveScreen,
    formProps: {
      control,
      progress,
      onNext: () => setFocus('confirmation'),
      onSubmit: () => {
        void handleSubmit(encryptRecords)();
      },
    },
  };
}
