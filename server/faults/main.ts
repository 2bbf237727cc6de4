import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {runMigrations} from '../scripts/support/databases';
import {createTerminationSignal, runScript} from '../scripts/support/run-script';
import {ServerProcess} from '../test/support/server-process';
import {waitUntil} from '../test/support/wait-until';
import {DeviceLoad} from './device-load';
import {PostgresCluster} from './postgres-cluster';

const DEVICE_COUNT = 200;
const FAULT_INTERVAL_MS = 2000;

interface Deployment {
  cluster: PostgresCluster;
  server: ServerProcess;
}

type Fault =
  | {target: 'server'; mode: 'SIGKILL' | 'SIGTERM'}
  | {target: 'PostgreSQL'; mode: 'immediate' | 'fast'};

interface Scenario {
  /** Injected in order, and repeated until `minDurationMs` has elapsed. */
  faults: Fault[];
  minDurationMs: number;
}

const CRASHES: Fault[] = [
  {target: 'server', mode: 'SIGKILL'},
  {target: 'PostgreSQL', mode: 'immediate'},
];
const GRACEFUL_RESTARTS: Fault[] = [
  {target: 'server', mode: 'SIGTERM'},
  {target: 'PostgreSQL', mode: 'fast'},
];
const QUICK_SCENARIO: Scenario = {faults: CRASHES, minDurationMs: 0};
const FULL_SCENARIO: Scenario = {faults: [...CRASHES, ...GRACEFUL_RESTARTS], minDurationMs: 60_000};

const terminationSignal = createTerminationSignal();

async function injectFault(fault: Fault, {cluster, server}: Deployment): Promise<void> {
  if (fault.target === 'server') {
    await server.stop(fault.mode);
    await server.start();
  } else {
    await cluster.stop(fault.mode);
    await cluster.start();
  }
}

async function waitForAcknowledgement(load: DeviceLoad, server: ServerProcess): Promise<void> {
  const initialCount = load.acknowledgedRecordCount;
  await waitUntil('the server acknowledges a push', () => {
    terminationSignal.throwIfAborted();
    if (!server.isRunning) {
      throw new Error(`The server exited unexpectedly:\n${server.output.slice(-4000)}`);
    }
    return load.acknowledgedRecordCount > initialCount;
  });
}

async function runScenario(
  scenario: Scenario,
  deployment: Deployment,
  load: DeviceLoad,
): Promise<void> {
  const startTime = Date.now();
  do {
    for (const fault of scenario.faults) {
      await sleep(FAULT_INTERVAL_MS);
      await waitForAcknowledgement(load, deployment.server);
      await injectFault(fault, deployment);
      await waitForAcknowledgement(load, deployment.server);
      const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
      console.log(`${elapsedSeconds} s: recovered from a ${fault.target} restart (${fault.mode})`);
    }
  } while (Date.now() - startTime < scenario.minDurationMs);
}

async function checkDurability(scenario: Scenario, deployment: Deployment): Promise<void> {
  const load = new DeviceLoad(deployment.server.url);
  await load.start(DEVICE_COUNT);
  try {
    await runScenario(scenario, deployment, load);
  } finally {
    await load.stop();
  }

  const lostCount = await load.countLostRecords();
  console.log(`Devices: ${DEVICE_COUNT}`);
  console.log(`Acknowledged records: ${load.acknowledgedRecordCount}`);
  console.log(`Retried requests: ${load.retriedRequestCount}`);
  console.log(`Unexpected responses: ${load.unexpectedResponseCount} (expected 0)`);
  console.log(`Lost records: ${lostCount} (expected 0)`);
  process.exitCode = lostCount + load.unexpectedResponseCount > 0 ? 1 : 0;
}

async function runFaultTest(): Promise<void> {
  const {values: options} = parseArgs({options: {quick: {type: 'boolean'}}});
  const cluster = await PostgresCluster.create();
  const server = new ServerProcess(cluster.url);
  try {
    await cluster.initialize();
    await cluster.start();
    await runMigrations(cluster.url);
    await server.start();
    await checkDurability(options.quick ? QUICK_SCENARIO : FULL_SCENARIO, {cluster, server});
  } finally {
    await server.stop('SIGKILL');
    await cluster.destroy();
  }
}

runScript(runFaultTest);
