import type {Draft} from '@domain/count/draft';

import {baseApi, createCommandFn, createQueryFn} from '../baseApi';

const draftApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDrafts: build.query<Draft[], void>({
      queryFn: createQueryFn(({draftService}) => draftService.listDrafts()),
      providesTags: ['Draft', 'Container'],
    }),
    deleteDraft: build.mutation<null, string>({
      queryFn: createCommandFn(({draftService}, id) => draftService.deleteDraft(id)),
      // The Containers screen appears before the write finishes, and must not offer the draft.
      onQueryStarted(id, {dispatch}) {
        dispatch(
          draftApi.util.updateQueryData('listDrafts', undefined, drafts =>
            drafts.filter(draft => draft.id !== id),
          ),
        );
      },
      invalidatesTags: ['Draft'],
    }),
  }),
});

export const {useDeleteDraftMutation, useListDraftsQuery} = draftApi;
