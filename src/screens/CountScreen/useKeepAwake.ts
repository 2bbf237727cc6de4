import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useIsAppLocked} from '@components/LockContext';
import {usePlatform} from '@platform/PlatformContext';

/** Keeps the display on while the screen is focused and the app is unlocked. */
export function useKeepAwake(): void {
  const {keepAwake} = usePlatform();
  const isFocused = useIsFocused();
  const isLocked = useIsAppLocked();

  useEffect(() => {
    if (!isFocused || isLocked) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isFocused, isLocked, keepAwake]);
}
