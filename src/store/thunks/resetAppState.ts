import {baseApi} from '../baseApi';
import type {AppThunk} from '../createStore';

/**
 * Discards every cached query and slice after an import or erasure has replaced the records. The
 * navigator then remounts on Containers, because its routes hold ids that no longer exist.
 */
export function resetAppState(): AppThunk {
  return dispatch => {
    dispatch(baseApi.util.resetApiState());
  };
}
