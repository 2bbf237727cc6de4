import type {AxiosRequestConfig} from 'axios';

import type {Appearance} from '@domain/settings';

import type {Cryptography} from './Cryptography';
import type {DatabaseDriver} from './DatabaseDriver';
import type {DateTimePicker} from './DateTimePicker';
import type {DeviceAuthenticator} from './DeviceAuthenticator';
import type {FileAccess} from './FileAccess';
import type {SecretStore} from './SecretStore';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can set it to any value. */
  getWallTimeMs(): number;
  /** Never decreases, but does not advance while the device sleeps. */
  getMonotonicTimeMs(): number;
}

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}

export interface Connectivity {
  /** False only when the system reports no network. An unknown state counts as connected. */
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

interface SystemAppearance {
  /** Sets the theme of the views that the system draws, such as the cursor and the pickers. */
  setAppearance(appearance: Appearance): void;
}

export interface DeviceLocale {
  /** The user's BCP 47 locale tags in order of preference. Never empty. */
  getLanguageTags(): string[];
  /** The ISO 4217 codes of the user's regions. They may be missing from the catalog. */
  getCurrencyCodes(): string[];
  uses24HourClock(): boolean;
}

export interface BuildSettings {
  appVersion: string;
  /** Prefills the server address when sync is set up. Empty when the build names no server. */
  defaultSyncServerUrl: string;
  isHttpsRequired: boolean;
}

/** Everything that only a phone provides. The entry point passes an implementation to `<App>`. */
export interface PlatformServices {
  appLifecycle: AppLifecycle;
  buildSettings: BuildSettings;
  clock: Clock;
  connectivity: Connectivity;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  dateTimePicker: DateTimePicker;
  deviceAuthenticator: DeviceAuthenticator;
  deviceLocale: DeviceLocale;
  fileAccess: FileAccess;
  /** The transport of the sync client. */
  httpAdapter: AxiosRequestConfig['adapter'];
  keepAwake: KeepAwake;
  secretStore: SecretStore;
  systemAppearance: SystemAppearance;
}
