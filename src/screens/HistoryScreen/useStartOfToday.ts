import {startOfDay} from 'date-fns/startOfDay';
import {useCallback, useMemo, useSyncExternalStore} from 'react';

import {usePlatform} from '@platform/PlatformContext';

/** The clock is read on every render, and whenever the app returns to the foreground. */
export function useStartOfToday(): Date {
  const {appLifecycle, clock} = usePlatform();
  const subscribe = useCallback(
    (onChange: () => void) => appLifecycle.subscribe(onChange),
    [appLifecycle],
  );
  const timeMs = useSyncExternalStore(subscribe, () => startOfDay(clock.getWallTimeMs()).getTime());
  return useMemo(() => new Date(timeMs), [timeMs]);
}
