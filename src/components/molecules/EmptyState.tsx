import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../atoms/AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills the available space with a centered message, and scrolls when it does not fit. */
export function EmptyState({illustration, title, message, children}: EmptyStateProps) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled">
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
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
  illustration: {alignItems: 'center', marginBottom: 12},
  actions: {gap: 8, marginTop: 16},
});
