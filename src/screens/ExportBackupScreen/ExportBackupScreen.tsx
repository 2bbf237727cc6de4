import {StackActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {WalletIllustration} from '@components/atoms/WalletIllustration';
import {EmptyState} from '@components/molecules/EmptyState';
import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';

import {NewPassphraseStep} from './partials/NewPassphraseStep';
import {SendStep} from './partials/SendStep';
import {useExportBackup} from './useExportBackup';

export function ExportBackupScreen({navigation}: ScreenProps<'ExportBackup'>) {
  const {t} = useTranslation();
  const {backup, discardPrompt, formProps, leaveScreen} = useExportBackup();
  const {data: containers} = useListContainersQuery();

  // An empty backup could overwrite a useful file of the same name.
  if (containers?.length === 0 && backup === null) {
    return (
      <StackScreen title={t('backup.export.title')} onBack={() => leaveScreen()}>
        <EmptyState
          illustration={<WalletIllustration />}
          title={t('backup.export.emptyTitle')}
          message={t('backup.export.emptyMessage')}>
          <Button
            label={t('containers.new')}
            onPress={() => leaveScreen(StackActions.replace('ContainerForm', {}))}
          />
        </EmptyState>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('backup.export.title')} onBack={navigation.goBack}>
      {backup === null ? (
        <NewPassphraseStep {...formProps} />
      ) : (
        <SendStep backup={backup} onSent={() => leaveScreen()} />
      )}
      {discardPrompt && (
        <ConfirmDialog
          icon="tray-alert"
          title={t('backup.export.discardTitle')}
          message={t('backup.export.discardMessage')}
          cancelLabel={t('common.stay')}
          confirmLabel={t('common.leave')}
          {...discardPrompt}
        />
      )}
    </StackScreen>
  );
}
