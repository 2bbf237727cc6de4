import type {
  FlowTotal,
  HistoryCursor,
  HistoryFilter,
  HistoryPage,
  TransactionDetail,
} from '@domain/history/history';

import {baseApi, createQueryFn} from '../baseApi';

/** An invalidation refetches every loaded page. */
export const MAX_HISTORY_PAGES = 4;

// A hidden list unsubscribes, and keeps its scroll position for as long as its pages are cached.
const UNUSED_PAGES_LIFETIME_SECONDS = 15 * 60;

interface HistoryListRequest {
  filter: HistoryFilter;
  /** Part of the cache key only, so that a new list never starts at the pages of an earlier one. */
  listId: string;
}

export const {useGetFlowTotalsQuery, useGetTransactionQuery, useListHistoryInfiniteQuery} =
  baseApi.injectEndpoints({
    endpoints: build => ({
      listHistory: build.infiniteQuery<HistoryPage, HistoryListRequest, HistoryCursor | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          maxPages: MAX_HISTORY_PAGES,
          getNextPageParam: lastPage => lastPage.olderCursor,
          getPreviousPageParam: firstPage => firstPage.newerCursor,
        },
        queryFn: createQueryFn(({historyService}, {queryArg, pageParam}) =>
          historyService.getPage(queryArg.filter, pageParam),
        ),
        keepUnusedDataFor: UNUSED_PAGES_LIFETIME_SECONDS,
        providesTags: ['Transaction'],
      }),
      getFlowTotals: build.query<FlowTotal[], HistoryFilter>({
        queryFn: createQueryFn(({historyService}, filter) => historyService.getFlowTotals(filter)),
        providesTags: ['Transaction'],
      }),
      getTransaction: build.query<TransactionDetail, string>({
        queryFn: createQueryFn(({historyService}, id) => historyService.getTransaction(id)),
        providesTags: ['Transaction'],
      }),
    }),
  });
