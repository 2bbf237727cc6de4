import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/atoms/IconButton';
import type {ColorName} from '@theme';

import type {HistoryScreenState} from '../useHistoryScreen';
import {ExportSheet} from './ExportSheet';

interface HistoryActionsProps {
  history: HistoryScreenState;
  backgroundColor?: ColorName;
}

export function HistoryActions({history, backgroundColor}: HistoryActionsProps) {
  const {t} = useTranslation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const {filter, selection, isFiltered, hasEntries, updateSelection} = history;
  const isSearchOpen = selection.searchText !== null;

  return (
    <>
      <IconButton
        icon={isSearchOpen ? 'close' : 'magnify'}
        label={t(isSearchOpen ? 'history.search.close' : 'history.search.open')}
        backgroundColor={backgroundColor}
        onPress={() => updateSelection({searchText: isSearchOpen ? null : ''})}
      />
      <IconButton
        icon="tray-arrow-up"
        label={t('history.export.title')}
        backgroundColor={backgroundColor}
        disabled={!hasEntries}
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && (
        <ExportSheet
          filter={filter}
          isFiltered={isFiltered}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
