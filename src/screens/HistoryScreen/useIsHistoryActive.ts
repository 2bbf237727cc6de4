import {NavigationContainerRefContext, useIsFocused} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

/**
 * Whether a History list should follow changes to the ledger. A hidden list must not make Save wait
 * for a refetch. Under Transaction detail it stays active, so that Back returns to the same row.
 */
export function useIsHistoryActive(): boolean {
  const isFocused = useIsFocused();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const [isDetailFocused, setIsDetailFocused] = useState(false);

  useEffect(
    () =>
      rootNavigation?.addListener('state', () =>
        setIsDetailFocused(rootNavigation.getCurrentRoute()?.name === 'TransactionDetail'),
      ),
    [rootNavigation],
  );

  return isFocused || isDetailFocused;
}
