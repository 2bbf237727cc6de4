import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecretName, SecretStore} from '../SecretStore';

/** A keychain service holds one entry, so each secret has its own. */
function getService(name: SecretName): string {
  return `app.cashfold.${name}`;
}

export class KeychainSecretStore implements SecretStore {
  async getSecret(name: SecretName): Promise<string | null> {
    const credentials = await getGenericPassword({service: getService(name)});
    return credentials === false ? null : credentials.password;
  }

  async setSecret(name: SecretName, value: string): Promise<void> {
    // Android rejects an empty username.
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword returned false for secret ${name}`);
    }
  }

  async deleteSecret(name: SecretName): Promise<void> {
    await resetGenericPassword({service: getService(name)});
  }
}
