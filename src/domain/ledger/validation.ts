import {MAX_AMOUNT_MINOR} from '../money/parseMoney';
import {
  type ContainerSummary,
  getCombinedTotals,
  getContainerById,
  listCurrencyTotals,
} from './container';
import {
  CombinedTotalLimitError,
  CurrencyMismatchError,
  EmptyTransactionError,
  InsufficientHoldingError,
  InvalidAmountError,
  InvalidEndpointsError,
  InvalidQuantityError,
  InvalidTotalError,
  NoteTooLongError,
  UnresolvedShortfallError,
} from './errors';
import {getHoldingChanges, type SignedHolding, sumSignedCounts} from './holding';
import {
  getContainerIds,
  hasRequiredLines,
  hasValidEndpoints,
  isValidTotal,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  type Transaction,
  type TransactionLine,
  type TransactionWithLines,
} from './transaction';

export function assertPositiveAmount(amountMinor: number, maxAmountMinor: number): void {
  if (!Number.isInteger(amountMinor) || amountMinor <= 0 || amountMinor > maxAmountMinor) {
    throw new InvalidAmountError(amountMinor, maxAmountMinor);
  }
}

/** Trims the note. A blank note becomes null. */
export function parseNote(text: string): string | null {
  const note = text.trim();
  if (note.length > MAX_NOTE_LENGTH) {
    throw new NoteTooLongError(note.length, MAX_NOTE_LENGTH);
  }
  return note === '' ? null : note;
}

/** A holding can grow past MAX_QUANTITY over several transactions, and a recount must cover it. */
function getMaxQuantity({type, lines}: TransactionWithLines, line: TransactionLine): number {
  if (type !== 'recount') {
    return MAX_QUANTITY;
  }
  const recordedLine = lines.find(
    other => other.denominationId === line.denominationId && other.direction === 'targetToSource',
  );
  return Math.max(MAX_QUANTITY, recordedLine?.quantity ?? 0);
}

function assertWellFormed(transaction: TransactionWithLines): void {
  if (!hasValidEndpoints(transaction)) {
    throw new InvalidEndpointsError(transaction.type);
  }
  if (!hasRequiredLines(transaction)) {
    throw new EmptyTransactionError();
  }
  for (const line of transaction.lines) {
    const maxQuantity = getMaxQuantity(transaction, line);
    if (!Number.isInteger(line.quantity) || line.quantity < 0 || line.quantity > maxQuantity) {
      throw new InvalidQuantityError(line.quantity, maxQuantity);
    }
  }
  if (!isValidTotal(transaction.type, transaction.totalMinor)) {
    throw new InvalidTotalError(transaction.type, transaction.totalMinor);
  }
}

function assertContainerAccepts(container: ContainerSummary, transaction: Transaction): void {
  const currencyCodes = listCurrencyTotals(container).map(total => total.currencyCode);
  if (!currencyCodes.includes(transaction.currencyCode)) {
    throw new CurrencyMismatchError(container.id, transaction.currencyCode);
  }
  if (container.hasShortfall && transaction.type !== 'recount') {
    throw new UnresolvedShortfallError(container.id, container.name);
  }
}

/** No line takes more out of a container than the container holds. */
function assertQuantitiesAvailable(transaction: TransactionWithLines, holdings: SignedHolding[]) {
  const decrements = getHoldingChanges(transaction).filter(change => change.signedCount < 0);
  for (const decrement of decrements) {
    const quantity = -decrement.signedCount;
    const availableCount = sumSignedCounts(holdings, decrement);
    if (quantity > availableCount) {
      throw new InsufficientHoldingError(decrement.denominationId, quantity, availableCount);
    }
  }
}

function assertWithinCombinedTotalLimit(transaction: Transaction, containers: ContainerSummary[]) {
  const {currencyCode, sourceContainerId, totalMinor} = transaction;
  if (sourceContainerId !== null || totalMinor <= 0) {
    return;
  }
  const current = getCombinedTotals(containers).find(total => total.currencyCode === currencyCode);
  const combinedTotalMinor = (current?.totalMinor ?? 0) + totalMinor;
  if (combinedTotalMinor > MAX_AMOUNT_MINOR) {
    throw new CombinedTotalLimitError(currencyCode, combinedTotalMinor);
  }
}

/** `holdings` are those of the transaction's containers before it is saved. */
export function assertSavable(
  transaction: TransactionWithLines,
  liveContainers: ContainerSummary[],
  holdings: SignedHolding[],
): void {
  assertWellFormed(transaction);
  for (const containerId of getContainerIds(transaction)) {
    assertContainerAccepts(getContainerById(liveContainers, containerId), transaction);
  }
  assertQuantitiesAvailable(transaction, holdings);
  assertWithinCombinedTotalLimit(transaction, liveContainers);
}
