import {SyncApiClient} from '@api/SyncApiClient';
import type {PlatformServices} from '@platform/PlatformServices';

import type {SyncCredentials} from './syncCredentials';

/** A failure is ignored: the device discards the token, so nobody can present it again. */
export function revokeTokenInBackground(
  platform: PlatformServices,
  credentials: SyncCredentials,
): void {
  new SyncApiClient(platform, credentials).revokeToken().catch(() => undefined);
}
