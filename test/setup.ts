import 'react-native-gesture-handler/jestSetup';

import {disposeTestPlatforms} from './createTestPlatform';

jest.mock('react-native-quick-crypto', () => require('./platform/nodeQuickCrypto'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterAll(disposeTestPlatforms);
