/* global idbKeyval, importScripts, initSqlJs, self */

// sql.js cannot encrypt. Each file is stored with its key, so that a wrong key still fails to open.

importScripts('/vendor/sqljs/sql-wasm-browser.js', '/vendor/idb-keyval/umd.js');

const sqlJsPromise = initSqlJs({locateFile: fileName => `/vendor/sqljs/${fileName}`});
const fileStore = idbKeyval.createStore(self.name, 'files');
const connections = [];

async function saveFile({database, fileName, keyHex}) {
  const bytes = database.export();
  // export() reopens the database, which resets its pragmas.
  database.run('PRAGMA foreign_keys = ON');
  await idbKeyval.set(fileName, {keyHex, bytes}, fileStore);
}

const methods = {
  async hasDatabase(fileName) {
    return (await idbKeyval.keys(fileStore)).includes(fileName);
  },

  async openDatabase(fileName, keyHex) {
    const file = await idbKeyval.get(fileName, fileStore);
    if (file && file.keyHex !== keyHex) {
      throw new Error('file is not a database');
    }
    const {Database} = await sqlJsPromise;
    return connections.push({database: new Database(file?.bytes), fileName, keyHex}) - 1;
  },

  async executeStatement(connectionId, sql, parameters) {
    const connection = connections[connectionId];
    const rows = [];
    connection.database.each(sql, parameters, row => rows.push(row));
    if (sql === 'COMMIT') {
      await saveFile(connection);
    }
    return rows;
  },

  closeConnection: connectionId => connections[connectionId].database.close(),

  deleteDatabase: fileName => idbKeyval.del(fileName, fileStore),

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
