import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useContext} from 'react';

import {useAutoSync} from '@hooks/useAutoSync';
import {ThemeContext, useColors} from '@theme';

import {backupRoutes} from './routes/backupRoutes';
import {containerRoutes} from './routes/containerRoutes';
import {countRoutes} from './routes/countRoutes';
import {historyRoutes} from './routes/historyRoutes';
import {lockRoutes} from './routes/lockRoutes';
import {settingsRoutes} from './routes/settingsRoutes';
import {syncRoutes} from './routes/syncRoutes';
import {Stack} from './Stack';
import {Tabs} from './Tabs';

/** Routes use `getComponent`, so that Metro's inline requires load a screen on first use. */
export function RootNavigator() {
  useAutoSync();
  const colors = useColors();
  const navigationTheme = {
    ...DefaultTheme,
    dark: useContext(ThemeContext) === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {containerRoutes}
        {countRoutes}
        {historyRoutes}
        {settingsRoutes}
        {lockRoutes}
        {backupRoutes}
        {syncRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
