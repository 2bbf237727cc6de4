import {useTranslation} from 'react-i18next';

import {IntroCard} from '@components/molecules/IntroCard';
import {SecretField} from '@components/molecules/SecretField';
import {ServerAddressField} from '@components/molecules/ServerAddressField';
import {TextField} from '@components/molecules/TextField';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {SyncSetupForm} from '@hooks/useSyncSetupForm';
import {useTextFieldProps} from '@hooks/useTextFieldProps';

import {JoinButton} from './JoinButton';

export function CredentialsStep({form, onSubmit}: {form: SyncSetupForm; onSubmit(): void}) {
  const {t} = useTranslation();
  const syncCodeProps = useTextFieldProps(form.control, 'syncCode');
  const syncKeyProps = useTextFieldProps(form.control, 'syncKey');
  const serverUrlProps = useTextFieldProps(form.control, 'serverUrl');
  return (
    <ScrollContent
      footer={
        <JoinButton label={t('sync.join.submit')} isBusy={form.isSubmitting} onPress={onSubmit} />
      }>
      <IntroCard
        icon="cloud-download-outline"
        label={t('sync.join.introLabel')}
        title={t('sync.join.introTitle')}
        message={t('sync.join.introMessage')}
      />
      <TextField
        label={t('sync.form.syncCode')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('syncKey')}
        {...syncCodeProps}
      />
      <SecretField
        label={t('sync.form.syncKey')}
        hint={t('sync.join.syncKeyHint')}
        autoComplete="current-password"
        returnKeyType="done"
        {...syncKeyProps}
      />
      <ServerAddressField onSubmitEditing={onSubmit} {...serverUrlProps} />
    </ScrollContent>
  );
}
