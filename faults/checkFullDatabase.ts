import assert from 'node:assert/strict';

import {StorageFullError} from '@db/errors';

import {createTemporaryDirectory} from '../bench/device/createTemporaryDirectory';
import {createDevice, executeSql} from '../bench/device/device';
import {computeStateDigest, recordExpectedStates} from './deviceState';
import {type ScenarioName, SCENARIOS} from './scenarios';

// SQLite raises a limit that is too low to the current number of pages.
const FORBID_GROWTH_SQL = 'PRAGMA max_page_count = 1';
const ALLOW_GROWTH_SQL = 'PRAGMA max_page_count = 1000000';

/**
 * Runs each step on a database that cannot grow. A step that needs another page must fail with
 * StorageFullError, change nothing, and succeed when repeated without the limit. Resolves with the
 * number of such steps.
 */
export async function checkFullDatabase(scenarioName: ScenarioName): Promise<number> {
  const {templatePath, digests} = await recordExpectedStates(scenarioName);
  const device = createDevice(createTemporaryDirectory(templatePath));
  const steps = await SCENARIOS[scenarioName].createSteps(device);
  let failureCount = 0;

  for (const [stepIndex, runStep] of steps.entries()) {
    await executeSql(device, FORBID_GROWTH_SQL);
    try {
      await runStep();
    } catch (error) {
      assert(error instanceof StorageFullError, `expected StorageFullError, received ${error}`);
      assert.equal(await computeStateDigest(device), digests[stepIndex]);
      failureCount += 1;
      await executeSql(device, ALLOW_GROWTH_SQL);
      await runStep();
    }
    assert.equal(await computeStateDigest(device), digests[stepIndex + 1]);
  }

  await device.storageService.closeDatabase();
  assert(failureCount > 0, `${scenarioName} never reached max_page_count`);
  return failureCount;
}
