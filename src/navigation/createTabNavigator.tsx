import {
  createNavigatorFactory,
  type ParamListBase,
  type TabNavigationState,
  TabRouter,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS} from '@theme';

import {BottomBar} from './BottomBar';
import type {TabParamList} from './types';

/** A tab mounts on its first visit and then stays mounted. Android Back returns to the first. */
function TabNavigator({children}: {children: ReactNode}) {
  const {state, descriptors, navigation, NavigationContent} = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'firstRoute',
  });
  const [visitedIndexes, setVisitedIndexes] = useState([state.index]);
  if (!visitedIndexes.includes(state.index)) {
    setVisitedIndexes([...visitedIndexes, state.index]);
  }

  return (
    <NavigationContent>
      {state.routes.map((route, index) => (
        <View key={route.key} style={index === state.index ? styles.activeTab : styles.hiddenTab}>
          {visitedIndexes.includes(index) && descriptors[route.key]?.render()}
        </View>
      ))}
      <BottomBar
        activeRouteName={state.routeNames[state.index]}
        onSelectTab={navigation.navigate}
      />
    </NavigationContent>
  );
}

export function createTabNavigator(): TypedNavigator<{
  ParamList: TabParamList;
  NavigatorID: undefined;
  State: TabNavigationState<ParamListBase>;
  ScreenOptions: {};
  EventMap: {};
  NavigationList: Record<keyof TabParamList, unknown>;
  Navigator: typeof TabNavigator;
}> {
  return createNavigatorFactory(TabNavigator)();
}

const styles = StyleSheet.create({
  activeTab: {flex: 1, marginBottom: -RADIUS.bar},
  hiddenTab: {display: 'none'},
});
