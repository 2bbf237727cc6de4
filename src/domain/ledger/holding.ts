import type {Denomination} from './denomination';
import type {
  Quantities,
  TransactionEndpoints,
  TransactionLine,
  TransactionWithLines,
} from './transaction';

/** A stored holding, or a change to one. Only a sync conflict makes a stored count negative. */
export interface SignedHolding {
  containerId: string;
  denominationId: string;
  signedCount: number;
}

export interface Holding {
  denomination: Denomination;
  count: number;
  /** How many more were removed than the container held. */
  shortfallCount: number;
}

export function createHolding(denomination: Denomination, signedCount: number): Holding {
  return {denomination, count: Math.max(signedCount, 0), shortfallCount: Math.max(-signedCount, 0)};
}

/** The holdings of `currencyCode` that have a count above 0. */
export function filterHoldings(holdings: Holding[], currencyCode: string): Holding[] {
  return holdings.filter(
    ({denomination, count}) => count > 0 && denomination.currencyCode === currencyCode,
  );
}

export function getHeldQuantities(holdings: Holding[], currencyCode: string): Quantities {
  return Object.fromEntries(
    filterHoldings(holdings, currencyCode).map(({denomination, count}) => [denomination.id, count]),
  );
}

/** One change per line and container. Changes to the same holding are not summed. */
export function getHoldingChanges(
  transaction: TransactionEndpoints & {lines: TransactionLine[]},
): SignedHolding[] {
  const {sourceContainerId, targetContainerId, lines} = transaction;
  const changes: SignedHolding[] = [];
  for (const {denominationId, direction, quantity} of lines) {
    const signedCount = direction === 'sourceToTarget' ? quantity : -quantity;
    if (sourceContainerId !== null) {
      changes.push({containerId: sourceContainerId, denominationId, signedCount: -signedCount});
    }
    if (targetContainerId !== null) {
      changes.push({containerId: targetContainerId, denominationId, signedCount});
    }
  }
  return changes;
}

export function invertHoldingChanges(changes: SignedHolding[]): SignedHolding[] {
  return changes.map(change => ({...change, signedCount: -change.signedCount}));
}

/** What to add to the holdings for a transaction that was just saved or just undone. */
export function getHoldingDeltas(transaction: TransactionWithLines): SignedHolding[] {
  const changes = getHoldingChanges(transaction);
  return transaction.undone ? invertHoldingChanges(changes) : changes;
}

/** Sums the entries of `holdings` that have the given container and denomination. */
export function sumSignedCounts(
  holdings: SignedHolding[],
  {containerId, denominationId}: Omit<SignedHolding, 'signedCount'>,
): number {
  return holdings
    .filter(entry => entry.containerId === containerId && entry.denominationId === denominationId)
    .reduce((sum, entry) => sum + entry.signedCount, 0);
}
