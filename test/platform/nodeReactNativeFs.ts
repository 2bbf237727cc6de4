/** The exports of @dr.pogodin/react-native-fs that the adapters use, in a temporary directory. */
import {existsSync, mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

export {appendFile, rename as moveFile, stat, writeFile} from 'node:fs/promises';

// The space exposes a path that is confused with a percent-encoded URI.
export const SANDBOX_PATH = mkdtempSync(`${tmpdir()}/cashfold sandbox-`);
export const CachesDirectoryPath = `${SANDBOX_PATH}/Caches`;
export const DocumentDirectoryPath = `${SANDBOX_PATH}/Documents`;
export const LibraryDirectoryPath = `${SANDBOX_PATH}/Library`;

export const mkdir = jest.fn((path: string) => fs.mkdir(path, {recursive: true}));

export async function exists(path: string): Promise<boolean> {
  return existsSync(path);
}

export function unlink(path: string): Promise<void> {
  return fs.rm(path, {recursive: true});
}

export async function read(
  path: string,
  length: number,
  position: number,
  encoding: BufferEncoding,
): Promise<string> {
  return (await fs.readFile(path)).toString(encoding, position, position + length);
}
