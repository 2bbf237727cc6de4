import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance, Platform} from 'react-native';

import type {PlatformServices} from '../PlatformServices';
import {appLifecycle} from './appLifecycle';
import {createBuildSettings} from './createBuildSettings';
import {deviceLocale} from './deviceLocale';
import {IosDateTimePicker} from './IosDateTimePicker';
import {KeychainSecretStore} from './KeychainSecretStore';
import {NativeDeviceAuthenticator} from './NativeDeviceAuthenticator';
import {NativeFileAccess} from './NativeFileAccess';
import {NetInfoConnectivity} from './NetInfoConnectivity';
import {openAndroidDateTimeDialog} from './openAndroidDateTimeDialog';
import {OpSqliteDriver} from './OpSqliteDriver';
import {QuickCryptography} from './QuickCryptography';

/** A React Native global that its type definitions omit. */
declare const performance: {now(): number};

/** The initial properties that MainActivity.kt and SceneDelegate.swift pass to the root component. */
interface LaunchProperties {
  syncServerUrl: string;
}

export function createNativePlatform({syncServerUrl}: LaunchProperties): PlatformServices {
  const cryptography = new QuickCryptography();
  return {
    appLifecycle,
    buildSettings: createBuildSettings(syncServerUrl),
    clock: {getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now()},
    connectivity: new NetInfoConnectivity(),
    cryptography,
    databaseDriver: new OpSqliteDriver(),
    dateTimePicker:
      Platform.OS === 'android'
        ? {presentation: 'dialog', openDialog: openAndroidDateTimeDialog}
        : {presentation: 'inline', InlinePicker: IosDateTimePicker},
    deviceAuthenticator: new NativeDeviceAuthenticator(),
    deviceLocale,
    fileAccess: new NativeFileAccess(cryptography),
    httpAdapter: 'xhr',
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    secretStore: new KeychainSecretStore(),
    systemAppearance: {
      setAppearance: appearance =>
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    },
  };
}
