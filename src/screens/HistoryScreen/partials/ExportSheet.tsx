import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {ProgressIndicator} from '@components/molecules/ProgressIndicator';
import {SendFileButtons} from '@components/molecules/SendFileButtons';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {QueryContent} from '@components/templates/QueryContent';
import {countTransactions, type HistoryFilter} from '@domain/history/history';
import {useFormatter} from '@i18n/FormatterContext';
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
  const {formatNumber, formatRecordCount} = useFormatter();
  const totalsQuery = useGetFlowTotalsQuery(filter);
  const {exportState, startExport} = useCsvExport(filter, onClose);

  function renderProgress(exportedCount: number, totalCount: number) {
    return (
      <>
        <ProgressIndicator
          label={t('history.export.progressCount', {
            exported: formatNumber(exportedCount),
            total: formatNumber(totalCount),
          })}
          fraction={exportedCount / totalCount}
        />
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
          title={formatRecordCount('entry', totalCount)}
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
          <SendFileButtons shareVariant="muted" onSend={startExport} />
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
