import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';

import {createTemporaryDirectory} from '../bench/device/createTemporaryDirectory';
import {computeLaunchDigest, recordExpectedStates} from './deviceState';
import type {ScenarioName} from './scenarios';
import type {WorkerEvent} from './worker';

/**
 * A delay mostly expires inside a long statement. A call index also reaches the short intervals
 * between calls. With neither, the worker is not killed.
 */
interface KillPoint {
  delayMs?: number;
  callIndex?: number;
}

async function runWorker(
  scenarioName: ScenarioName,
  directoryPath: string,
  {delayMs, callIndex}: KillPoint,
) {
  const workerArguments = [path.join(__dirname, 'worker.js'), scenarioName, directoryPath];
  if (callIndex !== undefined) {
    workerArguments.push(String(callIndex));
  }
  const worker = spawn(process.execPath, workerArguments, {stdio: ['ignore', 'pipe', 'inherit']});
  const eventCounts = {started: 0, call: 0, acknowledged: 0, finished: 0};
  const eventTimesMs = {...eventCounts};
  readline.createInterface(worker.stdout).on('line', (event: WorkerEvent) => {
    eventCounts[event] += 1;
    eventTimesMs[event] = performance.now();
    if (event === 'started' && delayMs !== undefined) {
      setTimeout(() => worker.kill('SIGKILL'), delayMs);
    }
  });

  const [exitCode, signal] = await once(worker, 'close');
  assert(exitCode === 0 || signal === 'SIGKILL', `worker failed with ${exitCode ?? signal}`);
  return {
    callCount: eventCounts.call,
    acknowledgedCount: eventCounts.acknowledged,
    /** Null when the kill interrupted the steps. */
    durationMs: eventCounts.finished > 0 ? eventTimesMs.finished - eventTimesMs.started : null,
  };
}

/**
 * Interrupts the scenario `killCount` times. Each time, the database must open with every
 * acknowledged step, and with all or none of the interrupted step.
 */
export async function checkKills(scenarioName: ScenarioName, killCount: number) {
  const {templatePath, digests} = await recordExpectedStates(scenarioName);
  const calibration = await runWorker(scenarioName, createTemporaryDirectory(templatePath), {});
  let maxDelayMs = calibration.durationMs ?? 0;
  const kills: {callCount: number; isCommitted: boolean}[] = [];

  while (kills.length < killCount) {
    const killPoint =
      kills.length % 2 === 0
        ? {delayMs: Math.random() * maxDelayMs}
        : {callIndex: randomInt(1, calibration.callCount)};
    const directoryPath = createTemporaryDirectory(templatePath);
    const {callCount, acknowledgedCount, durationMs} = await runWorker(
      scenarioName,
      directoryPath,
      killPoint,
    );
    const digest = await computeLaunchDigest(directoryPath);
    const isCommitted = digest === digests[acknowledgedCount + 1];
    assert(
      isCommitted || digest === digests[acknowledgedCount],
      `${scenarioName} left an unexpected state at callCount ${callCount}`,
    );
    fs.rmSync(directoryPath, {recursive: true});

    if (durationMs === null) {
      kills.push({callCount, isCommitted});
    } else {
      // A kill that arrives after the last step does not count.
      maxDelayMs = durationMs;
    }
  }

  const committedCount = kills.filter(({isCommitted}) => isCommitted).length;
  return {
    Kills: kills.length,
    'Storage calls': calibration.callCount,
    'Distinct kill points': new Set(kills.map(kill => kill.callCount)).size,
    'State from before': kills.length - committedCount,
    'State from after': committedCount,
  };
}
