import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {createNodePlatform} from './platform/createNodePlatform';

const databaseDrivers = [];

/** A fresh install on a simulated phone. Its files are deleted after the test file. */
export function createTestPlatform(overrides = {}) {
  const platform = createNodePlatform(fs.mkdtempSync(path.join(os.tmpdir(), 'cashfold-')));
  databaseDrivers.push(platform.databaseDriver);
  return {...platform, ...overrides};
}

export function disposeTestPlatforms() {
  for (const databaseDriver of databaseDrivers.splice(0)) {
    databaseDriver.closeConnections();
    fs.rmSync(databaseDriver.directoryPath, {recursive: true});
  }
}
