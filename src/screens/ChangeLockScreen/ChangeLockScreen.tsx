import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '@components/toast';
import type {LockMode} from '@domain/settings';
import {useErrorToast} from '@hooks/useErrorToast';
import {useSettings} from '@hooks/useSettings';
import type {ScreenProps} from '@navigation/types';
import {BiometricPrompt} from '@screens/authentication/BiometricPrompt';
import {NewPinPrompt} from '@screens/authentication/NewPinPrompt';
import {PinPrompt} from '@screens/authentication/PinPrompt';
import {useSetLockModeMutation} from '@store/endpoints/lockEndpoints';

/** Asks for the current lock, if there is one, and then sets up `targetMode`. */
export function ChangeLockScreen({navigation, route}: ScreenProps<'ChangeLock'>) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const {targetMode} = route.params;
  const {lockMode} = useSettings();
  // The stored mode changes while this screen is still animating out.
  const [currentMode] = useState(lockMode);
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [setLockMode] = useSetLockModeMutation();

  function closeScreen() {
    // The user may have cancelled while the change was being stored.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function finishChange() {
    closeScreen();
    showSuccessToast(t(`lock.modes.${targetMode}.saved`));
  }

  async function saveLockMode(mode: Exclude<LockMode, 'pin'>) {
    const {error} = await setLockMode(mode);
    if (error) {
      showError(error);
    } else {
      finishChange();
    }
  }

  function handleAuthenticated() {
    if (targetMode === 'none') {
      void saveLockMode('none');
    } else {
      setIsAuthenticated(true);
    }
  }

  if (currentMode === 'pin' && !isAuthenticated) {
    return (
      <PinPrompt
        title={t('lock.pin.enterCurrent')}
        onSuccess={handleAuthenticated}
        onCancel={closeScreen}
      />
    );
  }
  if (currentMode === 'biometric' && !isAuthenticated) {
    return (
      <BiometricPrompt
        purpose="confirm"
        onSuccess={handleAuthenticated}
        onPasscodeRemoved={handleAuthenticated}
        onCancel={closeScreen}
      />
    );
  }
  if (targetMode === 'pin') {
    return <NewPinPrompt onSaved={finishChange} onCancel={closeScreen} />;
  }
  return (
    <BiometricPrompt
      purpose="enable"
      onSuccess={() => saveLockMode('biometric')}
      onCancel={closeScreen}
    />
  );
}
