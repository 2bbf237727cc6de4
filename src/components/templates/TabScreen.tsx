import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook, RADIUS, SPACING} from '@theme';

import {AppText} from '../atoms/AppText';

/**
 * The bottom padding of a tab's scrolling content. A tab extends under the bottom bar's rounded
 * corners, and the bar's center button rises above it.
 */
export const TAB_CONTENT_BOTTOM_PADDING = RADIUS.bar + 32;

interface TabScreenProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** One of the root screens: a large title, then `children`. */
export function TabScreen({title, subtitle, actions, children}: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.1}>
            {title}
          </AppText>
          {subtitle}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  title: {flex: 1, paddingLeft: 4},
}));
