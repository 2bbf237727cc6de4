import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type {Services} from '@services/createServices';

import {baseApi} from './baseApi';
import {draftSlice} from './slices/draftSlice';
import {lockSlice} from './slices/lockSlice';
import {backupSlice} from './slices/backupSlice';
import {syncSlice} from './slices/syncSlice';

const rootReducer = combineSlices(baseApi, backupSlice, draftSlice, lockSlice, syncSlice);

// The development checks would otherwise walk every cached History page on each action.
const CHECK_OPTIONS = {ignoredPaths: [baseApi.reducerPath]};

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: CHECK_OPTIONS,
        serializableCheck: CHECK_OPTIONS,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
