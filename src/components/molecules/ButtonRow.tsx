import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons of equal width side by side. They stack when a label does not fit on one line. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10},
  cell: {flexGrow: 1, minWidth: '46%', maxWidth: '100%'},
});
