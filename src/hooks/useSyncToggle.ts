import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showErrorToast} from '@components/organisms/ToastHost';
import {toErrorPayload} from '@domain/AppError';
import {translateError} from '@i18n/translateError';
import {useAppDispatch} from '@store/hooks';
import {setSyncEnabled} from '@store/syncThunks';

/** Turns sync on or off on a device that has credentials, and shows a toast when that fails. */
export function useSyncToggle() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isEnabling, setIsEnabling] = useState(false);

  async function toggleSync(isEnabled: boolean) {
    setIsEnabling(isEnabled);
    try {
      await dispatch(setSyncEnabled(isEnabled));
    } catch (error) {
      showErrorToast(translateError(toErrorPayload(error), t));
    } finally {
      setIsEnabling(false);
    }
  }

  return {isEnabling, toggleSync};
}
