/** The exports of react-native-quick-crypto that `QuickCryptography` uses, on Node's modules. */
import {Buffer} from 'node:buffer';

export {createCipheriv, createDecipheriv, createHash, hkdf, randomBytes, scrypt} from 'node:crypto';
export {Buffer};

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
