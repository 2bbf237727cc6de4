import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '@theme';

/** The padding under a footer. It clears the home indicator, on phones that have one. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.gap);
}
