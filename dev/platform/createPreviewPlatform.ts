import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';

import {deviceLocale} from '@platform/native/deviceLocale';
import type {PlatformServices} from '@platform/PlatformServices';

import {version} from '../../package.json';
import {browserCryptography} from './browserCryptography';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserFileAccess} from './browserFileAccess';
import {IndexedDbSecretStore} from './IndexedDbSecretStore';
import {SimulatedAuthenticator} from './SimulatedAuthenticator';
import {AdjustableClock, SimulatedAppLifecycle, SimulatedConnectivity} from './simulatedSystem';
import {SqlJsDatabaseDriver} from './SqlJsDatabaseDriver';

export type PreviewPlatform = ReturnType<typeof createPreviewPlatform>;

/** Each `deviceId` has its own storage, so two browser tabs can act as two phones. */
export function createPreviewPlatform(deviceId: string) {
  const connectivity = new SimulatedConnectivity();

  async function sendRequest(config: InternalAxiosRequestConfig) {
    if (!(await connectivity.isConnected())) {
      throw new AxiosError('airplane mode is enabled', AxiosError.ERR_NETWORK, config);
    }
    return axios.getAdapter('xhr')(config);
  }

  return {
    appLifecycle: new SimulatedAppLifecycle(),
    buildSettings: {
      appVersion: version,
      defaultSyncServerUrl: `${window.location.origin}/api`,
      isHttpsRequired: false,
    },
    clock: new AdjustableClock(),
    connectivity,
    cryptography: browserCryptography,
    databaseDriver: new SqlJsDatabaseDriver(`cashfold-databases-${deviceId}`),
    dateTimePicker: {presentation: 'inline', InlinePicker: BrowserDateTimePicker},
    deviceAuthenticator: new SimulatedAuthenticator(),
    deviceLocale,
    fileAccess: browserFileAccess,
    httpAdapter: sendRequest,
    keepAwake: {
      activate: () => document.body.setAttribute('data-keep-awake', ''),
      deactivate: () => document.body.removeAttribute('data-keep-awake'),
    },
    secretStore: new IndexedDbSecretStore(`cashfold-secrets-${deviceId}`),
    systemAppearance: {
      setAppearance: appearance =>
        document.body.style.setProperty(
          'color-scheme',
          appearance === 'system' ? 'light dark' : appearance,
        ),
    },
  } satisfies PlatformServices;
}
