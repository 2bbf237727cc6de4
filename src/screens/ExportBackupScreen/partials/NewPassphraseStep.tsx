import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {IntroCard} from '@components/molecules/IntroCard';
import {Notice} from '@components/molecules/Notice';
import {ProgressIndicator} from '@components/molecules/ProgressIndicator';
import {SecretField} from '@components/molecules/SecretField';
import {ScrollContent} from '@components/templates/ScrollContent';
import {useTextFieldProps} from '@hooks/useTextFieldProps';

import type {PassphraseFormValues} from '../passphraseFormSchema';

interface NewPassphraseStepProps {
  control: Control<PassphraseFormValues>;
  /** Null unless the backup is being created. */
  progress: number | null;
  onNext(): void;
  onSubmit(): void;
}

export function NewPassphraseStep({control, progress, onNext, onSubmit}: NewPassphraseStepProps) {
  const {t} = useTranslation();
  const passphraseProps = useTextFieldProps(control, 'passphrase');
  const confirmationProps = useTextFieldProps(control, 'confirmation');
  const isIdle = progress === null;
  return (
    <ScrollContent
      footer={
        isIdle ? (
          <Button label={t('backup.export.create')} onPress={onSubmit} />
        ) : (
          <ProgressIndicator label={t('backup.export.encrypting')} fraction={progress} />
        )
      }>
      <IntroCard
        icon="file-lock-outline"
        label={t('backup.export.introLabel')}
        title={t('backup.export.introTitle')}
        message={t('backup.export.introMessage')}
      />
      <SecretField
        label={t('backup.passphrase')}
        hint={t('common.secretHint')}
        autoComplete="new-password"
        editable={isIdle}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onNext}
        {...passphraseProps}
      />
      <SecretField
        label={t('backup.export.confirmation')}
        autoComplete="new-password"
        editable={isIdle}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        {...confirmationProps}
      />
      <Notice tone="warning" icon="key-outline" message={t('backup.export.passphraseWarning')} />
    </ScrollContent>
  );
}
