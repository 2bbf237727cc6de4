import {useEffect} from 'react';

import {useGetSyncOverviewQuery} from '@store/endpoints/syncEndpoints';
import {useAppDispatch} from '@store/hooks';
import {requestSync} from '@store/thunks/syncThunks';

/** Pulls the other devices' transactions, so that the count is checked against current holdings. */
export function useSyncOnMount(): void {
  const dispatch = useAppDispatch();
  const {isEnabled} = useGetSyncOverviewQuery(undefined, {
    selectFromResult: ({data}) => ({isEnabled: data?.connection?.isEnabled}),
  });

  useEffect(() => {
    if (isEnabled) {
      dispatch(requestSync());
    }
  }, [dispatch, isEnabled]);
}
