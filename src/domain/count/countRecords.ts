import type {ContainerDetail, ContainerSummary} from '../ledger/container';
import type {Denomination} from '../ledger/denomination';
import {getHeldQuantities} from '../ledger/holding';
import type {Quantities, Transaction} from '../ledger/transaction';
import type {Timestamp} from '../timestamps';
import type {Draft, DraftSide} from './draft';

/** The stored records that a draft is checked against. */
export interface CountRecords {
  container: ContainerDetail;
  /** A sync can delete `container` during the count. It then holds the last values read. */
  isContainerDeleted: boolean;
  /** Where a transfer would go, or null while that is undecided. Other types ignore it. */
  targetContainer: ContainerDetail | null;
  /** Those of the draft's currency. Bills before coins, by descending value. */
  denominations: Denomination[];
}

export interface LaterRecount {
  transactionId: string;
  occurredAt: Timestamp;
  containerName: string;
}

export function listTransferTargets(
  {containerId, currencyCode}: Pick<Draft, 'containerId' | 'currencyCode'>,
  containers: ContainerSummary[],
): ContainerSummary[] {
  return containers.filter(
    other => other.id !== containerId && other.currencyCode === currencyCode,
  );
}

/** The chosen target, or null once it is deleted. Without a choice, the only possible target. */
export function findTransferTargetId(draft: Draft, containers: ContainerSummary[]): string | null {
  const targets = listTransferTargets(draft, containers);
  if (draft.targetContainerId === null && targets.length === 1) {
    return targets[0]?.id ?? null;
  }
  return targets.find(({id}) => id === draft.targetContainerId)?.id ?? null;
}

export function listInvolvedContainers(
  {type}: Draft,
  {container, targetContainer}: CountRecords,
): ContainerDetail[] {
  return type === 'transfer' && targetContainer ? [container, targetContainer] : [container];
}

/** The container that the cash of `side` leaves, or null when it comes from outside. */
export function findPayingContainer(
  {type}: Draft,
  side: DraftSide,
  {container, targetContainer}: CountRecords,
): ContainerDetail | null {
  const isReturned = side === 'returnedQuantities';
  switch (type) {
    case 'add':
      return isReturned ? container : null;
    case 'remove':
    case 'exchange':
      return isReturned ? null : container;
    case 'transfer':
      return isReturned ? targetContainer : container;
    case 'recount':
      return null;
  }
}

/** The counts that limit `side`, or null when it has no limit. */
export function findAvailableCounts(
  draft: Draft,
  side: DraftSide,
  records: CountRecords,
): Quantities | null {
  const container = findPayingContainer(draft, side, records);
  return container && getHeldQuantities(container.holdings, draft.currencyCode);
}

/** A recount replaces the current holdings, so it would cancel a movement dated after it. */
export function isOutdatedRecount({type, occurredAt}: Draft, {container}: CountRecords): boolean {
  if (type !== 'recount' || occurredAt === null || container.latestMovementAt === null) {
    return false;
  }
  return occurredAt < container.latestMovementAt;
}

/** A recount dated after the draft. Its counts already include the draft's cash. */
export function findLaterRecount(draft: Draft, records: CountRecords): LaterRecount | null {
  if (draft.occurredAt === null) {
    return null;
  }
  for (const {name, currencyCode, latestRecount} of listInvolvedContainers(draft, records)) {
    if (
      latestRecount &&
      currencyCode === draft.currencyCode &&
      draft.occurredAt < latestRecount.occurredAt
    ) {
      const {id, occurredAt} = latestRecount;
      return {transactionId: id, occurredAt, containerName: name};
    }
  }
  return null;
}

/** A recount saved after the transaction. It has replaced the transaction's effect on the holdings. */
export function findSupersedingRecount(
  {currencyCode, createdAt}: Pick<Transaction, 'currencyCode' | 'createdAt'>,
  container: ContainerDetail | undefined,
): LaterRecount | null {
  const recount = container?.latestRecount;
  if (!recount || container.currencyCode !== currencyCode || recount.createdAt < createdAt) {
    return null;
  }
  return {transactionId: recount.id, occurredAt: recount.occurredAt, containerName: container.name};
}
