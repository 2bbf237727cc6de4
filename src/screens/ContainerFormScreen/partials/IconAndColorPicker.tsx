import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Touchable} from '@components/atoms/Touchable';
import {Section} from '@components/molecules/Section';
import {
  CONTAINER_COLORS,
  CONTAINER_ICONS,
  type ContainerColor,
  type ContainerIcon,
} from '@domain/ledger/container';
import {SIZES, TINTS} from '@theme';

const COLUMN_COUNT = 6;

interface IconAndColorPickerProps {
  icon: ContainerIcon;
  color: ContainerColor;
  onIconChange(icon: ContainerIcon): void;
  onColorChange(color: ContainerColor): void;
}

export function IconAndColorPicker({
  icon,
  color,
  onIconChange,
  onColorChange,
}: IconAndColorPickerProps) {
  const {t} = useTranslation();
  return (
    <Section title={t('containers.form.iconAndColor')}>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={t('containers.form.icon')} style={styles.grid}>
          {CONTAINER_ICONS.map(option => (
            <Touchable
              key={option}
              role="radio"
              aria-label={t(`containers.icons.${option}`)}
              aria-checked={option === icon}
              style={styles.cell}
              onPress={() => onIconChange(option)}>
              {option === icon ? (
                <IconTile icon={option} tint={color} />
              ) : (
                <Icon name={option} color="textSecondary" />
              )}
            </Touchable>
          ))}
        </View>
        <View role="radiogroup" aria-label={t('containers.form.color')} style={styles.grid}>
          {CONTAINER_COLORS.map(option => (
            <Touchable
              key={option}
              role="radio"
              aria-label={t(`containers.colors.${option}`)}
              aria-checked={option === color}
              style={styles.cell}
              onPress={() => onColorChange(option)}>
              <View style={[styles.swatch, {backgroundColor: TINTS[option].foreground}]}>
                {option === color && <Icon name="check" size={20} color="onPrimary" />}
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 10, paddingVertical: 10},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    flexGrow: 1,
    flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16},
});
