/* global idbKeyval, importScripts, initSqlJs, self */

// sql.js cannot encrypt. Each file is stored with its key, so that a wrong key still fails to open.
//
// sql.js can only export a whole database, which is too slow for every commit. A file is therefore
// a snapshot plus a journal of the statements committed since, which opening replays. This requires
// deterministic SQL: the app passes every id and timestamp as a parameter.

importScripts('/vendor/sqljs/sql-wasm-browser.js', '/vendor/idb-keyval/umd.js');

const MAX_JOURNAL_JSON_LENGTH = 200_000;

const sqlJsPromise = initSqlJs({locateFile: fileName => `/vendor/sqljs/${fileName}`});
const fileStore = idbKeyval.createStore(self.name, 'files');
const connections = [];

async function readSnapshot({snapshotId}) {
  const snapshot = await idbKeyval.get(snapshotId, fileStore);
  return new Uint8Array(await snapshot.arrayBuffer());
}

/** Replaces the file with a snapshot and an empty journal, and resolves with the new file. */
async function writeSnapshot(fileName, keyHex, bytes) {
  const previousFile = await idbKeyval.get(fileName, fileStore);
  const file = {keyHex, snapshotId: `snapshot-${Math.random()}`, journal: []};
  // IndexedDB limits the size of a value, but not that of a Blob.
  await idbKeyval.set(file.snapshotId, new Blob([bytes]), fileStore);
  await idbKeyval.set(fileName, file, fileStore);
  if (previousFile) {
    await idbKeyval.del(previousFile.snapshotId, fileStore);
  }
  return file;
}

async function storeCommit(connection) {
  const {database, file, fileName, transactionStatements} = connection;
  file.journal = file.journal.concat(transactionStatements);

  // The file is missing when it is new, and another connection can have replaced it.
  const storedFile = await idbKeyval.get(fileName, fileStore);
  const hasSnapshot = storedFile?.snapshotId === file.snapshotId;
  if (hasSnapshot && JSON.stringify(file.journal).length <= MAX_JOURNAL_JSON_LENGTH) {
    await idbKeyval.set(fileName, file, fileStore);
    return;
  }

  const bytes = database.export();
  // export() reopens the database, which resets its pragmas.
  database.run('PRAGMA foreign_keys = ON');
  connection.file = await writeSnapshot(fileName, file.keyHex, bytes);
}

const methods = {
  async hasDatabase(fileName) {
    return (await idbKeyval.keys(fileStore)).includes(fileName);
  },

  async openDatabase(fileName, keyHex) {
    const storedFile = await idbKeyval.get(fileName, fileStore);
    const file = storedFile ?? {keyHex, snapshotId: null, journal: []};
    if (file.keyHex !== keyHex) {
      throw new Error('file is not a database');
    }
    const {Database} = await sqlJsPromise;
    const database = new Database(storedFile && (await readSnapshot(storedFile)));
    database.run('PRAGMA foreign_keys = ON');
    file.journal.forEach(({sql, parameters}) => database.run(sql, parameters));
    return connections.push({database, file, fileName, transactionStatements: []}) - 1;
  },

  async executeStatement(connectionId, sql, parameters) {
    const connection = connections[connectionId];
    const rows = [];
    connection.database.each(sql, parameters, row => rows.push(row));
    if (sql.startsWith('BEGIN')) {
      connection.transactionStatements = [];
    }
    connection.transactionStatements.push({sql, parameters});
    if (sql === 'COMMIT') {
      await storeCommit(connection);
    }
    return rows;
  },

  closeConnection: connectionId => connections[connectionId].database.close(),

  async writeDatabase(fileName, keyHex, bytes) {
    await writeSnapshot(fileName, keyHex, bytes);
  },

  async deleteDatabase(fileName) {
    const file = await idbKeyval.get(fileName, fileStore);
    if (file) {
      await idbKeyval.delMany([fileName, file.snapshotId], fileStore);
    }
  },

  async renameDatabase(sourceFileName, targetFileName) {
    await idbKeyval.set(targetFileName, await idbKeyval.get(sourceFileName, fileStore), fileStore);
    await idbKeyval.del(sourceFileName, fileStore);
  },

  deleteAllDatabases: () => idbKeyval.clear(fileStore),
};

self.onmessage = async ({data: {methodName, methodArguments}, ports: [replyPort]}) => {
  try {
    replyPort.postMessage({result: await methods[methodName](...methodArguments)});
  } catch (error) {
    replyPort.postMessage({error});
  }
};
