export type SecretName =
  'databaseKey' | 'replacementDatabaseKey' | 'pinHash' | 'replacementPinHash' | 'syncCredentials';

export interface SecretStore {
  /** Resolves with null only when no entry exists. Rejects when the store cannot be read. */
  getSecret(name: SecretName): Promise<string | null>;
  /** Not atomic: iOS deletes an existing entry before it adds the new one. */
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
