import {View, type ViewProps} from 'react-native';

import {createStylesHook, RADIUS, SHADOWS, SPACING} from '@theme';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
