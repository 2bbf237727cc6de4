import type {SyncOverview} from '@domain/sync/syncState';

import {baseApi, createCommandFn, createQueryFn} from '../baseApi';

export const {
  useConfirmSyncCodeSavedMutation,
  useDismissDeletionNoticesMutation,
  useGetSyncOverviewQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getSyncOverview: build.query<SyncOverview, void>({
      queryFn: createQueryFn(({syncOverviewService}) => syncOverviewService.getOverview()),
      providesTags: ['Sync'],
    }),
    confirmSyncCodeSaved: build.mutation<null, void>({
      queryFn: createCommandFn(({syncOverviewService}) => syncOverviewService.confirmCodeSaved()),
      invalidatesTags: ['Sync'],
    }),
    dismissDeletionNotices: build.mutation<null, string[]>({
      queryFn: createCommandFn(({syncOverviewService}, containerIds) =>
        syncOverviewService.dismissDeletionNotices(containerIds),
      ),
      invalidatesTags: ['Sync'],
    }),
  }),
});
