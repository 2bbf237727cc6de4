import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from './typography';

/** Whether the system's text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
}
