import {NativeModules} from 'react-native';

import {createBuildSettings} from './createBuildSettings';

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  it.each([
    ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
    ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
    ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
    ['file:///Cashfold.app/main.jsbundle', 'http://localhost:3000'],
  ])('loaded from %s defaults to the server %s', (scriptURL, expected) => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});

    expect(createBuildSettings('').defaultSyncServerUrl).toBe(expected);
  });

  it('prefers the build setting', () => {
    expect(createBuildSettings('https://sync.test').defaultSyncServerUrl).toBe('https://sync.test');
  });

  it('allows HTTP', () => {
    expect(createBuildSettings('https://sync.test').isHttpsRequired).toBe(false);
  });
});

describe('a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis, '__DEV__', false);
  });

  it.each(['https://sync.test', ''])('defaults to the build setting "%s"', syncServerUrl => {
    expect(createBuildSettings(syncServerUrl).defaultSyncServerUrl).toBe(syncServerUrl);
  });

  it('requires HTTPS', () => {
    expect(createBuildSettings('').isHttpsRequired).toBe(true);
  });
});
