import type {Draft} from '@domain/count/draft';

import {baseApi, createCommandFn, createQueryFn} from '../baseApi';

export const {useDeleteDraftMutation, useListDraftsQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    listDrafts: build.query<Draft[], void>({
      queryFn: createQueryFn(({draftService}) => draftService.listDrafts()),
      providesTags: ['Draft', 'Container'],
    }),
    deleteDraft: build.mutation<null, string>({
      queryFn: createCommandFn(({draftService}, id) => draftService.deleteDraft(id)),
      invalidatesTags: ['Draft'],
    }),
  }),
});
