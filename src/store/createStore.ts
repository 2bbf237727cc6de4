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
import {syncSlice} from './slices/syncSlice';

const combinedReducer = combineSlices(baseApi, draftSlice, lockSlice, syncSlice);

/** A reset of the API state also resets every slice, but it neither locks nor unlocks the app. */
function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  if (state !== undefined && baseApi.util.resetApiState.match(action)) {
    return combinedReducer({api: state.api, lock: state.lock}, action);
  }
  return combinedReducer(state, action);
}

// The development checks would otherwise walk every cached History page on each action.
const CHECK_OPTIONS = {ignoredPaths: [baseApi.reducerPath]};

export function createStore(services: Services) {
  return configureStore({
    reducer: reduceRootState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: CHECK_OPTIONS,
        serializableCheck: CHECK_OPTIONS,
      }).concat(baseApi.middleware),
  });
}

type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
