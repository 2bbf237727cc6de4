import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useIsLargeText} from '@theme';

// The height of the last element's label and first amount.
const MIN_VISIBLE_HEIGHT = {default: 60, largeText: 80};

/** Tracks whether the last element of a list has scrolled into view. */
export function useListEndVisibility() {
  const [isEndVisible, setIsEndVisible] = useState(true);
  const minVisibleHeight = MIN_VISIBLE_HEIGHT[useIsLargeText() ? 'largeText' : 'default'];
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(Infinity);
  const contentHeight = useSharedValue(0);
  const endHeight = useSharedValue(Infinity);

  useAnimatedReaction(
    () => {
      const hiddenHeight = contentHeight.get() - viewportHeight.get() - scrollOffset.get();
      return endHeight.get() - hiddenHeight >= minVisibleHeight;
    },
    (isVisible, wasVisible) => {
      if (isVisible !== (wasVisible ?? true)) {
        scheduleOnRN(setIsEndVisible, isVisible);
      }
    },
  );

  return {
    isEndVisible,
    onEndLayout: (event: LayoutChangeEvent) => endHeight.set(event.nativeEvent.layout.height),
    listProps: {
      onScroll: useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y)),
      onLayout: (event: LayoutChangeEvent) => viewportHeight.set(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => contentHeight.set(height),
    },
  };
}
