import {type BaseQueryApi, createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import {type ErrorPayload, toErrorPayload} from '@domain/AppError';
import type {Services} from '@services/createServices';

/** Everything that a write of containers or transactions can change. */
export const LEDGER_TAGS = ['Container', 'Transaction', 'Denomination'] as const;

/**
 * Each file in endpoints/ injects its endpoints. Invalidation waits until no request is pending, so
 * background work that waits for the network must not run as an endpoint.
 */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ErrorPayload>(),
  tagTypes: [...LEDGER_TAGS, 'Draft', 'Settings', 'Sync'],
  endpoints: () => ({}),
});

/**
 * Adapts a service call to an endpoint's `queryFn`. A thrown error would lose its class in the
 * store, so it becomes a plain payload.
 */
export function createQueryFn<Argument, Result>(
  callService: (services: Services, argument: Argument) => Promise<Result>,
) {
  return async (argument: Argument, {extra}: BaseQueryApi) => {
    try {
      return {data: await callService(extra as Services, argument)};
    } catch (error) {
      return {error: toErrorPayload(error)};
    }
  };
}

/** Like `createQueryFn`, for a call without a result. RTK Query rejects undefined as data. */
export function createCommandFn<Argument>(
  callService: (services: Services, argument: Argument) => Promise<unknown>,
) {
  return createQueryFn<Argument, null>(async (services, argument) => {
    await callService(services, argument);
    return null;
  });
}
