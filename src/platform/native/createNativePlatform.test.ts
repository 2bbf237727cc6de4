import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';

import {createNativePlatform} from './createNativePlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-keychain', () => require('@test/platform/mockKeychain'));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));

const LAUNCH_PROPERTIES = {syncServerUrl: 'https://sync.test'};

afterEach(() => jest.restoreAllMocks());

it('takes the default server from the launch properties', () => {
  const {buildSettings} = createNativePlatform(LAUNCH_PROPERTIES);

  expect(buildSettings.defaultSyncServerUrl).toBe('https://sync.test');
});

it.each([
  ['android', 'dialog'],
  ['ios', 'inline'],
])('gives %s the %s date picker', (platformName, expected) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  expect(createNativePlatform(LAUNCH_PROPERTIES).dateTimePicker.presentation).toBe(expected);
});

it.each([
  ['activate', activateKeepAwake],
  ['deactivate', deactivateKeepAwake],
])('forwards keepAwake.%s to the library', (methodName, libraryFunction) => {
  createNativePlatform(LAUNCH_PROPERTIES).keepAwake[methodName]();

  expect(libraryFunction).toHaveBeenCalledTimes(1);
});

it('reads monotonic time from the performance clock', () => {
  jest.spyOn(performance, 'now').mockReturnValue(1234);

  expect(createNativePlatform(LAUNCH_PROPERTIES).clock.getMonotonicTimeMs()).toBe(1234);
});
