import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook, RADIUS, SPACING} from '@theme';

/** The indigo panel at the bottom of a screen. It extends under the home indicator. */
export function ActionBar({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.gap);
  return <View style={[styles.bar, {paddingBottom}, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  bar: {
    paddingTop: 14,
    paddingHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: colors.primary,
  },
}));
