import {CachesDirectoryPath, mkdir, moveFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {v4 as generateUuid} from 'uuid';

import type {FileAccess, OutputFile, PickedFile} from '../FileAccess';
import {deleteIfExists, readFileBytes, writeFileBytes, type TextConverter} from './fileSystem';

/** react-native-share's Android FileProvider serves files only from the cache directory. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/documents`;
const FILE_SCHEME = 'file://';

function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

function convertCancellationToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function createTemporaryPath(fileName: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

/** Android's content URIs do not always support reads at an offset, so a local copy is read. */
async function copyPickedFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  // The copy is in a randomly named directory, which `deleteTemporaryFiles` would not find.
  const copyPath = convertUriToPath(copy.localUri);
  const copyDirectory = copyPath.slice(0, copyPath.lastIndexOf('/'));
  const path = await createTemporaryPath(generateUuid());
  await moveFile(copyPath, path);
  await unlink(copyDirectory);
  return path;
}

export class NativeFileAccess implements FileAccess {
  constructor(private readonly converter: TextConverter) {}

  async pickFile(): Promise<PickedFile | null> {
    // No type filter: mail and cloud apps report JSON files under several MIME types.
    const documents = await pick().catch(convertCancellationToNull);
    if (documents === null) {
      return null;
    }

    const [{uri, name, size}] = documents;
    // The copy is lazy, so that the caller can refuse an oversized file without waiting for it.
    let localPath: string | undefined;
    const getLocalPath = async () => (localPath ??= await copyPickedFile(uri));
    return {
      name: name ?? '',
      sizeBytes: size ?? (await stat(await getLocalPath())).size,
      readBytes: async onProgress => {
        // Android's `keepLocalCopy` reports an empty file as an error.
        if (size === 0) {
          return new Uint8Array(0);
        }
        return readFileBytes(await getLocalPath(), this.converter, onProgress);
      },
    };
  }

  async saveFile({name, mimeType, bytes}: OutputFile): Promise<boolean> {
    // iOS ignores `fileName` and suggests the name of the source file.
    const path = await createTemporaryPath(name);
    try {
      await writeFileBytes(path, bytes, this.converter);
      const results = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: name,
        mimeType,
        copy: true,
      }).catch(convertCancellationToNull);
      if (results?.[0].error) {
        throw new Error(`saveDocuments failed for ${name}: ${results[0].error}`);
      }
      return results !== null;
    } finally {
      await deleteIfExists(path);
    }
  }

  async shareFile({name, mimeType, bytes}: OutputFile): Promise<boolean> {
    // The file stays until `deleteTemporaryFiles`: the receiving app reads it after the share.
    const path = await createTemporaryPath(name);
    await writeFileBytes(path, bytes, this.converter);
    const {success} = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  }

  async shareText(text: string): Promise<void> {
    await Share.open({message: text, failOnCancel: false});
  }

  deleteTemporaryFiles(): Promise<void> {
    return deleteIfExists(TEMPORARY_DIRECTORY);
  }
}
