import {findUndoBlocker} from './undo';

const LINES = [{denominationId: 'bill', quantity: 1, direction: 'sourceToTarget'}];
const ADDITION = {
  id: 'latest',
  type: 'add',
  sourceContainerId: null,
  targetContainerId: 'safe',
  lines: LINES,
};
const REMOVAL = {...ADDITION, type: 'remove', sourceContainerId: 'safe', targetContainerId: null};

function buildContext(signedCount) {
  return {
    latestTransactionIds: new Map([['safe', 'latest']]),
    holdings: [{containerId: 'safe', denominationId: 'bill', signedCount}],
  };
}

it('blocks an undo that would make a count negative', () => {
  expect(findUndoBlocker(ADDITION, buildContext(0))).toEqual({
    reason: 'insufficientHolding',
    containerId: 'safe',
  });
});

it('allows an undo that reduces a shortfall', () => {
  expect(findUndoBlocker(REMOVAL, buildContext(-2))).toBeNull();
});
