import {upsertContainers} from '@db/queries/containerQueries';
import {deleteHoldings} from '@db/queries/holdingQueries';
import {deleteOrphanedTransactions} from '@db/queries/transactionQueries';
import type {Container} from '@domain/ledger/container';
import {getNextTimestamp} from '@domain/timestamps';
import type {SqlExecutor} from '@platform/DatabaseDriver';

/** Each row stays without its name and goal, because transfers and sync refer to it. */
export async function deleteContainers(
  executor: SqlExecutor,
  containers: Container[],
  nowMs: number,
): Promise<void> {
  for (const container of containers) {
    const deletedAt = getNextTimestamp(nowMs, container.updatedAt);
    await upsertContainers(executor, [
      {...container, name: '', goalMinor: null, updatedAt: deletedAt, deletedAt},
    ]);
    await deleteHoldings(executor, container.id);
  }
  await deleteOrphanedTransactions(executor);
}
