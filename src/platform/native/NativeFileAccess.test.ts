import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {CachesDirectoryPath, SANDBOX_PATH} from '@test/platform/nodeReactNativeFs';

import {NativeFileAccess} from './NativeFileAccess';
import {QuickCryptography} from './QuickCryptography';

jest.mock('@dr.pogodin/react-native-fs', () => require('@test/platform/nodeReactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const LARGE_CONTENT = randomBytes(8 * 1024 * 1024);
const CSV_FILE = {name: 'history.csv', mimeType: 'text/csv', bytes: Buffer.from('Café, ₹')};
const fileAccess = new NativeFileAccess(new QuickCryptography());

function mockPickedDocument(bytes, size = bytes.length) {
  pick.mockResolvedValue([{uri: 'content://documents/1', name: 'copia ñ #1.json', size}]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    if (bytes.length === 0) {
      return [{status: 'error', copyError: 'No data was copied to the destination file'}];
    }
    const path = `${fs.mkdtempSync(`${CachesDirectoryPath}/`)}/${fileName}`;
    fs.writeFileSync(path, bytes);
    return [{status: 'success', localUri: pathToFileURL(path).href}];
  });
}

function listCacheEntries() {
  return fs.readdirSync(CachesDirectoryPath, {recursive: true});
}

beforeEach(() => {
  jest.clearAllMocks();
  saveDocuments.mockResolvedValue([{error: null}]);
  Share.open.mockResolvedValue({success: true});
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
});

afterEach(() => fs.rmSync(SANDBOX_PATH, {recursive: true}));

describe('pickFile', () => {
  it('resolves with the name and size', async () => {
    mockPickedDocument(Buffer.from('{}'));

    const file = await fileAccess.pickFile();

    expect(file).toMatchObject({name: 'copia ñ #1.json', sizeBytes: 2});
  });

  it('measures a file whose provider reports no size', async () => {
    mockPickedDocument(Buffer.from('{}'), null);

    await expect(fileAccess.pickFile()).resolves.toMatchObject({sizeBytes: 2});
  });

  it('does not copy a file that is never read', async () => {
    mockPickedDocument(LARGE_CONTENT);

    await fileAccess.pickFile();

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it.each([
    ['a file of several slices', LARGE_CONTENT],
    ['an empty file', Buffer.alloc(0)],
  ])('reads %s', async (_description, content) => {
    mockPickedDocument(content);
    const file = await fileAccess.pickFile();

    const bytes = await file.readBytes();

    expect(Buffer.compare(bytes, content)).toBe(0);
  });

  it('reports progress after each slice', async () => {
    mockPickedDocument(LARGE_CONTENT);
    const file = await fileAccess.pickFile();
    const onProgress = jest.fn();

    await file.readBytes(onProgress);

    expect(onProgress.mock.calls).toEqual([[0.375], [0.75], [1]]);
  });

  it('rejects the read when the copy resolves with an error', async () => {
    mockPickedDocument(Buffer.from('{}'));
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);
    const file = await fileAccess.pickFile();

    await expect(file.readBytes()).rejects.toThrow('No space left');
  });

  it('resolves with null when the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    await expect(fileAccess.pickFile()).resolves.toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(fileAccess.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});

describe('saveFile', () => {
  it('resolves with true after saving', async () => {
    await expect(fileAccess.saveFile(CSV_FILE)).resolves.toBe(true);
  });

  it('offers a copy under the given name and type', async () => {
    await fileAccess.saveFile(CSV_FILE);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [pathToFileURL(`${CachesDirectoryPath}/documents/history.csv`).href],
      fileName: 'history.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('writes a file of several slices', async () => {
    let savedBytes;
    saveDocuments.mockImplementation(async ({sourceUris}) => {
      savedBytes = fs.readFileSync(fileURLToPath(sourceUris[0]));
      return [{error: null}];
    });

    await fileAccess.saveFile({...CSV_FILE, bytes: LARGE_CONTENT});

    expect(Buffer.compare(savedBytes, LARGE_CONTENT)).toBe(0);
  });

  it('leaves no copy in the cache', async () => {
    await fileAccess.saveFile(CSV_FILE);

    expect(listCacheEntries()).toEqual(['documents']);
  });

  it('resolves with false when the user cancels', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    await expect(fileAccess.saveFile(CSV_FILE)).resolves.toBe(false);
  });

  it('rejects when the save resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No output stream found'}]);

    await expect(fileAccess.saveFile(CSV_FILE)).rejects.toThrow('No output stream found');
  });
});

describe('sharing', () => {
  it('shares a file from the cache without failing on cancellation', async () => {
    await fileAccess.shareFile(CSV_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: pathToFileURL(`${CachesDirectoryPath}/documents/history.csv`).href,
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await fileAccess.shareFile({...CSV_FILE, bytes: Buffer.from('earlier, longer content')});

    await fileAccess.shareFile(CSV_FILE);

    expect(fs.readFileSync(fileURLToPath(Share.open.mock.lastCall[0].url), 'utf8')).toBe('Café, ₹');
  });

  it.each([true, false])('resolves with the reported success %p', async success => {
    Share.open.mockResolvedValue({success});

    await expect(fileAccess.shareFile(CSV_FILE)).resolves.toBe(success);
  });

  it('shares text without failing on cancellation', async () => {
    await fileAccess.shareText('Safe: $61.00');

    expect(Share.open).toHaveBeenCalledWith({message: 'Safe: $61.00', failOnCancel: false});
  });
});

it('deletes the cached copies of picked and shared files', async () => {
  mockPickedDocument(Buffer.from('{}'));
  const file = await fileAccess.pickFile();
  await file.readBytes();
  await fileAccess.shareFile(CSV_FILE);

  await fileAccess.deleteTemporaryFiles();

  expect(listCacheEntries()).toEqual([]);
});
