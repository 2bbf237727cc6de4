// Fast Refresh reruns the effect that closes the database, so it must also recreate the services.
// @refresh reset

import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {RootNavigator} from '@navigation/RootNavigator';
import {PlatformContext} from '@platform/PlatformContext';
import type {PlatformServices} from '@platform/PlatformServices';
import {createServices} from '@services/createServices';
import {createStore} from '@store/createStore';

import {AppGate} from './AppGate';
import {DisplayProvider} from './DisplayProvider';

export function App({platform}: {platform: PlatformServices}) {
  const [services] = useState(() => createServices(platform));
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    void services.storageService.deleteTemporaryFiles();
    // Android remounts the root in the same runtime when it recreates the activity.
    return () => {
      void services.storageService.closeDatabase();
    };
  }, [services]);

  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <DisplayProvider>
                <AppGate>
                  <RootNavigator />
                </AppGate>
              </DisplayProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformContext>
  );
}
