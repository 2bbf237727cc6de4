import {View, type ViewProps} from 'react-native';

import {createStylesHook, RADIUS, SPACING} from '@theme';

import {useBottomInset} from '../useBottomInset';

/** The indigo panel at the bottom of a screen. It extends under the home indicator. */
export function ActionBar({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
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
