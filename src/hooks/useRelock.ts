import {useEffect} from 'react';

import {usePlatform} from '@platform/PlatformContext';
import {useAppDispatch} from '@store/hooks';
import {backgroundEntered, foregroundEntered} from '@store/slices/lockSlice';

/** Times each stay in the background. `inactive` is ignored: iOS reports it during a prompt. */
export function useRelock(): void {
  const dispatch = useAppDispatch();
  const {appLifecycle, clock} = usePlatform();

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        const now = {
          wallTimeMs: clock.getWallTimeMs(),
          monotonicTimeMs: clock.getMonotonicTimeMs(),
        };
        if (state === 'background') {
          dispatch(backgroundEntered(now));
        } else if (state === 'active') {
          dispatch(foregroundEntered(now));
        }
      }),
    [appLifecycle, clock, dispatch],
  );
}
