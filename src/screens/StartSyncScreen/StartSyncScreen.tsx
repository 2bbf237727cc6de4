import {StackActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {IntroCard} from '@components/molecules/IntroCard';
import {SecretField} from '@components/molecules/SecretField';
import {ServerAddressField} from '@components/molecules/ServerAddressField';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {SyncAccountInput} from '@domain/sync/syncState';
import {useSyncSetupForm} from '@hooks/useSyncSetupForm';
import {useTextFieldProps} from '@hooks/useTextFieldProps';
import type {ScreenProps} from '@navigation/types';
import {useAppDispatch} from '@store/hooks';
import {startSync} from '@store/thunks/syncThunks';

export function StartSyncScreen({navigation}: ScreenProps<'StartSync'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSyncSetupForm('start');
  const syncKeyProps = useTextFieldProps(form.control, 'syncKey');
  const confirmationProps = useTextFieldProps(form.control, 'confirmation');
  const serverUrlProps = useTextFieldProps(form.control, 'serverUrl');

  async function createAccount({serverUrl, syncKey}: SyncAccountInput) {
    await dispatch(startSync({serverUrl, syncKey}));
    form.leaveScreen(StackActions.replace('SyncCode', {purpose: 'save'}));
  }

  const submitForm = () => form.submitForm(createAccount);

  return (
    <StackScreen title={t('sync.start.title')} backKind="cancel" onBack={navigation.goBack}>
      <ScrollContent
        footer={
          <Button
            label={t(form.isSubmitting ? 'sync.connecting' : 'sync.start.title')}
            isBusy={form.isSubmitting}
            onPress={submitForm}
          />
        }>
        <IntroCard
          icon="key-outline"
          label={t('sync.start.introLabel')}
          title={t('sync.start.introTitle')}
          message={t('sync.start.introMessage')}
        />
        <SecretField
          label={t('sync.form.syncKey')}
          hint={t('common.secretHint')}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('confirmation')}
          {...syncKeyProps}
        />
        <SecretField
          label={t('sync.form.confirmation')}
          autoComplete="new-password"
          returnKeyType="done"
          {...confirmationProps}
        />
        <ServerAddressField onSubmitEditing={submitForm} {...serverUrlProps} />
      </ScrollContent>
      {form.discardPrompt && <DiscardDialog {...form.discardPrompt} />}
    </StackScreen>
  );
}
