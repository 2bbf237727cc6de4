import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import type {AuthenticationResult} from '@platform/DeviceAuthenticator';
import {usePlatform} from '@platform/PlatformContext';

import {LockLayout} from './LockLayout';
import {StatusMessage} from './StatusMessage';

interface BiometricPromptProps {
  purpose: 'unlock' | 'confirm' | 'enable';
  onSuccess(): void;
  /** Removing the device passcode takes that passcode, so it also identifies the owner. */
  onPasscodeRemoved?(): void;
  onCancel?(): void;
}

/** Shows the system's biometric prompt once on mount, then offers it and the device passcode. */
export function BiometricPrompt({
  purpose,
  onSuccess,
  onPasscodeRemoved,
  onCancel,
}: BiometricPromptProps) {
  const {t} = useTranslation();
  const {deviceAuthenticator} = usePlatform();
  const [status, setStatus] = useState<AuthenticationResult | 'pending'>('pending');
  const prompt = {title: t(`lock.biometric.${purpose}.prompt`), cancelLabel: t('common.cancel')};

  async function awaitResult(resultPromise: Promise<AuthenticationResult>) {
    setStatus('pending');
    const result = await resultPromise.catch(() => 'failed' as const);
    setStatus(result);
    if (result === 'success') {
      onSuccess();
    } else if (result === 'passcodeNotSet') {
      onPasscodeRemoved?.();
    }
  }

  const promptBiometrics = () => awaitResult(deviceAuthenticator.promptBiometrics(prompt));
  const promptPasscode = () => awaitResult(deviceAuthenticator.promptDevicePasscode(prompt));

  const promptOnMount = useEffectEvent(promptBiometrics);
  useEffect(() => {
    void promptOnMount();
  }, []);

  return (
    <LockLayout
      title={t(`lock.biometric.${purpose}.title`)}
      message={t('lock.biometric.message')}
      onCancel={onCancel}
      controls={
        <>
          <Button
            variant="accent"
            icon="fingerprint"
            label={t('lock.biometric.useBiometrics')}
            disabled={status === 'pending'}
            onPress={promptBiometrics}
          />
          <Button
            variant="onPrimary"
            label={t('lock.biometric.usePasscode')}
            disabled={status === 'pending'}
            onPress={promptPasscode}
          />
        </>
      }>
      {status === 'failed' && <StatusMessage text={t('lock.biometric.failed')} />}
      {status === 'passcodeNotSet' && (
        <StatusMessage text={t('lock.availability.passcodeNotSet')} />
      )}
    </LockLayout>
  );
}
