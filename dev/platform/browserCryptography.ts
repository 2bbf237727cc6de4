import {gcm} from '@noble/ciphers/aes.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {scryptAsync} from '@noble/hashes/scrypt.js';
import {sha256} from '@noble/hashes/sha2.js';
import {Buffer} from 'buffer';

import type {Cryptography} from '@platform/Cryptography';

const MAX_RANDOM_BYTES_PER_CALL = 65_536;

function generateRandomBytes(byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += MAX_RANDOM_BYTES_PER_CALL) {
    crypto.getRandomValues(bytes.subarray(offset, offset + MAX_RANDOM_BYTES_PER_CALL));
  }
  return bytes;
}

/** WebCrypto is asynchronous and has no scrypt, so this uses the noble libraries. */
export const browserCryptography: Cryptography = {
  generateRandomBytes,
  deriveScryptKey: ({password, salt, cost, blockSize, parallelization, keyLength}) =>
    scryptAsync(password, salt, {N: cost, r: blockSize, p: parallelization, dkLen: keyLength}),
  deriveHkdfKey: async ({inputKey, info, keyLength}) =>
    hkdf(sha256, inputKey, undefined, Buffer.from(info), keyLength),
  computeSha256: sha256,
  encryptAesGcm: (plaintext, {key, iv, associatedData}) =>
    gcm(key, iv, associatedData).encrypt(plaintext),
  decryptAesGcm: (ciphertext, {key, iv, associatedData}) =>
    gcm(key, iv, associatedData).decrypt(ciphertext),
  convertTextToBytes: (text, encoding) => Buffer.from(text, encoding),
  convertBytesToText: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
};
