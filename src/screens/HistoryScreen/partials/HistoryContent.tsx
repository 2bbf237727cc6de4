import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LoadingState} from '@components/molecules/LoadingState';
import {SearchField} from '@components/molecules/SearchField';
import {QueryContent} from '@components/templates/QueryContent';
import type {HistoryPage} from '@domain/history/history';
import {MAX_SEARCH_LENGTH} from '@domain/history/searchTerms';
import type {ContainerSummary} from '@domain/ledger/container';
import {SPACING} from '@theme';

import type {HistoryScreenState} from '../useHistoryScreen';
import {NoEntries, NoMatches} from './EmptyHistory';
import {FilterBar} from './FilterBar';
import {FlowSummary} from './FlowSummary';
import {HistoryList} from './HistoryList';

interface HistoryContentProps {
  history: HistoryScreenState;
  bottomPadding: number;
}

export function HistoryContent({history, bottomPadding}: HistoryContentProps) {
  const {t} = useTranslation();
  const {selection, isFiltered, pagesQuery, updateSelection, clearSelection} = history;
  const isListShown = history.hasEntries && !pagesQuery.isError;
  const isHistoryEmpty =
    !history.hasEntries && !isFiltered && pagesQuery.isSuccess && !pagesQuery.isFetching;

  function renderPages(pages: HistoryPage[], containers: ContainerSummary[]) {
    if (!history.hasEntries && isFiltered) {
      return <NoMatches onClear={clearSelection} />;
    }
    if (!history.hasEntries) {
      // While fetching, `pages` can still be those of a filter that was just cleared.
      return pagesQuery.isFetching ? <LoadingState /> : <NoEntries />;
    }
    return (
      <HistoryList
        key={history.listId}
        pages={pages}
        containers={containers}
        viewedContainerId={history.filter.containerId}
        header={
          isFiltered ? <FlowSummary query={history.totalsQuery} onClear={clearSelection} /> : null
        }
        bottomPadding={bottomPadding}
        paging={pagesQuery}
      />
    );
  }

  return (
    <View style={[styles.content, !isListShown && {paddingBottom: bottomPadding}]}>
      {selection.searchText !== null && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('history.search.field')}
            maxLength={MAX_SEARCH_LENGTH}
            value={selection.searchText}
            onChangeText={searchText => updateSelection({searchText})}
          />
        </View>
      )}
      {!isHistoryEmpty && <FilterBar history={history} />}
      <QueryContent query={history.containersQuery}>
        {containers => (
          <QueryContent query={pagesQuery}>
            {({pages}) => renderPages(pages, containers)}
          </QueryContent>
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  search: {paddingHorizontal: SPACING.gutter, paddingBottom: 8},
});
