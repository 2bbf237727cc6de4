import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {useIsAppLocked} from '@components/LockContext';
import {IntroCard} from '@components/molecules/IntroCard';
import {ProgressIndicator} from '@components/molecules/ProgressIndicator';
import {SecretField} from '@components/molecules/SecretField';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {ErrorPayload} from '@domain/AppError';
import {translateError} from '@i18n/translateError';

interface PassphraseStepProps {
  fileName: string;
  /** Null unless the backup is being decrypted and validated. */
  progress: number | null;
  error: ErrorPayload | null;
  onEdit(): void;
  onSubmit(passphrase: string): void;
  onDiscardFile(): void;
}

export function PassphraseStep({
  fileName,
  progress,
  error,
  onEdit,
  onSubmit,
  onDiscardFile,
}: PassphraseStepProps) {
  const {t} = useTranslation();
  const [passphrase, setPassphrase] = useState('');
  const isAppLocked = useIsAppLocked();
  const isIdle = progress === null;
  return (
    <ScrollContent
      footer={
        isIdle ? (
          <Button
            label={t('backup.import.open')}
            disabled={passphrase === ''}
            onPress={() => onSubmit(passphrase)}
          />
        ) : (
          <ProgressIndicator label={t('backup.import.checking')} fraction={progress} />
        )
      }>
      <IntroCard
        icon="file-lock-outline"
        label={t('backup.import.lockedLabel')}
        title={t('backup.import.steps.passphrase')}
        message={fileName}
      />
      <SecretField
        // The picker can return to a locked app, whose PIN pad the keyboard would cover.
        autoFocus={!isAppLocked}
        label={t('backup.passphrase')}
        hint={t('backup.import.passphraseHint')}
        errorMessage={error === null ? undefined : translateError(error, t)}
        autoComplete="current-password"
        editable={isIdle}
        returnKeyType="done"
        value={passphrase}
        onChangeText={text => {
          setPassphrase(text);
          onEdit();
        }}
        onSubmitEditing={() => onSubmit(passphrase)}
      />
      <TextButton
        label={t('backup.import.chooseAnother')}
        disabled={!isIdle}
        onPress={() => onDiscardFile()}
      />
    </ScrollContent>
  );
}
