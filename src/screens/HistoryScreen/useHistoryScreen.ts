import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {useGetFlowTotalsQuery} from '@store/endpoints/historyEndpoints';

import {useHistoryFilter} from './useHistoryFilter';
import {useHistoryPages} from './useHistoryPages';
import {useIsHistoryActive} from './useIsHistoryActive';

/** A null `fixedContainerId` lists all containers and lets the user choose one. */
export function useHistoryScreen(fixedContainerId: string | null) {
  const isActive = useIsHistoryActive();
  const containersQuery = useListContainersQuery(undefined, {skip: !isActive});
  const filterState = useHistoryFilter(fixedContainerId, containersQuery.data ?? []);
  const {filter, isFiltered} = filterState;

  const {listId, pagesQuery} = useHistoryPages(filter, isActive);
  const totalsQuery = useGetFlowTotalsQuery(filter, {skip: !isActive || !isFiltered});

  return {
    ...filterState,
    fixedContainerId,
    listId,
    hasEntries: pagesQuery.data?.pages.some(page => page.entries.length > 0) ?? false,
    containersQuery,
    pagesQuery,
    totalsQuery,
  };
}

export type HistoryScreenState = ReturnType<typeof useHistoryScreen>;
