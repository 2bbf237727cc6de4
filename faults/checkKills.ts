import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';

import {createTemporaryDirectory} from '../bench/device/createTemporaryDirectory';
import {computeLaunchDigest, recordExpectedStates} from './deviceState';
import type {ScenarioName} from './scenarios';
import type {WorkerEvent} from './worker';

/** Sends SIGKILL `killDelayMs` after the first step starts, unless that is null. */
async function runWorker(
  scenarioName: ScenarioName,
  directoryPath: string,
  killDelayMs: number | null,
) {
  const workerArguments = [path.join(__dirname, 'worker.js'), scenarioName, directoryPath];
  const worker = spawn(process.execPath, workerArguments, {stdio: ['ignore', 'pipe', 'inherit']});
  const eventCounts = {started: 0, statement: 0, acknowledged: 0, finished: 0};
  const eventTimesMs = {...eventCounts};
  readline.createInterface(worker.stdout).on('line', (event: WorkerEvent) => {
    eventCounts[event] += 1;
    eventTimesMs[event] = performance.now();
    if (event === 'started' && killDelayMs !== null) {
      setTimeout(() => worker.kill('SIGKILL'), killDelayMs);
    }
  });

  const [exitCode, signal] = await once(worker, 'close');
  assert(exitCode === 0 || signal === 'SIGKILL', `worker failed with ${exitCode ?? signal}`);
  return {
    statementCount: eventCounts.statement,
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
  const calibration = await runWorker(scenarioName, createTemporaryDirectory(templatePath), null);
  let maxDelayMs = calibration.durationMs ?? 0;
  const kills: {statementCount: number; isCommitted: boolean}[] = [];

  while (kills.length < killCount) {
    const directoryPath = createTemporaryDirectory(templatePath);
    const {statementCount, acknowledgedCount, durationMs} = await runWorker(
      scenarioName,
      directoryPath,
      Math.random() * maxDelayMs,
    );
    const digest = await computeLaunchDigest(directoryPath);
    const isCommitted = digest === digests[acknowledgedCount + 1];
    assert(
      isCommitted || digest === digests[acknowledgedCount],
      `${scenarioName} left an unexpected state at statementCount ${statementCount}, acknowledgedCount ${acknowledgedCount}`,
    );
    fs.rmSync(directoryPath, {recursive: true});

    if (durationMs === null) {
      kills.push({statementCount, isCommitted});
    } else {
      // A kill that arrives after the last step does not count.
      maxDelayMs = durationMs;
    }
  }

  const committedCount = kills.filter(({isCommitted}) => isCommitted).length;
  return {
    Kills: kills.length,
    Statements: calibration.statementCount,
    'Distinct statements interrupted': new Set(kills.map(kill => kill.statementCount)).size,
    'State from before': kills.length - committedCount,
    'State from after': committedCount,
  };
}
