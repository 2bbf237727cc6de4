import {
  getHoldingChanges,
  invertHoldingChanges,
  type SignedHolding,
  sumSignedCounts,
} from './holding';
import {getContainerIds, type TransactionWithLines} from './transaction';

export type UndoBlocker =
  | {reason: 'alreadyUndone'}
  | {reason: 'containerDeleted' | 'notLatest' | 'insufficientHolding'; containerId: string};

export interface UndoContext {
  /** By live container id: its latest non-undone transaction by `createdAt`, or null. */
  latestTransactionIds: Map<string, string | null>;
  holdings: SignedHolding[];
}

/** Returns why the transaction cannot be undone, or null when it is eligible. */
export function findUndoBlocker(
  transaction: TransactionWithLines,
  {latestTransactionIds, holdings}: UndoContext,
): UndoBlocker | null {
  if (transaction.undone) {
    return {reason: 'alreadyUndone'};
  }

  const containerIds = getContainerIds(transaction);
  const deletedContainerId = containerIds.find(id => !latestTransactionIds.has(id));
  if (deletedContainerId !== undefined) {
    return {reason: 'containerDeleted', containerId: deletedContainerId};
  }
  const changedContainerId = containerIds.find(
    id => latestTransactionIds.get(id) !== transaction.id,
  );
  if (changedContainerId !== undefined) {
    return {reason: 'notLatest', containerId: changedContainerId};
  }

  // Undoing a recount restores the earlier counts instead of subtracting its lines.
  if (transaction.type === 'recount') {
    return null;
  }
  const changes = invertHoldingChanges(getHoldingChanges(transaction));
  const excessiveChange = changes.find(change => {
    const netCount = sumSignedCounts(changes, change);
    return netCount < 0 && sumSignedCounts(holdings, change) + netCount < 0;
  });
  return excessiveChange === undefined
    ? null
    : {reason: 'insufficientHolding', containerId: excessiveChange.containerId};
}
