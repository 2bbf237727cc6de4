import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';

import {runCommand} from '../bench/runCommand';
import {checkFullDatabase} from './checkFullDatabase';
import {checkKills} from './checkKills';
import {type ScenarioName, SCENARIOS} from './scenarios';

const KILLS_PER_SCENARIO = {full: 40, quick: 2};

// The other scenarios open a new connection, which resets max_page_count.
const FULL_DATABASE_SCENARIO_NAMES: ScenarioName[] = ['save', 'import', 'merge'];

async function runFaults(): Promise<boolean> {
  const {values: options} = parseArgs({options: {quick: {type: 'boolean'}}});
  const killCount = KILLS_PER_SCENARIO[options.quick ? 'quick' : 'full'];

  const summariesByName: Record<string, object> = {};
  for (const scenarioName of Object.keys(SCENARIOS) as ScenarioName[]) {
    console.log(`Killing ${scenarioName} ${killCount} times`);
    summariesByName[scenarioName] = await checkKills(scenarioName, killCount);
  }
  console.table(summariesByName);

  for (const scenarioName of FULL_DATABASE_SCENARIO_NAMES) {
    const failureCount = await checkFullDatabase(scenarioName);
    console.log(`Full database, ${scenarioName}: ${failureCount} rolled back and then repeated`);
  }

  const serverArguments = ['run', 'faults', '--prefix', 'server', '--', ...process.argv.slice(2)];
  return spawnSync('npm', serverArguments, {stdio: 'inherit'}).status === 0;
}

void runCommand(runFaults);
