import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** Whether the logo and the PIN pad must shrink to fit the screen. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
