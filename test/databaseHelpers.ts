/** Makes every statement that matches `pattern` fail. Returns a function that ends the failure. */
export function failStatements(platform, pattern: RegExp, message = 'disk I/O error') {
  platform.databaseDriver.onStatement = sql => {
    if (pattern.test(sql)) {
      throw new Error(message);
    }
  };
  return () => {
    platform.databaseDriver.onStatement = () => {};
  };
}

export function simulateFullDisk(platform, pattern = /COMMIT/) {
  return failStatements(platform, pattern, 'database or disk is full');
}

/** Leaves every statement that matches `pattern` pending, so that a screen stays loading. */
export function suspendStatements(platform, pattern: RegExp) {
  platform.databaseDriver.onStatement = sql =>
    pattern.test(sql) ? new Promise(() => {}) : undefined;
}

/** Every row of every table, by table name. */
export function dumpTables(database) {
  return database.read(async executor => {
    const tables = await executor.execute("SELECT name FROM sqlite_master WHERE type = 'table'");
    const rowsByTable = {};
    for (const {name} of tables) {
      rowsByTable[name] = await executor.execute(`SELECT * FROM ${name}`);
    }
    return rowsByTable;
  });
}
