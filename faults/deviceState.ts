import assert from 'node:assert/strict';
import {hash} from 'node:crypto';

import {dumpTables} from '@test/databaseHelpers';

import {createTemporaryDirectory} from '../bench/device/createTemporaryDirectory';
import {createDevice, type Device, executeSql, openDevice} from '../bench/device/device';
import {type ScenarioName, SCENARIOS} from './scenarios';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Numbers the ids in order of appearance, because each run generates different ones. */
function normalizeIds(text: string): string {
  const indexesById = new Map(
    [...new Set(text.match(UUID_PATTERN))].map((id, index) => [id, index]),
  );
  return text.replace(UUID_PATTERN, id => `id-${indexesById.get(id)}`);
}

/** A digest of the schema, every row and the PIN hash. Throws when the database is corrupt. */
export async function computeStateDigest(device: Device): Promise<string> {
  assert.deepEqual(await executeSql(device, 'PRAGMA integrity_check'), [{integrity_check: 'ok'}]);
  const state = {
    schema: await executeSql(device, 'SELECT sql FROM sqlite_schema'),
    schemaVersion: await executeSql(device, 'PRAGMA user_version'),
    tables: await dumpTables(device.database),
    pinHash: await device.platform.secretStore.getSecret('pinHash'),
  };
  return hash('sha256', normalizeIds(JSON.stringify(state)));
}

/** The state that the app finds at its next launch. */
export async function computeLaunchDigest(directoryPath: string): Promise<string> {
  const device = await openDevice(directoryPath);
  const digest = await computeStateDigest(device);
  await device.storageService.closeDatabase();
  return digest;
}

/** Runs the scenario without a fault. `digests[n]` is the state after `n` steps. */
export async function recordExpectedStates(scenarioName: ScenarioName) {
  const {prepareDevice, createSteps} = SCENARIOS[scenarioName];
  const templatePath = createTemporaryDirectory();
  const template = createDevice(templatePath);
  await prepareDevice(template);
  await template.storageService.closeDatabase();

  const digests = [await computeLaunchDigest(createTemporaryDirectory(templatePath))];
  const device = createDevice(createTemporaryDirectory(templatePath));
  for (const runStep of await createSteps(device)) {
    await runStep();
    digests.push(await computeStateDigest(device));
  }
  await device.storageService.closeDatabase();
  return {templatePath, digests};
}
