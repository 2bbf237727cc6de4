import type {UpsertOptions} from '@db/insertRows';
import {updatePendingFlags} from '@db/queries/pendingRecordQueries';
import type {MergePlan} from '@domain/sync/planMerge';
import type {EntityType} from '@domain/sync/syncEntity';
import type {SqlExecutor} from '@platform/DatabaseDriver';

export async function applyMergePlan<Entity>(
  executor: SqlExecutor,
  type: EntityType,
  {changes, acknowledgedIds, pendingIds}: MergePlan<Entity>,
  upsertEntities: (
    executor: SqlExecutor,
    entities: Entity[],
    options: UpsertOptions,
  ) => Promise<void>,
): Promise<void> {
  for (const isPending of [false, true]) {
    const entities = changes
      .filter(change => change.isPending === isPending)
      .map(({merged}) => merged);
    await upsertEntities(executor, entities, {isPending});
  }
  await updatePendingFlags(executor, type, acknowledgedIds, false);
  await updatePendingFlags(executor, type, pendingIds, true);
}
