import {StyleSheet, View} from 'react-native';

import {Logo} from '@components/atoms/Logo';
import {createStylesHook} from '@theme';

/** Shown in the background, because the first frame on return is drawn before the app can relock. */
export function PrivacyCover() {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.cover}>
      <Logo />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
