import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {IntroCard} from '@components/molecules/IntroCard';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {ProgressIndicator} from '@components/molecules/ProgressIndicator';
import {Section} from '@components/molecules/Section';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {ErrorPayload} from '@domain/AppError';
import {translateError} from '@i18n/translateError';

interface FileStepProps {
  /** Null unless a file is being picked or read. */
  progress: number | null;
  error: ErrorPayload | null;
  onChoose(): void;
}

export function FileStep({progress, error, onChoose}: FileStepProps) {
  const {t} = useTranslation();
  const isReading = progress !== null && progress > 0;
  return (
    <ScrollContent
      // Remounting scrolls to the top, where the error appears.
      key={error?.code}
      footer={
        isReading ? (
          <ProgressIndicator label={t('backup.import.reading')} fraction={progress} />
        ) : (
          <Button
            icon="folder-open-outline"
            label={t('backup.import.choose')}
            isBusy={progress !== null}
            onPress={() => onChoose()}
          />
        )
      }>
      {error && (
        <Notice
          tone="negative"
          icon="file-alert-outline"
          title={t('backup.import.failedTitle')}
          message={translateError(error, t)}
        />
      )}
      <IntroCard
        icon="backup-restore"
        label={t('backup.import.introLabel')}
        title={t('backup.import.introTitle')}
        message={t('backup.import.introMessage')}
      />
      <Section title={t('backup.import.steps.title')}>
        <ListCard>
          <ListRow
            icon="file-search-outline"
            title={t('backup.import.steps.file')}
            subtitle={t('backup.import.steps.fileHint')}
          />
          <ListRow
            icon="key-outline"
            title={t('backup.import.steps.passphrase')}
            subtitle={t('backup.import.steps.passphraseHint')}
          />
          <ListRow
            icon="check-circle-outline"
            title={t('backup.import.steps.preview')}
            subtitle={t('backup.import.steps.previewHint')}
          />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
