/** The process that gets killed. Arguments: a scenario name and a device directory. */
import fs from 'node:fs';

import {createDevice} from '../bench/device/device';
import {type ScenarioName, SCENARIOS} from './scenarios';

const STDOUT_DESCRIPTOR = 1;

export type WorkerEvent = 'started' | 'statement' | 'acknowledged' | 'finished';

/** Synchronous, so that a kill loses no event. */
function reportEvent(event: WorkerEvent): void {
  fs.writeSync(STDOUT_DESCRIPTOR, `${event}\n`);
}

async function runScenario(scenarioName: ScenarioName, directoryPath: string): Promise<void> {
  const device = createDevice(directoryPath);
  const steps = await SCENARIOS[scenarioName].createSteps(device);
  device.platform.databaseDriver.onStatement = () => reportEvent('statement');
  reportEvent('started');
  for (const runStep of steps) {
    await runStep();
    reportEvent('acknowledged');
  }
  reportEvent('finished');
}

void runScenario(...(process.argv.slice(2) as [ScenarioName, string]));
