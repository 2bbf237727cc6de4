import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ToastHost} from '@components/organisms/ToastHost';
import {RootNavigator} from '@navigation/RootNavigator';
import {PlatformContext} from '@platform/PlatformContext';
import type {PlatformServices} from '@platform/PlatformServices';
import {createServices} from '@services/createServices';
import {createStore} from '@store/createStore';

import {AppGate} from './AppGate';
import {DisplayProvider} from './DisplayProvider';

export function App({platform}: {platform: PlatformServices}) {
  const [store] = useState(() => createStore(createServices(platform)));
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
                <ToastHost />
              </DisplayProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformContext>
  );
}
