import type {
  BackupContents,
  ExportedBackup,
  ImportTarget,
  PickedBackup,
} from '@domain/backup/backup';
import type {ProgressListener} from '@domain/backup/progress';
import type {FileDestination} from '@domain/fileDestination';

import type {AppThunk} from '../createStore';
import {resetAppState} from './resetAppState';

// Plain thunks instead of endpoints, so that no action or state holds a passphrase or a payload.

export function createBackup(
  passphrase: string,
  onProgress: ProgressListener,
): AppThunk<Promise<ExportedBackup>> {
  return (_dispatch, _getState, {backupExportService}) =>
    backupExportService.createBackup(passphrase, onProgress);
}

export function sendBackup(
  backup: ExportedBackup,
  destination: FileDestination,
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {backupExportService}) =>
    backupExportService.sendBackup(backup, destination);
}

export function pickBackup(onProgress: ProgressListener): AppThunk<Promise<PickedBackup | null>> {
  return (_dispatch, _getState, {backupImportService}) =>
    backupImportService.pickBackup(onProgress);
}

export function prepareImport(
  backup: PickedBackup,
  passphrase: string,
  onProgress: ProgressListener,
): AppThunk<Promise<{contents: BackupContents; target: ImportTarget}>> {
  return async (_dispatch, _getState, {backupImportService}) => ({
    contents: await backupImportService.decryptBackup(backup, passphrase, onProgress),
    target: await backupImportService.getImportTarget(),
  });
}

export function importBackup(
  contents: BackupContents,
  options: {shouldDisconnect: boolean; onProgress: ProgressListener},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {backupImportService}) => {
    await backupImportService.importBackup(contents, options);
    dispatch(resetAppState());
  };
}
