import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {TintName} from '@theme';

import type {IconName} from '../atoms/Icon';
import {EmptyState} from '../molecules/EmptyState';

interface MessageScreenProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
  /** The action buttons. */
  children: ReactNode;
}

/** A message that takes the place of the whole app. */
export function MessageScreen(props: MessageScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
