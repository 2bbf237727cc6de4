import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard} from 'react-native';

import {Button} from '@components/atoms/Button';
import type {LockMode} from '@domain/settings';
import {useAndroidBack} from '@hooks/useAndroidBack';
import {BiometricPrompt} from '@screens/authentication/BiometricPrompt';
import {LockLayout} from '@screens/authentication/LockLayout';
import {NewPinPrompt} from '@screens/authentication/NewPinPrompt';
import {PinPrompt} from '@screens/authentication/PinPrompt';

interface LockScreenProps {
  lockMode: Exclude<LockMode, 'none'>;
  onUnlock(): void;
}

export function LockScreen({lockMode, onUnlock}: LockScreenProps) {
  const {t} = useTranslation();
  const [step, setStep] = useState<'authenticate' | 'passcodeRemoved' | 'setPin'>('authenticate');

  useAndroidBack(BackHandler.exitApp);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (step === 'setPin') {
    return <NewPinPrompt onSaved={onUnlock} />;
  }
  if (step === 'passcodeRemoved') {
    return (
      <LockLayout
        title={t('lock.passcodeRemoved.title')}
        message={t('lock.passcodeRemoved.message')}
        controls={
          <Button variant="accent" label={t('lock.setPin')} onPress={() => setStep('setPin')} />
        }
      />
    );
  }
  if (lockMode === 'pin') {
    return <PinPrompt title={t('lock.pin.enter')} onSuccess={onUnlock} />;
  }
  return (
    <BiometricPrompt
      purpose="unlock"
      onSuccess={onUnlock}
      onPasscodeRemoved={() => setStep('passcodeRemoved')}
    />
  );
}
