import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdf,
  randomBytes,
  scrypt,
  stringToBuffer,
  type Cipher,
  type Decipher,
} from 'react-native-quick-crypto';

import type {
  AesGcmParameters,
  Cryptography,
  HkdfParameters,
  ScryptParameters,
  TextEncoding,
} from '../Cryptography';

const AUTH_TAG_LENGTH_BYTES = 16;
const CIPHER_CHUNK_LENGTH_BYTES = 4 * 1024 * 1024;

type KeyCallback = (error: Error | null, key?: Uint8Array) => void;

function promisifyKeyDerivation(deriveKey: (callback: KeyCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    deriveKey((error, key) => (key ? resolve(new Uint8Array(key)) : reject(error)));
  });
}

/** `update` copies its input and allocates its result, so chunks bound the peak memory use. */
function runCipher(cipher: Cipher | Decipher, input: Uint8Array, output: Uint8Array): void {
  for (let offset = 0; offset < input.length; offset += CIPHER_CHUNK_LENGTH_BYTES) {
    output.set(cipher.update(input.subarray(offset, offset + CIPHER_CHUNK_LENGTH_BYTES)), offset);
  }
  // GCM is a stream mode: `final` computes or verifies the tag and returns no bytes.
  cipher.final();
}

export class QuickCryptography implements Cryptography {
  generateRandomBytes(byteCount: number): Uint8Array {
    return new Uint8Array(randomBytes(byteCount));
  }

  deriveScryptKey({password, salt, keyLength, ...options}: ScryptParameters): Promise<Uint8Array> {
    // scrypt needs slightly more than 128 * cost * blockSize bytes. The default limit is 32 MiB.
    const maxmem = 256 * options.cost * options.blockSize;
    return promisifyKeyDerivation(callback =>
      scrypt(password, salt, keyLength, {...options, maxmem}, callback),
    );
  }

  deriveHkdfKey({inputKey, info, keyLength}: HkdfParameters): Promise<Uint8Array> {
    return promisifyKeyDerivation(callback =>
      hkdf('sha256', inputKey, '', info, keyLength, callback),
    );
  }

  computeSha256(bytes: Uint8Array): Uint8Array {
    return new Uint8Array(createHash('sha256').update(bytes).digest());
  }

  encryptAesGcm(plaintext: Uint8Array, {key, iv, associatedData}: AesGcmParameters): Uint8Array {
    const cipher = createCipheriv('aes-256-gcm', key, iv, {authTagLength: AUTH_TAG_LENGTH_BYTES});
    cipher.setAAD(Buffer.from(associatedData));
    const ciphertext = new Uint8Array(plaintext.length + AUTH_TAG_LENGTH_BYTES);
    runCipher(cipher, plaintext, ciphertext);
    ciphertext.set(cipher.getAuthTag(), plaintext.length);
    return ciphertext;
  }

  decryptAesGcm(ciphertext: Uint8Array, {key, iv, associatedData}: AesGcmParameters): Uint8Array {
    const tagOffset = ciphertext.length - AUTH_TAG_LENGTH_BYTES;
    if (tagOffset < 0) {
      throw new RangeError(
        `ciphertext length ${ciphertext.length} is below the tag length ${AUTH_TAG_LENGTH_BYTES}`,
      );
    }
    const decipher = createDecipheriv('aes-256-gcm', key, iv, {
      authTagLength: AUTH_TAG_LENGTH_BYTES,
    });
    decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(tagOffset)));
    const plaintext = new Uint8Array(tagOffset);
    runCipher(decipher, ciphertext.subarray(0, tagOffset), plaintext);
    return plaintext;
  }

  convertTextToBytes(text: string, encoding: TextEncoding): Uint8Array {
    return new Uint8Array(stringToBuffer(text, encoding));
  }

  convertBytesToText({buffer, byteOffset, byteLength}: Uint8Array, encoding: TextEncoding): string {
    return bufferToString(buffer as ArrayBuffer, encoding, byteOffset, byteOffset + byteLength);
  }
}
