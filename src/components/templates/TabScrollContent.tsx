import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '@theme';

import {TAB_CONTENT_BOTTOM_PADDING} from './TabScreen';

/** The scrolling body of a `TabScreen`. Its end clears the bottom bar. */
export function TabScrollContent({children}: {children: ReactNode}) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: TAB_CONTENT_BOTTOM_PADDING,
  },
});
