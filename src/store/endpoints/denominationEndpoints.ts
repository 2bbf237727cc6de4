import type {Denomination, DenominationListItem, FaceValue} from '@domain/ledger/denomination';

import {baseApi, createQueryFn} from '../baseApi';

export const {
  useAddDenominationMutation,
  useListDenominationsQuery,
  useRemoveDenominationMutation,
  useSetDenominationHiddenMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listDenominations: build.query<DenominationListItem[], string>({
      queryFn: createQueryFn(({denominationService}, currencyCode) =>
        denominationService.listDenominations(currencyCode),
      ),
      providesTags: ['Denomination'],
    }),
    addDenomination: build.mutation<Denomination, FaceValue>({
      queryFn: createQueryFn(({denominationService}, faceValue) =>
        denominationService.addDenomination(faceValue),
      ),
      invalidatesTags: ['Denomination'],
    }),
    setDenominationHidden: build.mutation<Denomination, {faceValue: FaceValue; hidden: boolean}>({
      queryFn: createQueryFn(({denominationService}, {faceValue, hidden}) =>
        denominationService.setDenominationHidden(faceValue, hidden),
      ),
      invalidatesTags: ['Denomination'],
    }),
    removeDenomination: build.mutation<Denomination, FaceValue>({
      queryFn: createQueryFn(({denominationService}, faceValue) =>
        denominationService.removeDenomination(faceValue),
      ),
      invalidatesTags: ['Denomination'],
    }),
  }),
});
