import {StyleSheet, View} from 'react-native';

import {type TintName, TINTS} from '@theme';

import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tint: TintName;
  size?: number;
}

export function IconTile({icon, tint, size = 44}: IconTileProps) {
  const backgroundColor = TINTS[tint].background;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.32, backgroundColor},
      ]}>
      <Icon name={icon} tint={tint} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
