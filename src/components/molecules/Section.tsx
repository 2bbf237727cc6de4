import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../atoms/AppText';

export function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8},
  title: {marginTop: 4, marginHorizontal: 6},
});
