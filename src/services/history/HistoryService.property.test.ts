import fc from 'fast-check';

import {buildHistoryFilter} from '@test/historyFixture';
import {createServicesFixture} from '@test/ledgerFixture';
import {applyOperation, operationArbitrary} from '@test/randomOperations';

describe('after random operations', () => {
  function assertProperty(assertLedger) {
    const operationsArbitrary = fc.array(operationArbitrary, {minLength: 20, maxLength: 40});
    const property = fc.asyncProperty(operationsArbitrary, async operations => {
      const fixture = await createServicesFixture();
      for (const operation of operations) {
        await applyOperation(fixture, operation);
      }
      await assertLedger(fixture);
    });
    return fc.assert(property, {seed: 7, numRuns: 15});
  }

  it('the list and the detail agree on undo eligibility', () =>
    assertProperty(async ({historyService}) => {
      const {entries} = await historyService.getPage(buildHistoryFilter(), null);
      for (const {id, isUndoable} of entries) {
        const {undoBlocker} = await historyService.getTransaction(id);
        expect(isUndoable).toBe(undoBlocker === null);
      }
    }));

  it('the net flow equals the total of each container, and of all of them', () =>
    assertProperty(async ({containerService, historyService}) => {
      const containers = await containerService.listContainers();
      const combinedMinor = containers.reduce((sum, {totalMinor}) => sum + totalMinor, 0);
      for (const {id, totalMinor} of [...containers, {id: null, totalMinor: combinedMinor}]) {
        const [total] = await historyService.getFlowTotals(buildHistoryFilter({containerId: id}));
        expect(total ? total.inflowMinor - total.outflowMinor : 0).toBe(totalMinor);
      }
    }));
});
