import fs from 'node:fs';

import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

import {mkdir, SANDBOX_PATH} from '@test/platform/nodeReactNativeFs';

import {OpSqliteDriver} from './OpSqliteDriver';

jest.mock('@dr.pogodin/react-native-fs', () => require('@test/platform/nodeReactNativeFs'));
jest.mock('@op-engineering/op-sqlite', () => ({isSQLCipher: jest.fn(), open: jest.fn()}));

const KEY_HEX = 'ab'.repeat(32);
const DIRECTORY_PATH = `${SANDBOX_PATH}/Library/databases`;
const driver = new OpSqliteDriver();
const database = {execute: jest.fn(), closeAsync: jest.fn()};

function createFiles(...fileNames) {
  fileNames.forEach(fileName => fs.writeFileSync(`${DIRECTORY_PATH}/${fileName}`, ''));
}

beforeEach(() => {
  jest.clearAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue(database);
  database.execute.mockResolvedValue({rows: []});
  fs.mkdirSync(DIRECTORY_PATH, {recursive: true});
});

afterEach(() => fs.rmSync(SANDBOX_PATH, {recursive: true}));

describe('openDatabase', () => {
  it('passes the key as a raw SQLCipher key', async () => {
    await driver.openDatabase('a.db', KEY_HEX);

    expect(open).toHaveBeenCalledWith({
      name: 'a.db',
      location: DIRECTORY_PATH,
      encryptionKey: `x'${KEY_HEX}'`,
    });
  });

  it('excludes the directory from iCloud backup', async () => {
    await driver.openDatabase('a.db', KEY_HEX);

    expect(mkdir).toHaveBeenCalledWith(DIRECTORY_PATH, {NSURLIsExcludedFromBackupKey: true});
  });

  it('uses the private files directory on Android', async () => {
    const replacedProperty = jest.replaceProperty(Platform, 'OS', 'android');
    const androidDriver = new OpSqliteDriver();
    replacedProperty.restore();

    await androidDriver.openDatabase('a.db', KEY_HEX);

    expect(open.mock.lastCall[0].location).toBe(`${SANDBOX_PATH}/Documents/databases`);
  });

  it('rejects a build without SQLCipher', async () => {
    isSQLCipher.mockReturnValue(false);

    await expect(driver.openDatabase('a.db', KEY_HEX)).rejects.toThrow('without SQLCipher');
  });

  it.each(['', 'abcd', 'zz'.repeat(32)])('rejects the malformed key "%s"', async keyHex => {
    await expect(driver.openDatabase('a.db', keyHex)).rejects.toThrow('not 64 hexadecimal digits');
  });

  it('rejects a wrong key', async () => {
    database.execute.mockRejectedValue(new Error('file is not a database'));

    await expect(driver.openDatabase('a.db', KEY_HEX)).rejects.toThrow('file is not a database');
  });

  it('closes the file after a wrong key', async () => {
    database.execute.mockRejectedValue(new Error('file is not a database'));

    await Promise.allSettled([driver.openDatabase('a.db', KEY_HEX)]);

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('execute', () => {
  it('resolves with the rows', async () => {
    const connection = await driver.openDatabase('a.db', KEY_HEX);
    database.execute.mockResolvedValue({rows: [{count: 3}], rowsAffected: 0});

    await expect(connection.execute('SELECT 3 AS count')).resolves.toEqual([{count: 3}]);
  });

  it('binds text, null and integers beyond int32', async () => {
    const connection = await driver.openDatabase('a.db', KEY_HEX);

    await connection.execute('SELECT ?, ?, ?', ['a', null, 2150000000]);

    expect(database.execute).toHaveBeenLastCalledWith('SELECT ?, ?, ?', ['a', null, 2150000000]);
  });

  it.each([0.5, NaN, 2 ** 53])('rejects the parameter %p', async value => {
    const connection = await driver.openDatabase('a.db', KEY_HEX);

    await expect(connection.execute('SELECT ?', [value])).rejects.toThrow('not a safe integer');
  });
});

describe('database files', () => {
  it.each([
    ['a.db', true],
    ['b.db', false],
  ])('reports whether %s exists', async (fileName, expected) => {
    createFiles('a.db');

    await expect(driver.hasDatabase(fileName)).resolves.toBe(expected);
  });

  it('deletes a database with its journal files', async () => {
    createFiles('a.db', 'a.db-shm', 'a.db-wal', 'b.db');

    await driver.deleteDatabase('a.db');

    expect(fs.readdirSync(DIRECTORY_PATH)).toEqual(['b.db']);
  });

  it('accepts the deletion of a missing database', async () => {
    await expect(driver.deleteDatabase('a.db')).resolves.toBeUndefined();
  });

  it('renames a database with its write-ahead log', async () => {
    createFiles('a.db', 'a.db-wal');

    await driver.renameDatabase('a.db', 'b.db');

    expect(fs.readdirSync(DIRECTORY_PATH)).toEqual(['b.db', 'b.db-wal']);
  });

  it('refuses to rename over an existing database', async () => {
    createFiles('a.db', 'b.db');

    await expect(driver.renameDatabase('a.db', 'b.db')).rejects.toThrow('b.db already exists');
  });
});
