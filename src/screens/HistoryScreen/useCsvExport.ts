import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {waitForOverlayDismissal} from '@components/organisms/ModalOverlay';
import {showErrorToast, showSuccessToast} from '@components/toast';
import type {FileDestination} from '@domain/fileDestination';
import type {CsvExportRequest} from '@domain/history/csvExport';
import type {HistoryFilter} from '@domain/history/history';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppDispatch} from '@store/hooks';
import {exportHistory} from '@store/thunks/historyThunks';

type ExportState = {status: 'idle'} | {status: 'running'; exportedCount: number};

/** Unmounting cancels a running export, so no share sheet opens over the lock screen. */
export function useCsvExport(filter: HistoryFilter, closeSheet: () => void) {
  const {t} = useTranslation();
  const {locale, describeDenomination} = useFormatter();
  const dispatch = useAppDispatch();
  const [exportState, setExportState] = useState<ExportState>({status: 'idle'});
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startExport(destination: FileDestination) {
    abortControllerRef.current = new AbortController();
    const request: CsvExportRequest = {
      filter,
      locale,
      destination,
      labels: {
        header: t('history.export.columns', {returnObjects: true}),
        types: t('history.types', {returnObjects: true}),
        deletedContainer: t('history.deletedContainer'),
        describeDenomination,
      },
      signal: abortControllerRef.current.signal,
      onProgress: exportedCount => setExportState({status: 'running', exportedCount}),
      onFileCreated: () => {
        closeSheet();
        return waitForOverlayDismissal();
      },
    };

    setExportState({status: 'running', exportedCount: 0});
    try {
      const isConfirmed = await dispatch(exportHistory(request));
      if (isConfirmed) {
        showSuccessToast(t('history.export.done'));
      }
    } catch {
      closeSheet();
      showErrorToast(t('history.export.failed'));
    }
  }

  return {exportState, startExport};
}
