import {StyleSheet, View} from 'react-native';

import {SIZES} from '@theme';

import {AppText} from '../atoms/AppText';
import {ProgressBar} from '../atoms/ProgressBar';

/** A labeled progress bar with the height of the button that it replaces. */
export function ProgressIndicator({label, fraction}: {label: string; fraction: number}) {
  return (
    <View style={styles.indicator}>
      <AppText
        accessibilityLiveRegion="polite"
        variant="label"
        color="textSecondary"
        align="center">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {minHeight: SIZES.control, justifyContent: 'center', gap: 10},
});
