import fc from 'fast-check';

import {AppError} from '@domain/AppError';

import {
  buildAddition,
  buildContainerInput,
  buildExchange,
  buildRecount,
  buildRemoval,
  buildTransfer,
  USD_10_BILL,
  USD_20_BILL,
  USD_25_CENT_COIN,
} from './builders';

const OPERATION_WEIGHTS = {
  add: 5,
  remove: 3,
  transfer: 4,
  exchange: 2,
  recount: 2,
  undo: 4,
  editNote: 1,
  createContainer: 2,
  renameContainer: 1,
  deleteContainer: 1,
};

const quantitiesArbitrary = fc.dictionary(
  fc.constantFrom(USD_20_BILL.id, USD_10_BILL.id, USD_25_CENT_COIN.id),
  fc.integer({min: 1, max: 3}),
  {minKeys: 1, maxKeys: 2, noNullPrototype: true},
);

/** Each index selects among the records that exist when the operation is applied. */
export const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  containerIndex: fc.nat(9),
  transactionIndex: fc.nat(2),
  quantities: quantitiesArbitrary,
  returnedQuantities: fc.constantFrom({}, {}, {[USD_25_CENT_COIN.id]: 1}),
  text: fc.constantFrom('Safe', 'Envelope', 'Till', 'Café', '旅行'),
});

function listRecentTransactions(database) {
  return database.read(executor =>
    executor.execute(
      'SELECT id FROM transactions WHERE undone = 0 ORDER BY created_at DESC, id DESC LIMIT 3',
    ),
  );
}

async function runOperation({containerService, database, ledgerService}, operation) {
  const {containerIndex, quantities, returnedQuantities, text} = operation;
  const containers = await containerService.listContainers();
  if (operation.name === 'createContainer' || containers.length < 2) {
    return containerService.createContainer(buildContainerInput({name: text}));
  }

  const container = containers[containerIndex % containers.length];
  const otherContainer = containers[(containerIndex + 1) % containers.length];
  const transactionId =
    (await listRecentTransactions(database))[operation.transactionIndex]?.id ?? '';
  const fields = {returnedQuantities, note: text};
  switch (operation.name) {
    case 'add':
      return ledgerService.saveTransaction(buildAddition(container, quantities, fields));
    case 'remove':
      return ledgerService.saveTransaction(buildRemoval(container, quantities, fields));
    case 'transfer':
      return ledgerService.saveTransaction(
        buildTransfer(container, otherContainer, quantities, fields),
      );
    case 'exchange':
      return ledgerService.saveTransaction(
        buildExchange(container, {[USD_20_BILL.id]: 1}, {[USD_10_BILL.id]: 2}),
      );
    case 'recount':
      return ledgerService.saveTransaction(buildRecount(container, quantities));
    case 'undo':
      return ledgerService.undoTransaction(transactionId);
    case 'editNote':
      return ledgerService.updateNote(transactionId, text);
    case 'renameContainer':
      return containerService.updateContainer(container.id, buildContainerInput({name: text}));
    case 'deleteContainer':
      return containerService.deleteContainer(container.id);
  }
}

/**
 * Applies the operation to a services fixture, and resolves with the service's result. When a
 * ledger rule refuses the operation, it resolves with the `AppError`.
 */
export async function applyOperation(fixture, operation) {
  try {
    return await runOperation(fixture, operation);
  } catch (error) {
    if (error instanceof AppError) {
      return error;
    }
    throw error;
  }
}
