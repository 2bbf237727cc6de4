import {selectAllContainers} from '@db/queries/containerQueries';
import {selectAllDenominations} from '@db/queries/denominationQueries';
import {selectTransactionsWithLines} from '@db/queries/transactionQueries';
import type {EntityType, SyncEntity} from '@domain/sync/syncEntity';
import type {SqlExecutor} from '@platform/DatabaseDriver';

/** Skips the ids of entities that no longer exist. */
export async function readEntities(
  executor: SqlExecutor,
  type: EntityType,
  ids: string[],
): Promise<SyncEntity[]> {
  switch (type) {
    case 'container': {
      const containers = await selectAllContainers(executor);
      return containers.filter(({id}) => ids.includes(id)).map(data => ({type, data}));
    }
    case 'denomination': {
      const denominations = await selectAllDenominations(executor);
      return denominations.filter(({id}) => ids.includes(id)).map(data => ({type, data}));
    }
    case 'transaction': {
      const transactions = await selectTransactionsWithLines(executor, ids);
      return transactions.map(data => ({type, data}));
    }
  }
}
