import {baseApi, createCommandFn} from '../baseApi';

export const {useOpenDatabaseQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    openDatabase: build.query<null, void>({
      queryFn: createCommandFn(async ({storageService}) => {
        // The query runs again after `resetAppState`.
        if (!storageService.isDatabaseOpen()) {
          await storageService.openDatabase();
        }
      }),
    }),
  }),
});
