import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {useColors} from '@theme';

// Most reads finish sooner, so the spinner neither flashes nor delays their content by mounting.
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const {t} = useTranslation();
  const colors = useColors();
  const [hasSpinner, setHasSpinner] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {hasSpinner && (
        <Animated.View aria-hidden entering={FadeIn}>
          <ActivityIndicator size="large" color={colors.link} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', padding: 24},
});
