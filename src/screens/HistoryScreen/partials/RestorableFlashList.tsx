import {useNavigationState, useRoute} from '@react-navigation/native';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef, useState} from 'react';
import {type NativeScrollEvent, StyleSheet, View} from 'react-native';

interface ScrollPosition {
  index: number;
  viewOffset: number;
}

interface RestorableFlashListProps<Item> extends FlashListProps<Item> {
  data: Item[];
  listRef: RefObject<FlashListRef<Item> | null>;
}

function PositionedFlashList<Item>({
  listRef,
  positionRef,
  ...listProps
}: RestorableFlashListProps<Item> & {positionRef: RefObject<ScrollPosition | null>}) {
  const [initialPosition] = useState(() => positionRef.current);

  function storePosition({contentOffset, layoutMeasurement}: NativeScrollEvent) {
    const list = listRef.current;
    if (list === null || layoutMeasurement.height === 0) {
      return;
    }
    const index = list.getFirstVisibleIndex();
    const itemOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    positionRef.current = {index, viewOffset: contentOffset.y - itemOffset};
  }

  return (
    <FlashList
      ref={listRef}
      initialScrollIndex={
        initialPosition && Math.min(initialPosition.index, listProps.data.length - 1)
      }
      initialScrollIndexParams={initialPosition}
      onScroll={event => storePosition(event.nativeEvent)}
      {...listProps}
    />
  );
}

/**
 * Under `display: 'none'`, FlashList measures every row as 0 high, mounts them all and loses its
 * scroll position. This list unmounts while it is hidden, and returns to the same position.
 */
export function RestorableFlashList<Item>(props: RestorableFlashListProps<Item>) {
  const positionRef = useRef<ScrollPosition>(null);
  const [hasHeight, setHasHeight] = useState(true);
  const route = useRoute();
  // React Native sends no layout event to the descendants of a hidden view.
  const isInHiddenTab = useNavigationState(
    state => state.type === 'tab' && state.routes[state.index]?.key !== route.key,
  );

  return (
    <View style={styles.list} onLayout={event => setHasHeight(event.nativeEvent.layout.height > 0)}>
      {hasHeight && !isInHiddenTab && <PositionedFlashList positionRef={positionRef} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
