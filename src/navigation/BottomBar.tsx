import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {ActionBar} from '@components/organisms/ActionBar';
import {createStylesHook} from '@theme';

import type {TabParamList} from './types';
import {useCountShortcut} from './useCountShortcut';

const CENTER_BUTTON_SIZE = 58;
const CENTER_RING_WIDTH = 5;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Containers: 'safe',
  History: 'history',
  Insights: 'chart-bar',
  Settings: 'cog-outline',
};

interface BottomBarProps {
  activeRouteName: string | undefined;
  onSelectTab(routeName: keyof TabParamList): void;
}

export function BottomBar({activeRouteName, onSelectTab}: BottomBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const countShortcut = useCountShortcut();

  function renderTab(routeName: keyof TabParamList) {
    const isActive = routeName === activeRouteName;
    const color = isActive ? 'accent' : 'onPrimarySecondary';
    return (
      <Touchable
        role="tab"
        aria-label={t(`common.tabs.${routeName}`)}
        aria-selected={isActive}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(`common.tabs.${routeName}`)}
        style={styles.tab}
        onPress={() => onSelectTab(routeName)}>
        <Icon name={TAB_ICONS[routeName]} color={color} />
        <AppText
          color={color}
          weight={isActive ? 'bold' : 'medium'}
          allowFontScaling={false}
          style={styles.tabLabel}>
          {t(`common.tabs.${routeName}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ActionBar style={styles.bar}>
      <View role="tablist" style={styles.tabList}>
        {renderTab('Containers')}
        {renderTab('History')}
        <View style={styles.centerGap} />
        {renderTab('Insights')}
        {renderTab('Settings')}
      </View>
      <View style={styles.centerRing}>
        <Touchable
          aria-label={countShortcut.label}
          style={styles.centerButton}
          onPress={countShortcut.onPress}>
          <Icon name="plus" size={30} color="onAccent" />
        </Touchable>
      </View>
    </ActionBar>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {paddingTop: 0, paddingHorizontal: 4},
  tabList: {flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 11},
  tabLabel: {fontSize: 11, lineHeight: 15, letterSpacing: -0.1},
  centerGap: {width: CENTER_BUTTON_SIZE + CENTER_RING_WIDTH},
  centerRing: {
    position: 'absolute',
    top: -21,
    alignSelf: 'center',
    padding: CENTER_RING_WIDTH,
    borderRadius: CENTER_BUTTON_SIZE,
    backgroundColor: colors.background,
  },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CENTER_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
