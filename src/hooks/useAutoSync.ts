import {useEffect} from 'react';

import {useAppDispatch} from '@store/hooks';
import {startAutoSync} from '@store/thunks/syncThunks';

/** Syncs on every trigger while the caller is mounted. The database must be open. */
export function useAutoSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startAutoSync()), [dispatch]);
}
