import type {LockMode} from '@domain/settings';

import {baseApi, createCommandFn, createQueryFn} from '../baseApi';

export const {
  useGetRemainingLockoutSecondsQuery,
  useSetLockModeMutation,
  useSetPinMutation,
  useVerifyPinMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getRemainingLockoutSeconds: build.query<number, void>({
      queryFn: createQueryFn(({lockService}) => lockService.getRemainingLockoutSeconds()),
      providesTags: ['Settings'],
      keepUnusedDataFor: 0,
    }),
    verifyPin: build.mutation<null, string>({
      queryFn: createCommandFn(({lockService}, pin) => lockService.verifyPin(pin)),
      invalidatesTags: ['Settings'],
    }),
    setPin: build.mutation<null, string>({
      queryFn: createCommandFn(({lockService}, pin) => lockService.setPin(pin)),
      invalidatesTags: ['Settings'],
    }),
    setLockMode: build.mutation<null, Exclude<LockMode, 'pin'>>({
      queryFn: createCommandFn(({lockService}, lockMode) => lockService.setLockMode(lockMode)),
      invalidatesTags: ['Settings'],
    }),
  }),
});
