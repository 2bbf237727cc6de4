import {selectAllContainers, upsertContainers} from '@db/queries/containerQueries';
import {insertDeletionNotices} from '@db/queries/deletionNoticeQueries';
import {deleteHoldings} from '@db/queries/holdingQueries';
import {deleteOrphanedTransactions} from '@db/queries/transactionQueries';
import {type Container, listCurrencyTotals} from '@domain/ledger/container';
import {mergeContainer} from '@domain/sync/merge';
import {planMerge} from '@domain/sync/planMerge';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {readContainerSummaries} from '../../ledger/containerSummaries';
import {applyMergePlan} from './applyMergePlan';

/** Must run while the containers are still live, because a deleted one has no name or holdings. */
async function saveDeletionNotices(executor: SqlExecutor, containerIds: string[]): Promise<void> {
  const summaries = await readContainerSummaries(executor);
  const notices = summaries
    .filter(({id}) => containerIds.includes(id))
    .map(container => ({
      containerId: container.id,
      containerName: container.name,
      totals: listCurrencyTotals(container),
    }));
  await insertDeletionNotices(executor, notices);
}

/** Resolves with the number of containers that changed. */
export async function mergeContainers(
  executor: SqlExecutor,
  remoteContainers: Container[],
): Promise<number> {
  const plan = planMerge(await selectAllContainers(executor), remoteContainers, mergeContainer);
  const deletedIds = plan.changes
    .filter(({local, merged}) => local?.deletedAt === null && merged.deletedAt !== null)
    .map(({merged}) => merged.id);

  await saveDeletionNotices(executor, deletedIds);
  await applyMergePlan(executor, 'container', plan, upsertContainers);
  for (const containerId of deletedIds) {
    await deleteHoldings(executor, containerId);
  }
  if (deletedIds.length > 0) {
    await deleteOrphanedTransactions(executor);
  }
  return plan.changes.length;
}
