import {useIsFocused} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

import {OverlaysBlockedContext} from '@components/organisms/ModalOverlay';
import {usePlatform} from '@platform/PlatformContext';

/** Keeps the display on while the screen is focused and the app is unlocked. */
export function useKeepAwake(): void {
  const {keepAwake} = usePlatform();
  const isFocused = useIsFocused();
  const isLocked = useContext(OverlaysBlockedContext);

  useEffect(() => {
    if (!isFocused || isLocked) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isFocused, isLocked, keepAwake]);
}
