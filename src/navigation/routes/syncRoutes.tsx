import {JoinSyncScreen} from '@screens/JoinSyncScreen/JoinSyncScreen';
import {StartSyncScreen} from '@screens/StartSyncScreen/StartSyncScreen';
import {SyncCodeScreen} from '@screens/SyncCodeScreen/SyncCodeScreen';
import {SyncIntroScreen} from '@screens/SyncIntroScreen/SyncIntroScreen';
import {SyncStatusScreen} from '@screens/SyncStatusScreen/SyncStatusScreen';

import {FORM_SCREEN_OPTIONS, Stack} from '../Stack';

export type SyncParamList = {
  SyncIntro: undefined;
  StartSync: undefined;
  JoinSync: undefined;
  SyncCode: {purpose: 'save' | 'addDevice'};
  SyncStatus: undefined;
};

export const syncRoutes = (
  <>
    <Stack.Screen name="SyncIntro" getComponent={() => SyncIntroScreen} />
    <Stack.Screen
      name="StartSync"
      getComponent={() => StartSyncScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name="JoinSync"
      getComponent={() => JoinSyncScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="SyncCode" getComponent={() => SyncCodeScreen} />
    <Stack.Screen name="SyncStatus" getComponent={() => SyncStatusScreen} />
  </>
);
