import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import type {JoinPreview, JoinStrategy} from '@domain/sync/joinPreview';
import type {SyncAccountInput} from '@domain/sync/syncState';
import {useSyncSetupForm} from '@hooks/useSyncSetupForm';
import {useAppDispatch} from '@store/hooks';
import {completeJoin, prepareJoin} from '@store/thunks/syncThunks';

export function useJoinSync() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSyncSetupForm('join');
  const [preview, setPreview] = useState<JoinPreview | null>(null);

  async function joinWithStrategy(strategy: JoinStrategy) {
    try {
      await dispatch(completeJoin(strategy));
    } catch (error) {
      // A retry has to register and pull again, so it starts from the form.
      setPreview(null);
      throw error;
    }
    form.leaveScreen(StackActions.popTo('Tabs', {screen: 'Containers'}));
    showSuccessToast(t('sync.join.done'));
  }

  async function connectDevice(input: SyncAccountInput) {
    const joinPreview = await dispatch(prepareJoin(input));
    if (joinPreview.isChoiceRequired) {
      setPreview(joinPreview);
    } else {
      await joinWithStrategy('keepBoth');
    }
  }

  return {
    form,
    /** Null until the user has to choose a `JoinStrategy`. */
    preview,
    submitCredentials: () => form.submitForm(connectDevice),
    submitStrategy: (strategy: JoinStrategy) => form.submitForm(() => joinWithStrategy(strategy)),
  };
}
