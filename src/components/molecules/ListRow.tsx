import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, SIZES, SPACING, type TintName, useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import {Icon, type IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Touchable, type TouchableProps} from '../atoms/Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The current choice, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  tint?: TintName;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
}

/** With large text it omits the icon and the chevron, so that a long word fits on one line. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  icon,
  tint = 'indigo',
  onPress,
  accessory,
  ...touchableProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="callout" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const chevron = onPress && !isLargeText && (
    <Icon name="chevron-right" size={22} color="textSecondary" />
  );
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tint={tint} size={34} />}
      <View style={styles.text}>
        <AppText weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory ?? chevron}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 8,
  },
  text: {flex: 1},
  value: {maxWidth: '40%', marginRight: -6, textAlign: 'right'},
});
