import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {type ColorName, useColors} from '@theme';

interface DividerProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Divider({color = 'divider', style}: DividerProps) {
  const colors = useColors();
  return <View style={[styles.divider, {backgroundColor: colors[color]}, style]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
