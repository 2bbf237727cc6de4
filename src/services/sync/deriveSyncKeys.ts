import type {Cryptography, TextEncoding} from '@platform/Cryptography';

const SCRYPT_PARAMETERS = {cost: 65_536, blockSize: 8, parallelization: 2, keyLength: 32};

export interface SyncKeys {
  /** Base64. Identifies the account, and is the only key that the server receives. */
  authKey: string;
  /** Base64. */
  encryptionKey: string;
  /** Hexadecimal. */
  idSalt: string;
}

export async function deriveSyncKeys(
  cryptography: Cryptography,
  {syncKey, syncCode}: {syncKey: string; syncCode: string},
): Promise<SyncKeys> {
  const masterKey = await cryptography.deriveScryptKey({
    password: cryptography.convertTextToBytes(syncKey.normalize('NFKC'), 'utf8'),
    salt: cryptography.convertTextToBytes(`cashfold-sync:${syncCode}`, 'utf8'),
    ...SCRYPT_PARAMETERS,
  });

  async function deriveSubkey(info: string, keyLength: number, encoding: TextEncoding) {
    const subkey = await cryptography.deriveHkdfKey({inputKey: masterKey, info, keyLength});
    return cryptography.convertBytesToText(subkey, encoding);
  }

  return {
    authKey: await deriveSubkey('auth', 32, 'base64'),
    encryptionKey: await deriveSubkey('encryption', 32, 'base64'),
    idSalt: await deriveSubkey('id', 16, 'hex'),
  };
}
