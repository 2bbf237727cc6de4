import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {useColors} from '@theme';

// Most reads finish sooner, so the spinner does not flash.
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.link} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', padding: 24},
});
