import {millisecondsInDay} from 'date-fns/constants';
import fc from 'fast-check';

import {rebuildAllHoldings} from '@db/queries/holdingQueries';
import {hasPendingRecords} from '@db/queries/pendingRecordQueries';
import {isContainerLive} from '@domain/ledger/container';
import {getContainerIds} from '@domain/ledger/transaction';
import {ServerUnreachableError} from '@domain/sync/errors';

import {USD_10_BILL, USD_20_BILL, USD_25_CENT_COIN} from '../builders';
import {disposeTestPlatforms} from '../createTestPlatform';
import {createServicesFixture} from '../ledgerFixture';
import {applyOperation, operationArbitrary} from '../randomOperations';
import {readLedger} from '../readLedger';
import {createDevice, createSyncedPair, joinSync, syncDevices} from './syncFixture';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const RUN_TIMEOUT_MS = 10_000;
// Enough for most removals to be accepted, and little enough for shortfalls to occur.
const OPENING_COUNTS = {[USD_20_BILL.id]: 6, [USD_10_BILL.id]: 6, [USD_25_CENT_COIN.id]: 6};

class SimulatedCrashError extends Error {}

function createStepArbitrary(weight, name, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({name: fc.constant(name), deviceIndex: fc.nat(2), ...fields}),
  };
}

const stepsArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(14, 'runOperation', {operation: operationArbitrary}),
    createStepArbitrary(4, 'syncDevice'),
    createStepArbitrary(2, 'loseResponse', {requestIndex: fc.nat(3)}),
    createStepArbitrary(1, 'crashAndRestart', {statementIndex: fc.nat(60)}),
    createStepArbitrary(2, 'shiftClock', {
      offsetMs: fc.constantFrom(1, 1000, millisecondsInDay, -millisecondsInDay),
    }),
  ),
  {minLength: 40, maxLength: 120, size: 'max'},
);

async function syncUntilError(device, ErrorClass) {
  try {
    await device.syncService.syncNow();
  } catch (error) {
    if (!(error instanceof ErrorClass)) {
      throw error;
    }
  }
}

/** Three devices, and a log of what their users did. */
class Simulation {
  readonly savedTransactions = new Map();
  readonly undoneIds = new Set();

  constructor(
    readonly server,
    readonly devices,
  ) {}

  async runOperation({deviceIndex, operation}) {
    await applyOperation(this.devices[deviceIndex], operation);
    for (const transaction of (await readLedger(this.devices[deviceIndex])).transactions) {
      this.savedTransactions.set(transaction.id, transaction);
      if (transaction.undone) {
        this.undoneIds.add(transaction.id);
      }
    }
  }

  syncDevice({deviceIndex}) {
    return this.devices[deviceIndex].syncService.syncNow();
  }

  async loseResponse({deviceIndex, requestIndex}) {
    let requestCount = 0;
    this.server.shouldLoseResponse = () => requestCount++ === requestIndex;
    await syncUntilError(this.devices[deviceIndex], ServerUnreachableError);
    this.server.shouldLoseResponse = () => false;
  }

  async crashAndRestart({deviceIndex, statementIndex}) {
    const {database, platform} = this.devices[deviceIndex];
    let statementCount = 0;
    platform.databaseDriver.onStatement = () => {
      if (statementCount++ >= statementIndex) {
        throw new SimulatedCrashError();
      }
    };
    await syncUntilError(this.devices[deviceIndex], SimulatedCrashError);
    await database.close();
    platform.databaseDriver.onStatement = () => {};
    this.devices[deviceIndex] = await createServicesFixture(platform);
  }

  shiftClock({deviceIndex, offsetMs}) {
    const {clock} = this.devices[deviceIndex].platform;
    clock.setWallTime(new Date(clock.getWallTimeMs() + offsetMs).toISOString());
  }
}

async function runSimulation(steps, pageSize) {
  const {server, deviceA, deviceB} = await createSyncedPair({counts: OPENING_COUNTS});
  await deviceA.createContainer({name: 'Envelope', counts: OPENING_COUNTS});
  await syncDevices(deviceA, deviceB);
  const deviceC = await createDevice(server);
  await joinSync(deviceC, deviceA);
  server.pageSize = pageSize;

  const simulation = new Simulation(server, [deviceA, deviceB, deviceC]);
  for (const step of steps) {
    await simulation[step.name](step);
  }
  await syncDevices(...simulation.devices);
  return simulation;
}

function expectNoLostTransaction({savedTransactions, undoneIds}, ledger) {
  const liveIds = ledger.containers.filter(isContainerLive).map(({id}) => id);
  const expectedEntries = [...savedTransactions.values()]
    .filter(transaction => getContainerIds(transaction).some(id => liveIds.includes(id)))
    .map(({id}) => [id, undoneIds.has(id)]);
  const actualEntries = ledger.transactions.map(({id, undone}) => [id, undone]);
  expect(Object.fromEntries(actualEntries)).toEqual(Object.fromEntries(expectedEntries));
}

async function expectConvergence(simulation) {
  const ledger = await readLedger(simulation.devices[0]);
  for (const device of simulation.devices) {
    expect(await readLedger(device)).toEqual(ledger);
    expect(await device.database.read(hasPendingRecords)).toBe(false);
  }
  await simulation.devices[0].database.write(rebuildAllHoldings);
  expect((await readLedger(simulation.devices[0])).holdings).toEqual(ledger.holdings);
  expectNoLostTransaction(simulation, ledger);
}

it(
  'converges on three devices despite wrong clocks, lost responses and crashes',
  async () => {
    const property = fc
      .asyncProperty(stepsArbitrary, fc.constantFrom(3, 500), async (steps, pageSize) =>
        expectConvergence(await runSimulation(steps, pageSize)),
      )
      .afterEach(disposeTestPlatforms);

    await fc.assert(property, {seed: 20270108, numRuns: RUN_COUNT});
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
