import {baseApi, createCommandFn} from '../baseApi';

export const {useOpenDatabaseQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    openDatabase: build.query<null, void>({
      queryFn: createCommandFn(({storageService}) => storageService.openDatabase()),
    }),
  }),
});
