import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';

import {NewPassphraseStep} from './partials/NewPassphraseStep';
import {SendStep} from './partials/SendStep';
import {useExportBackup} from './useExportBackup';

export function ExportBackupScreen({navigation}: ScreenProps<'ExportBackup'>) {
  const {t} = useTranslation();
  const {backup, discardPrompt, formProps, leaveScreen} = useExportBackup();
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
          cancelLabel={t('backup.export.discardCancel')}
          confirmLabel={t('backup.export.discardConfirm')}
          {...discardPrompt}
        />
      )}
    </StackScreen>
  );
}
