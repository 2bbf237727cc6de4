import type {LockMode} from '@domain/settings';
import {ChangeLockScreen} from '@screens/ChangeLockScreen/ChangeLockScreen';
import {LockModeScreen} from '@screens/LockModeScreen/LockModeScreen';

import {FORM_SCREEN_OPTIONS, Stack} from '../Stack';

export type LockParamList = {LockMode: undefined; ChangeLock: {targetMode: LockMode}};

export const lockRoutes = (
  <>
    <Stack.Screen name="LockMode" getComponent={() => LockModeScreen} />
    <Stack.Screen
      name="ChangeLock"
      getComponent={() => ChangeLockScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
