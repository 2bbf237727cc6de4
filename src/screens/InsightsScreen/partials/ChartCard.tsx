import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {SPACING} from '@theme';

interface ChartCardProps {
  title: string;
  /** Sits beside the title, or below it when both do not fit on one line. */
  accessory: ReactNode;
  children: ReactNode;
}

export function ChartCard({title, accessory, children}: ChartCardProps) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 4,
    columnGap: SPACING.gap,
  },
});
