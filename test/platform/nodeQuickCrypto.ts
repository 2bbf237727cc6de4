/** The exports of react-native-quick-crypto that `QuickCryptography` uses, on Node's modules. */
import {Buffer} from 'node:buffer';
import {hkdfSync, scryptSync} from 'node:crypto';

export {createCipheriv, createDecipheriv, createHash, randomBytes} from 'node:crypto';
export {Buffer};

// Key derivation runs on the main thread, because fake timers do not wait for the thread pool.

export function scrypt(password, salt, keyLength, options, callback) {
  process.nextTick(callback, null, scryptSync(password, salt, keyLength, options));
}

export function hkdf(digest, inputKey, salt, info, keyLength, callback) {
  process.nextTick(callback, null, hkdfSync(digest, inputKey, salt, info, keyLength));
}

export function stringToBuffer(text: string, encoding: BufferEncoding): ArrayBuffer {
  // A small Buffer is a view of a shared pool.
  const {buffer, byteOffset, byteLength} = Buffer.from(text, encoding);
  return buffer.slice(byteOffset, byteOffset + byteLength);
}

export function bufferToString(
  buffer: ArrayBuffer,
  encoding: BufferEncoding,
  start?: number,
  end?: number,
): string {
  return Buffer.from(buffer).toString(encoding, start, end);
}
