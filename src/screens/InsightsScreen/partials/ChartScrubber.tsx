import {type ReactNode, useRef, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

import type {ChartProps} from './chartProps';
import {HIDDEN_FROM_SCREEN_READER} from './chartStyle';
import {ChartTooltip, type ChartValue} from './ChartTooltip';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface ChartScrubberProps<Item> extends Omit<ChartProps, 'insights'> {
  /** Summarizes the chart for screen readers. */
  label: string;
  /** The chart's width is divided into one equal column per item. */
  items: Item[];
  describeItem(item: Item): ChartValue;
  renderPlot(width: number): ReactNode;
}

/** Selects a chart's value by touching or dragging, or by a screen reader's adjust gesture. */
export function ChartScrubber<Item>({
  label,
  items,
  describeItem,
  selectedIndex,
  onSelect,
  renderPlot,
}: ChartScrubberProps<Item>) {
  const [width, setWidth] = useState(0);
  const originX = useRef(0);
  const lastIndex = items.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;
  const item = items[currentIndex];
  const value = item === undefined ? undefined : describeItem(item);

  function selectIndex(index: number) {
    const clampedIndex = Math.min(Math.max(index, 0), lastIndex);
    if (clampedIndex !== selectedIndex) {
      onSelect(clampedIndex);
    }
  }

  function handleTouchMove({nativeEvent}: GestureResponderEvent) {
    selectIndex(Math.floor(((nativeEvent.pageX - originX.current) / width) * items.length));
  }

  // On Android, a moving touch's locationX is relative to whichever view is under the finger.
  function handleTouchStart(event: GestureResponderEvent) {
    originX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleTouchMove(event);
  }

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot} {...HIDDEN_FROM_SCREEN_READER}>
        {renderPlot(width)}
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={value && `${value.title}: ${value.text}`}
        style={StyleSheet.absoluteFill}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderTerminate={() => onSelect(null)}
      />
      {selectedIndex !== null && value && (
        <ChartTooltip positionFraction={selectedIndex / lastIndex} {...value} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {pointerEvents: 'none'},
});
