import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {QueryContent} from '@components/templates/QueryContent';
import {countTransactions, type HistoryFilter} from '@domain/history/history';
import {useGetFlowTotalsQuery} from '@store/endpoints/historyEndpoints';
import {SPACING} from '@theme';

import {useCsvExport} from '../useCsvExport';

interface ExportSheetProps {
  filter: HistoryFilter;
  isFiltered: boolean;
  onClose(): void;
}

export function ExportSheet({filter, isFiltered, onClose}: ExportSheetProps) {
  const {t} = useTranslation();
  const totalsQuery = useGetFlowTotalsQuery(filter);
  const {exportState, startExport} = useCsvExport(filter, onClose);

  function renderProgress(exportedCount: number, totalCount: number) {
    return (
      <>
        <ProgressBar label={t('history.export.progress')} fraction={exportedCount / totalCount} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('history.export.progressCount', {exportedCount, totalCount})}
        </AppText>
        <Button variant="muted" label={t('common.cancel')} onPress={onClose} />
      </>
    );
  }

  function renderContent(totalCount: number) {
    return (
      <View style={styles.content}>
        <ListRow
          icon="file-table-outline"
          tint="green"
          title={t('history.entryCount', {count: totalCount})}
          subtitle={t(isFiltered ? 'history.export.filteredEntries' : 'history.export.allEntries')}
        />
        <Notice
          tone="warning"
          icon="lock-open-variant-outline"
          message={t('history.export.notEncrypted')}
        />
        {exportState.status === 'running' ? (
          renderProgress(exportState.exportedCount, totalCount)
        ) : (
          <ButtonRow>
            <Button
              variant="muted"
              label={t('history.export.save')}
              onPress={() => startExport('save')}
            />
            <Button label={t('history.export.share')} onPress={() => startExport('share')} />
          </ButtonRow>
        )}
      </View>
    );
  }

  return (
    <BottomSheet title={t('history.export.title')} onClose={onClose}>
      <QueryContent query={totalsQuery}>
        {totals => renderContent(countTransactions(totals))}
      </QueryContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.gap},
});
