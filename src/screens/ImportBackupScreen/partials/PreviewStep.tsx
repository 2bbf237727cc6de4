import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {IntroCard} from '@components/molecules/IntroCard';
import {BackupSummaryList} from '@components/organisms/BackupSummaryList';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {ErrorPayload} from '@domain/AppError';
import type {BackupSummary, ImportTarget} from '@domain/backup/backup';
import {useFormatter} from '@i18n/FormatterContext';
import {translateError} from '@i18n/translateError';

import {TargetNotice} from './TargetNotice';

interface PreviewStepProps {
  summary: BackupSummary;
  target: ImportTarget;
  error: ErrorPayload | null;
  onConfirm(shouldDisconnect: boolean): void;
  onDiscardFile(): void;
}

export function PreviewStep({summary, target, error, onConfirm, onDiscardFile}: PreviewStepProps) {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatter();
  const isDestructive = target.kind !== 'empty';
  const disconnectAction = {label: t('backup.import.disconnect'), onPress: () => onConfirm(true)};
  const retryAction = {label: t('common.retry'), onPress: () => onConfirm(false)};

  // The button follows the warning instead of staying in a footer, so it is never seen without it.
  return (
    <ScrollContent>
      {error && (
        <ErrorNotice
          title={t('backup.import.failedTitle')}
          message={translateError(error, t)}
          actions={
            error.code === 'syncBeforeImportFailed'
              ? [retryAction, disconnectAction]
              : [retryAction]
          }
        />
      )}
      <IntroCard
        icon="file-check-outline"
        label={t('backup.import.previewLabel')}
        title={formatDate(summary.exportedAt, t('common.datePatterns.full'))}
        message={formatTime(summary.exportedAt)}
      />
      <BackupSummaryList summary={summary} />
      <TargetNotice target={target} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={t(isDestructive ? 'backup.import.replace' : 'backup.import.restore')}
        onPress={() => onConfirm(false)}
      />
      <TextButton label={t('backup.import.chooseAnother')} onPress={() => onDiscardFile()} />
    </ScrollContent>
  );
}
