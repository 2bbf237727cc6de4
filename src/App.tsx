import {SafeAreaProvider} from 'react-native-safe-area-context';

import {PlatformContext} from '@platform/PlatformContext';
import type {PlatformServices} from '@platform/PlatformServices';

export function App({platform}: {platform: PlatformServices}) {
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider />
    </PlatformContext>
  );
}
