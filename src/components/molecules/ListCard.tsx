import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../atoms/Card';
import {DividedList} from './DividedList';

export function ListCard({children}: {children: ReactNode}) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
});
