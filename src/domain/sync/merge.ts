import {type Container, isContainerLive} from '../ledger/container';
import type {TransactionWithLines} from '../ledger/transaction';
import type {Timestamp} from '../timestamps';

/** The version with the later `updatedAt`. The remote one wins a tie, as it does on the server. */
export function getLaterVersion<Entity extends {updatedAt: Timestamp}>(
  local: Entity,
  remote: Entity,
): Entity {
  return local.updatedAt > remote.updatedAt ? local : remote;
}

/** A deleted version wins whole. */
export function mergeContainer(local: Container, remote: Container): Container {
  if (isContainerLive(local) === isContainerLive(remote)) {
    return getLaterVersion(local, remote);
  }
  return isContainerLive(local) ? remote : local;
}

/** An undo on either side stays, so that a later note edit never revives the transaction. */
export function mergeTransaction(
  local: TransactionWithLines,
  remote: TransactionWithLines,
): TransactionWithLines {
  const laterVersion = getLaterVersion(local, remote);
  if (local.undone === remote.undone) {
    return laterVersion;
  }
  const {undoneAt} = local.undone ? local : remote;
  return {...laterVersion, undone: true, undoneAt};
}
