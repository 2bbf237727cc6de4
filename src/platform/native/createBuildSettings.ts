import {NativeModules} from 'react-native';

import {version} from '../../../package.json';
import type {BuildSettings} from '../PlatformServices';

const DEVELOPMENT_SERVER_PORT = 3000;

/** The sync server runs beside Metro, whose host name differs by emulator, simulator and device. */
function getDevelopmentServerUrl(): string {
  const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  // An embedded bundle has a file URL, with no host name.
  return `http://${hostname || 'localhost'}:${DEVELOPMENT_SERVER_PORT}`;
}

/** `syncServerUrl` is the native build setting CASHFOLD_SYNC_SERVER_URL, and is empty when unset. */
export function createBuildSettings(syncServerUrl: string): BuildSettings {
  return {
    appVersion: version,
    defaultSyncServerUrl: __DEV__ && !syncServerUrl ? getDevelopmentServerUrl() : syncServerUrl,
    isHttpsRequired: !__DEV__,
  };
}
