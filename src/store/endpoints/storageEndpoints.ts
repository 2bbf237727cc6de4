import {eraseDevice} from '@services/storage/eraseDevice';

import {baseApi, createCommandFn} from '../baseApi';

export const {useEraseRecordsMutation, useOpenDatabaseQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    openDatabase: build.query<null, void>({
      queryFn: createCommandFn(async ({storageService}) => {
        // The query runs again after `resetAppState`.
        if (!storageService.isDatabaseOpen()) {
          await storageService.openDatabase();
        }
      }),
    }),
    eraseRecords: build.mutation<null, void>({
      queryFn: createCommandFn(eraseDevice),
    }),
  }),
});
