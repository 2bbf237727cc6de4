import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {toErrorPayload} from '@domain/AppError';
import {createSetupFormSchema, findFieldError, type SetupMode} from '@domain/sync/setupForm';
import type {SyncAccountInput} from '@domain/sync/syncState';
import {usePlatform} from '@platform/PlatformContext';
import {useAppDispatch} from '@store/hooks';
import {cancelSyncSetup} from '@store/thunks/syncThunks';

import {useDiscardGuard} from './useDiscardGuard';
import {useErrorToast} from './useErrorToast';

/** The form of the screens that start and join sync. Leaving one cancels its unfinished setup. */
export function useSyncSetupForm(mode: SetupMode) {
  const showError = useErrorToast();
  const dispatch = useAppDispatch();
  const {defaultSyncServerUrl, isHttpsRequired} = usePlatform().buildSettings;
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(createSetupFormSchema(mode, isHttpsRequired)),
    defaultValues: {syncCode: '', syncKey: '', confirmation: '', serverUrl: defaultSyncServerUrl},
  });
  const {discardPrompt, leaveScreen} = useDiscardGuard(formState.isDirty);

  useEffect(() => () => dispatch(cancelSyncSetup()), [dispatch]);

  function showSubmitError(error: unknown) {
    const payload = toErrorPayload(error);
    const fieldError = findFieldError(payload);
    if (fieldError !== null) {
      setError(fieldError.fieldName, {message: fieldError.code}, {shouldFocus: true});
    } else if (payload.code !== 'syncCancelled') {
      showError(payload);
    }
  }

  /** Validates the fields, then calls `submitInput` and shows its error, if any. */
  async function submitForm(submitInput: (input: SyncAccountInput) => Promise<void>) {
    // The keyboard's return key stays enabled during a submission.
    if (formState.isSubmitting) {
      return;
    }
    await handleSubmit(input => {
      Keyboard.dismiss();
      return submitInput(input).catch(showSubmitError);
    })();
  }

  return {
    control,
    discardPrompt,
    isSubmitting: formState.isSubmitting,
    submitForm,
    leaveScreen,
    setFocus,
  };
}

export type SyncSetupForm = ReturnType<typeof useSyncSetupForm>;
