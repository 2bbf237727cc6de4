import {StyleSheet} from 'react-native';

import {AppText, type AppTextProps} from './AppText';

/** The caption under a field or card. */
export function HintText(props: Omit<AppTextProps, 'style'>) {
  return <AppText variant="caption" color="textSecondary" style={styles.hint} {...props} />;
}

const styles = StyleSheet.create({
  hint: {marginHorizontal: 6},
});
