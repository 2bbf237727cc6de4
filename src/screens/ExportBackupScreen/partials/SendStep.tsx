import {useTranslation} from 'react-i18next';

import {IntroCard} from '@components/molecules/IntroCard';
import {Notice} from '@components/molecules/Notice';
import {SendFileButtons} from '@components/molecules/SendFileButtons';
import {BackupSummaryList} from '@components/organisms/BackupSummaryList';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {ExportedBackup} from '@domain/backup/backup';

import {useSendBackup} from '../useSendBackup';

export function SendStep({backup, onSent}: {backup: ExportedBackup; onSent(): void}) {
  const {t} = useTranslation();
  const {pendingDestination, isShareUnconfirmed, sendFile, completeExport} = useSendBackup(
    backup,
    onSent,
  );
  return (
    <ScrollContent
      footer={
        <SendFileButtons
          shareVariant="surface"
          pendingDestination={pendingDestination}
          onSend={sendFile}
        />
      }>
      {isShareUnconfirmed && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t('backup.export.unconfirmedTitle')}
          message={t('backup.export.unconfirmedMessage')}
          actions={[{label: t('backup.export.confirmSent'), onPress: completeExport}]}
        />
      )}
      <IntroCard
        icon="file-check-outline"
        label={t('backup.export.readyLabel')}
        title={t('backup.export.readyTitle')}
        message={backup.fileName}
      />
      <BackupSummaryList summary={backup.summary} />
      <Notice tone="positive" icon="shield-lock-outline" message={t('backup.export.storageHint')} />
    </ScrollContent>
  );
}
