import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';

import type {HistoryFilter} from '@domain/history/history';
import {useListHistoryInfiniteQuery} from '@store/endpoints/historyEndpoints';

/** `listId` changes once a list that had to restart at its newest page has loaded that page. */
export function useHistoryPages(filter: HistoryFilter, isActive: boolean) {
  const [request, setRequest] = useState(() => ({filter, listId: nanoid()}));
  const [loadedListId, setLoadedListId] = useState<string | null>(null);
  const pagesQuery = useListHistoryInfiniteQuery(request, {skip: !isActive});
  const {currentData} = pagesQuery;
  const hasLoaded = loadedListId === request.listId;

  // An invalidation evicts the pages of an inactive list instead of refetching them.
  const wasEvicted = isActive && hasLoaded && currentData === undefined;
  // Sync can delete every entry of the first loaded page, which leaves no cursor to page from.
  const hasLostCursor =
    currentData?.pages[0]?.entries.length === 0 && currentData.pageParams[0] !== null;

  if (request.filter !== filter || wasEvicted || hasLostCursor) {
    setRequest({filter, listId: nanoid()});
  } else if (!hasLoaded && currentData !== undefined) {
    setLoadedListId(request.listId);
  }
  return {listId: loadedListId, pagesQuery};
}
