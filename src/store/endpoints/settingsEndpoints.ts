import type {Settings} from '@domain/settings';

import {baseApi, createCommandFn, createQueryFn} from '../baseApi';

export const {useGetSettingsQuery, useUpdateSettingsMutation} = baseApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(({settingsService}) => settingsService.getSettings()),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<null, Partial<Settings>>({
      queryFn: createCommandFn(({settingsService}, changes) =>
        settingsService.updateSettings(changes),
      ),
      invalidatesTags: ['Settings'],
    }),
  }),
});
