import {nanoid} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {
  useGetFlowTotalsQuery,
  useListHistoryInfiniteQuery,
} from '@store/endpoints/historyEndpoints';

import {useHistoryFilter} from './useHistoryFilter';
import {useIsHistoryActive} from './useIsHistoryActive';

/** A null `fixedContainerId` lists all containers and lets the user choose one. */
export function useHistoryScreen(fixedContainerId: string | null) {
  const isActive = useIsHistoryActive();
  const containersQuery = useListContainersQuery(undefined, {skip: !isActive});
  const filterState = useHistoryFilter(fixedContainerId, containersQuery.data ?? []);
  const {filter, isFiltered} = filterState;

  const listRequest = useMemo(() => ({filter, listId: nanoid()}), [filter]);
  const pagesQuery = useListHistoryInfiniteQuery(listRequest, {skip: !isActive});
  const totalsQuery = useGetFlowTotalsQuery(filter, {skip: !isActive || !isFiltered});

  return {
    ...filterState,
    fixedContainerId,
    listId: listRequest.listId,
    hasEntries: pagesQuery.data?.pages.some(page => page.entries.length > 0) ?? false,
    containersQuery,
    pagesQuery,
    totalsQuery,
  };
}

export type HistoryScreenState = ReturnType<typeof useHistoryScreen>;
