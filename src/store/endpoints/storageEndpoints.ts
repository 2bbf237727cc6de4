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
      queryFn: createCommandFn(async ({storageService, syncService, syncSetupService}) => {
        // A setup that completed later would sync the records back to a device without a lock.
        syncSetupService.cancelSetup();
        // Stops any running sync. It rejects when the database or the credentials are unreadable,
        // and erasing deletes both.
        await syncService.disconnect().catch(() => undefined);
        await storageService.eraseRecords();
      }),
    }),
  }),
});
