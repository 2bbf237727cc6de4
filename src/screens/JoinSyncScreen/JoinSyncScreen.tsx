import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';

import {CredentialsStep} from './partials/CredentialsStep';
import {StrategyStep} from './partials/StrategyStep';
import {useJoinSync} from './useJoinSync';

export function JoinSyncScreen({navigation}: ScreenProps<'JoinSync'>) {
  const {t} = useTranslation();
  const {form, preview, submitCredentials, submitStrategy} = useJoinSync();
  return (
    <StackScreen title={t('sync.join.title')} backKind="cancel" onBack={navigation.goBack}>
      {preview === null ? (
        <CredentialsStep form={form} onSubmit={submitCredentials} />
      ) : (
        <StrategyStep preview={preview} isBusy={form.isSubmitting} onSubmit={submitStrategy} />
      )}
      {form.discardPrompt && (
        <ConfirmDialog
          icon="cloud-off-outline"
          title={t('sync.join.discardTitle')}
          message={t('sync.join.discardMessage')}
          cancelLabel={t('common.stay')}
          confirmLabel={t('common.leave')}
          {...form.discardPrompt}
        />
      )}
    </StackScreen>
  );
}
