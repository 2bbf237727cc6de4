import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ProgressBar} from '@components/atoms/ProgressBar';
import {EmptyState} from '@components/molecules/EmptyState';
import {StackScreen} from '@components/templates/StackScreen';
import {summarizeBackup} from '@domain/backup/backup';

import {FileStep} from './partials/FileStep';
import {PassphraseStep} from './partials/PassphraseStep';
import {PreviewStep} from './partials/PreviewStep';
import {useImportBackup} from './useImportBackup';

interface ImportBackupFlowProps {
  /** Called when the user leaves. A completed import resets the app instead. */
  onClose(): void;
  /** Reports whether records are being replaced, during which the host should ignore Back. */
  onImportingChange?(isImporting: boolean): void;
}

/**
 * Works without a navigator or an open database, because recovery renders it too. No step is a
 * dialog: the file picker can lock the app, and locking closes dialogs.
 */
export function ImportBackupFlow({onClose, onImportingChange}: ImportBackupFlowProps) {
  const {t} = useTranslation();
  const importState = useImportBackup();
  const {step, progress, error} = importState;
  const isImporting = step.name === 'preview' && progress !== null;

  useEffect(() => {
    onImportingChange?.(isImporting);
  }, [isImporting, onImportingChange]);

  if (isImporting) {
    return (
      <EmptyState
        icon="tray-arrow-down"
        tint="green"
        title={t('backup.import.importingTitle')}
        message={t('backup.import.importingMessage')}>
        <ProgressBar label={t('backup.import.importingTitle')} fraction={progress} />
      </EmptyState>
    );
  }

  return (
    <StackScreen title={t('backup.import.title')} onBack={onClose}>
      {step.name === 'file' && (
        <FileStep progress={progress} error={error} onChoose={importState.chooseFile} />
      )}
      {step.name === 'passphrase' && (
        <PassphraseStep
          fileName={step.backup.fileName}
          progress={progress}
          error={error}
          onEdit={importState.clearError}
          onSubmit={passphrase => importState.submitPassphrase(step.backup, passphrase)}
          onDiscardFile={importState.discardFile}
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          summary={summarizeBackup(step.contents)}
          target={step.target}
          error={error}
          onConfirm={shouldDisconnect => importState.confirmImport(step.contents, shouldDisconnect)}
          onDiscardFile={importState.discardFile}
        />
      )}
    </StackScreen>
  );
}
