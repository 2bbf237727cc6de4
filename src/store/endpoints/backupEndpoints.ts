import {baseApi, createQueryFn, LEDGER_TAGS} from '../baseApi';

export const {useIsBackupReminderDueQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    isBackupReminderDue: build.query<boolean, void>({
      queryFn: createQueryFn(({backupExportService}) => backupExportService.isReminderDue()),
      providesTags: [...LEDGER_TAGS, 'Settings', 'Sync'],
    }),
  }),
});
