import {MissingCredentialsError} from '@domain/sync/errors';
import type {SecretStore} from '@platform/SecretStore';

import type {SyncKeys} from './deriveSyncKeys';

export interface SyncCredentials extends SyncKeys {
  serverUrl: string;
  syncCode: string;
  token: string;
}

export async function findCredentials(secretStore: SecretStore): Promise<SyncCredentials | null> {
  const credentialsJson = await secretStore.getSecret('syncCredentials');
  return credentialsJson === null ? null : JSON.parse(credentialsJson);
}

export async function getCredentials(secretStore: SecretStore): Promise<SyncCredentials> {
  const credentials = await findCredentials(secretStore);
  if (credentials === null) {
    throw new MissingCredentialsError();
  }
  return credentials;
}

export function saveCredentials(
  secretStore: SecretStore,
  credentials: SyncCredentials,
): Promise<void> {
  return secretStore.setSecret('syncCredentials', JSON.stringify(credentials));
}
