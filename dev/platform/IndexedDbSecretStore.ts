import {clear, createStore, del, get, set, type UseStore} from 'idb-keyval';

import type {SecretName, SecretStore} from '@platform/SecretStore';

/** Stores secrets in plaintext. The preview must not hold real records. */
export class IndexedDbSecretStore implements SecretStore {
  private readonly store: UseStore;

  constructor(storeName: string) {
    this.store = createStore(storeName, 'secrets');
  }

  async getSecret(name: SecretName) {
    return (await get<string>(name, this.store)) ?? null;
  }

  setSecret(name: SecretName, value: string) {
    return set(name, value, this.store);
  }

  deleteSecret(name: SecretName) {
    return del(name, this.store);
  }

  deleteAllSecrets() {
    return clear(this.store);
  }
}
