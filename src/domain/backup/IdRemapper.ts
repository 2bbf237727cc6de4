import {v7 as generateUuidV7} from 'uuid';

import type {Container} from '../ledger/container';
import type {TransactionWithLines} from '../ledger/transaction';

const UUID_LENGTH_BYTES = 16;
// On a phone each request for random bytes is a native call, so one request serves many ids.
const RANDOM_POOL_LENGTH_BYTES = 4096 * UUID_LENGTH_BYTES;

export function sortById<Entity extends {id: string}>(entities: Entity[]): Entity[] {
  return [...entities].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/**
 * Gives imported records new ids, because a synced deletion is final and would delete the old ids
 * again. Ids ascend in call order, so records passed in `sortById` order keep their sort order.
 */
export class IdRemapper {
  private readonly containerIdsByOldId = new Map<string | null, string>();
  private randomPool: Uint8Array = new Uint8Array(0);
  private sequenceNumber = 0;

  constructor(
    private readonly nowMs: number,
    private readonly generateRandomBytes: (byteCount: number) => Uint8Array,
  ) {}

  remapContainer(container: Container): Container {
    const id = this.generateId();
    this.containerIdsByOldId.set(container.id, id);
    return {...container, id};
  }

  /** The containers of `transaction` must have been remapped first. */
  remapTransaction(transaction: TransactionWithLines): TransactionWithLines {
    const id = this.generateId();
    return {
      ...transaction,
      id,
      sourceContainerId: this.containerIdsByOldId.get(transaction.sourceContainerId) ?? null,
      targetContainerId: this.containerIdsByOldId.get(transaction.targetContainerId) ?? null,
      lines: transaction.lines.map(line => ({...line, id: this.generateId(), transactionId: id})),
    };
  }

  private generateId(): string {
    const offset = (this.sequenceNumber * UUID_LENGTH_BYTES) % RANDOM_POOL_LENGTH_BYTES;
    if (offset === 0) {
      this.randomPool = this.generateRandomBytes(RANDOM_POOL_LENGTH_BYTES);
    }
    this.sequenceNumber += 1;
    return generateUuidV7({
      msecs: this.nowMs,
      seq: this.sequenceNumber,
      random: this.randomPool.subarray(offset, offset + UUID_LENGTH_BYTES),
    });
  }
}
