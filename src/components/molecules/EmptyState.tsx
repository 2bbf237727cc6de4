import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING, type TintName, useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import type {IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';

const TILE_SIZE = 88;

type GraphicProps = {icon: IconName; tint: TintName} | {illustration: ReactNode};

interface EmptyStateProps {
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/**
 * Fills the available space with a centered message, and scrolls when it does not fit. With large
 * text it omits the graphic, so that the first button stays in view.
 */
export function EmptyState({title, message, children, ...graphic}: EmptyStateProps & GraphicProps) {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      contentContainerStyle={[styles.content, isLargeText && styles.compactContent]}
      keyboardShouldPersistTaps="handled">
      {!isLargeText && (
        <View aria-hidden style={styles.illustration}>
          {'illustration' in graphic ? (
            graphic.illustration
          ) : (
            <IconTile size={TILE_SIZE} {...graphic} />
          )}
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant={isLargeText ? 'caption' : 'body'} color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 36,
    paddingVertical: 24,
  },
  compactContent: {paddingHorizontal: SPACING.gutter, paddingVertical: 8},
  illustration: {alignItems: 'center', marginBottom: 12},
  actions: {gap: 8, marginTop: 16},
});
