import {QuickCryptography} from '@platform/native/QuickCryptography';

import {SimulatedAppLifecycle, SimulatedConnectivity} from '../../dev/platform/simulatedSystem';
import {
  FakeClock,
  FakeDateTimePicker,
  FakeDeviceAuthenticator,
  FakeKeepAwake,
  FakeSystemAppearance,
  InMemoryFileAccess,
  InMemorySecretStore,
} from './fakes';
import {NodeDatabaseDriver} from './NodeDatabaseDriver';

export function createDeviceLocale(languageTag = 'en-US', currencyCode = 'USD') {
  return {
    getLanguageTags: () => [languageTag],
    getCurrencyCodes: () => [currencyCode],
    uses24HourClock: () => false,
  };
}

/** One simulated phone, whose database files are in `directoryPath`. */
export function createNodePlatform(directoryPath: string) {
  return {
    appLifecycle: new SimulatedAppLifecycle(),
    buildSettings: {
      appVersion: '1.0.0',
      defaultSyncServerUrl: 'http://127.0.0.1:3000',
      isHttpsRequired: false,
    },
    clock: new FakeClock(),
    connectivity: new SimulatedConnectivity(),
    cryptography: new QuickCryptography(),
    databaseDriver: new NodeDatabaseDriver(directoryPath),
    dateTimePicker: new FakeDateTimePicker(),
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    deviceLocale: createDeviceLocale(),
    fileAccess: new InMemoryFileAccess(),
    httpAdapter: () => Promise.reject(new Error('httpAdapter is not configured')),
    keepAwake: new FakeKeepAwake(),
    secretStore: new InMemorySecretStore(),
    systemAppearance: new FakeSystemAppearance(),
  };
}
