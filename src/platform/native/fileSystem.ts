import {appendFile, exists, read, stat, unlink, writeFile} from '@dr.pogodin/react-native-fs';

import type {Cryptography} from '../Cryptography';

/**
 * Files cross the native boundary as base64, because react-native-fs converts every other encoding
 * in JavaScript. Slices keep those strings within Android's Java heap.
 */
const SLICE_LENGTH_BYTES = 3 * 1024 * 1024;

export type TextConverter = Pick<Cryptography, 'convertBytesToText' | 'convertTextToBytes'>;

export async function readFileBytes(
  path: string,
  converter: TextConverter,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  const {size} = await stat(path);
  const bytes = new Uint8Array(size);
  let offset = 0;
  while (offset < size) {
    const base64 = await read(path, SLICE_LENGTH_BYTES, offset, 'base64');
    const slice = converter.convertTextToBytes(base64, 'base64');
    if (slice.length === 0) {
      throw new Error(`${path} ended at offset ${offset}, before its size ${size}`);
    }
    bytes.set(slice, offset);
    offset += slice.length;
    onProgress?.(offset / size);
  }
  return bytes;
}

export async function writeFileBytes(
  path: string,
  bytes: Uint8Array,
  converter: TextConverter,
): Promise<void> {
  await writeFile(path, '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += SLICE_LENGTH_BYTES) {
    const slice = bytes.subarray(offset, offset + SLICE_LENGTH_BYTES);
    await appendFile(path, converter.convertBytesToText(slice, 'base64'), 'base64');
  }
}

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
