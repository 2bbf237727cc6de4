import {ContainersScreen} from '@screens/ContainersScreen/ContainersScreen';
import {HistoryScreen} from '@screens/HistoryScreen/HistoryScreen';
import {InsightsScreen} from '@screens/InsightsScreen/InsightsScreen';
import {SettingsScreen} from '@screens/SettingsScreen/SettingsScreen';

import {createTabNavigator} from './createTabNavigator';

const Tab = createTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen name="Containers" component={ContainersScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
