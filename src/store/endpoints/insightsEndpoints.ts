import type {Insights, InsightsFilter} from '@domain/insights/insights';

import {baseApi, createQueryFn} from '../baseApi';

export const {useGetInsightsQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    getInsights: build.query<Insights, InsightsFilter>({
      queryFn: createQueryFn(({insightsService}, filter) => insightsService.getInsights(filter)),
      providesTags: ['Container', 'Transaction'],
    }),
  }),
});
