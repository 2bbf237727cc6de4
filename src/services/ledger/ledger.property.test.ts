import fc from 'fast-check';

import {rebuildAllHoldings} from '@db/queries/holdingQueries';
import {createServicesFixture} from '@test/ledgerFixture';
import {applyOperation, operationArbitrary} from '@test/randomOperations';

const stepsArbitrary = fc.array(
  fc.record({operation: operationArbitrary, clockChangeMs: fc.integer({min: -1000, max: 1000})}),
  {minLength: 20, maxLength: 60},
);

function readHoldingRows(database) {
  return database.read(executor =>
    executor.execute('SELECT * FROM holdings WHERE signed_count != 0'),
  );
}

function checkAfterEachOperation(assertInvariant) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const fixture = await createServicesFixture();
      for (const {operation, clockChangeMs} of steps) {
        fixture.platform.clock.advanceTime(clockChangeMs);
        await applyOperation(fixture, operation);
        await assertInvariant(fixture.database);
      }
    }),
    {seed: 20270108, numRuns: 40},
  );
}

it('keeps the holdings equal to a rebuild', () =>
  checkAfterEachOperation(async database => {
    const incrementalRows = await readHoldingRows(database);

    await database.write(rebuildAllHoldings);

    expect(await readHoldingRows(database)).toEqual(incrementalRows);
  }));

it('never makes a count negative', () =>
  checkAfterEachOperation(async database => {
    const rows = await readHoldingRows(database);

    expect(rows.filter(row => row.signed_count < 0)).toEqual([]);
  }));
