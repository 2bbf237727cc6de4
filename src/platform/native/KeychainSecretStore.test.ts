import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import {KeychainSecretStore} from './KeychainSecretStore';

jest.mock('react-native-keychain', () => require('@test/platform/mockKeychain'));

const secretStore = new KeychainSecretStore();

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(async ({service}) => entries.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({service}) => entries.delete(service));
  setGenericPassword.mockImplementation(async (username, password, {service}) => {
    entries.set(service, {username, password});
    return {service};
  });
});

it('resolves with null when no entry exists', async () => {
  await expect(secretStore.getSecret('databaseKey')).resolves.toBeNull();
});

it('keeps a secret when another one is written', async () => {
  await secretStore.setSecret('databaseKey', 'key');

  await secretStore.setSecret('pinHash', 'hash');

  await expect(secretStore.getSecret('databaseKey')).resolves.toBe('key');
});

it('deletes a secret', async () => {
  await secretStore.setSecret('pinHash', 'hash');

  await secretStore.deleteSecret('pinHash');

  await expect(secretStore.getSecret('pinHash')).resolves.toBeNull();
});

it('stores a secret on this device only, readable without a prompt', async () => {
  await secretStore.setSecret('databaseKey', 'key');

  expect(setGenericPassword).toHaveBeenLastCalledWith('databaseKey', 'key', {
    service: 'app.cashfold.databaseKey',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it.each(['E_AUTH_INTERACTION_NOT_ALLOWED', 'E_INTERNAL_ERROR'])(
  'does not report the read error %s as a missing entry',
  async code => {
    getGenericPassword.mockRejectedValue({code});

    await expect(secretStore.getSecret('databaseKey')).rejects.toEqual({code});
  },
);

it('rejects when the write resolves with false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secretStore.setSecret('databaseKey', 'key')).rejects.toThrow('returned false');
});
