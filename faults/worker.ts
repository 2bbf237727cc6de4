/**
 * The process that gets killed. Its arguments are a scenario name, a device directory and,
 * optionally, the index of the storage call before which it sends itself SIGKILL.
 */
import fs from 'node:fs';

import {createDevice} from '../bench/device/device';
import {type ScenarioName, SCENARIOS} from './scenarios';

const STDOUT_DESCRIPTOR = 1;

/** A `call` is an SQL statement or a change to the secret store. */
export type WorkerEvent = 'started' | 'call' | 'acknowledged' | 'finished';

/** Synchronous, so that a kill loses no event. */
function reportEvent(event: WorkerEvent): void {
  fs.writeSync(STDOUT_DESCRIPTOR, `${event}\n`);
}

async function runScenario(
  scenarioName: ScenarioName,
  directoryPath: string,
  killCallIndex?: string,
) {
  let callCount = 0;

  function handleCall(): void {
    if (callCount === Number(killCallIndex)) {
      process.kill(process.pid, 'SIGKILL');
    }
    callCount += 1;
    reportEvent('call');
  }

  const device = createDevice(directoryPath);
  const steps = await SCENARIOS[scenarioName].createSteps(device);
  device.platform.databaseDriver.onStatement = handleCall;
  device.platform.secretStore.onChange = handleCall;
  reportEvent('started');
  for (const runStep of steps) {
    await runStep();
    reportEvent('acknowledged');
  }
  reportEvent('finished');
}

void runScenario(...(process.argv.slice(2) as Parameters<typeof runScenario>));
