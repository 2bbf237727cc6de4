import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {ActionBar} from '@components/organisms/ActionBar';
import {TYPE_TILES} from '@components/typeTiles';
import {createStylesHook, MAX_FONT_SCALE, RADIUS, useIsLargeText} from '@theme';

const ACTIONS = [
  {name: 'add', icon: TYPE_TILES.add.icon},
  {name: 'remove', icon: TYPE_TILES.remove.icon},
  {name: 'transfer', icon: TYPE_TILES.transfer.icon},
  {name: 'history', icon: 'history'},
] as const;

export function ContainerActions({containerId}: {containerId: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <ActionBar>
      <View style={styles.row}>
        {ACTIONS.map(({name, icon}) => {
          const color = name === 'add' ? 'onAccent' : 'onPrimary';
          return (
            <Touchable
              key={name}
              aria-label={t(`containers.actions.${name}`)}
              style={[
                styles.action,
                name === 'add' && styles.mainAction,
                isLargeText && styles.wideAction,
              ]}
              onPress={() =>
                name === 'history'
                  ? navigation.navigate('ContainerHistory', {containerId})
                  : navigation.navigate('Count', {containerId, type: name})
              }>
              <Icon name={icon} color={color} />
              <AppText
                variant="caption"
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {t(`containers.actions.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ActionBar>
  );
}

const useStyles = createStylesHook(colors => ({
  // Yoga ignores a row's own padding in a percentage minWidth, so this row has none.
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 11,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryRaised,
  },
  mainAction: {backgroundColor: colors.accent},
  wideAction: {flexBasis: '46%', flexDirection: 'row', gap: 6},
}));
