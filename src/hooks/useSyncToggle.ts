import {useState} from 'react';

import {useAppDispatch} from '@store/hooks';
import {setSyncEnabled} from '@store/thunks/syncThunks';

import {useErrorToast} from './useErrorToast';

/** Turns sync on or off on a device that has credentials, and shows a toast when that fails. */
export function useSyncToggle() {
  const showError = useErrorToast();
  const dispatch = useAppDispatch();
  const [isEnabling, setIsEnabling] = useState(false);

  async function toggleSync(isEnabled: boolean) {
    setIsEnabling(isEnabled);
    try {
      await dispatch(setSyncEnabled(isEnabled));
    } catch (error) {
      showError(error);
    } finally {
      setIsEnabling(false);
    }
  }

  return {isEnabling, toggleSync};
}
