export type TextEncoding = 'utf8' | 'base64' | 'hex';

export interface ScryptParameters {
  password: Uint8Array;
  salt: Uint8Array;
  cost: number;
  blockSize: number;
  parallelization: number;
  keyLength: number;
}

export interface HkdfParameters {
  inputKey: Uint8Array;
  info: string;
  keyLength: number;
}

export interface AesGcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  associatedData: Uint8Array;
}

export interface Cryptography {
  generateRandomBytes(byteCount: number): Uint8Array;
  deriveScryptKey(parameters: ScryptParameters): Promise<Uint8Array>;
  /** HKDF-SHA256 with an empty salt. */
  deriveHkdfKey(parameters: HkdfParameters): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Uint8Array;
  /** AES-256-GCM. Returns the encrypted bytes followed by the 16-byte authentication tag. */
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Uint8Array;
  /** The inverse of `encryptAesGcm`. Throws when the authentication tag does not match. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Uint8Array;
  convertTextToBytes(text: string, encoding: TextEncoding): Uint8Array;
  convertBytesToText(bytes: Uint8Array, encoding: TextEncoding): string;
}
