import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook} from '@theme';

import {ScreenHeader, type ScreenHeaderProps} from '../molecules/ScreenHeader';

/** A screen above the tabs: a header with Back or Cancel, then `children`. */
export function StackScreen({children, ...headerProps}: ScreenHeaderProps & {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
