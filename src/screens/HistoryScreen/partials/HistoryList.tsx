import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useMemo, useRef} from 'react';

import {UndoDialog} from '@components/organisms/UndoDialog';
import type {HistoryPage} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {useUndoConfirmation} from '@hooks/useUndoConfirmation';
import {MAX_HISTORY_PAGES} from '@store/endpoints/historyEndpoints';
import {SPACING} from '@theme';

import {type HistoryListItem, toListItems} from '../mappers';
import {DayCardSegment} from './DayCardSegment';
import {HistoryRow} from './HistoryRow';
import {RestorableFlashList} from './RestorableFlashList';

// In heights of the visible list.
const PREFETCH_DISTANCE = 1.5;

interface HistoryListProps {
  pages: HistoryPage[];
  paging: {
    hasPreviousPage: boolean;
    hasNextPage: boolean;
    fetchPreviousPage(): void;
    fetchNextPage(): void;
  };
  containers: ContainerSummary[];
  viewedContainerId: string | null;
  header: ReactElement | null;
  bottomPadding: number;
}

function getItemKey({entry}: HistoryListItem): string {
  return entry.id;
}

export function HistoryList({
  pages,
  paging: {hasPreviousPage, hasNextPage, fetchPreviousPage, fetchNextPage},
  containers,
  viewedContainerId,
  header,
  bottomPadding,
}: HistoryListProps) {
  const listRef = useRef<FlashListRef<HistoryListItem>>(null);
  const items = useMemo(() => toListItems(pages), [pages]);
  const {requestUndo, undoPrompt} = useUndoConfirmation(containers);

  // onStartReached does not fire again when sync adds a page above a list scrolled to offset 0.
  useEffect(() => {
    if (hasPreviousPage && listRef.current?.getFirstVisibleIndex() === 0) {
      fetchPreviousPage();
    }
  }, [fetchPreviousPage, hasPreviousPage]);

  const renderItem = useCallback(
    ({item}: {item: HistoryListItem}) => (
      <DayCardSegment item={item}>
        <HistoryRow
          entry={item.entry}
          containers={containers}
          viewedContainerId={viewedContainerId}
          onUndo={requestUndo}
        />
      </DayCardSegment>
    ),
    [containers, requestUndo, viewedContainerId],
  );

  return (
    <>
      <RestorableFlashList
        listRef={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={header}
        contentContainerStyle={{paddingHorizontal: SPACING.gutter, paddingBottom: bottomPadding}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Anchoring keeps new entries above the visible area, so it waits until pages get evicted.
        maintainVisibleContentPosition={{disabled: pages.length < MAX_HISTORY_PAGES}}
        onStartReachedThreshold={PREFETCH_DISTANCE}
        onEndReachedThreshold={PREFETCH_DISTANCE}
        onStartReached={() => hasPreviousPage && fetchPreviousPage()}
        onEndReached={() => hasNextPage && fetchNextPage()}
      />
      {undoPrompt && <UndoDialog {...undoPrompt} />}
    </>
  );
}
