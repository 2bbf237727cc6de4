export interface MergeChange<Entity> {
  /** Undefined for an entity that is new to this device. */
  local: Entity | undefined;
  merged: Entity;
  /** True exactly when `merged` differs from the remote version. */
  isPending: boolean;
}

export interface MergePlan<Entity> {
  changes: MergeChange<Entity>[];
  /** Entities that equal their remote version, such as the echo of a push. */
  acknowledgedIds: string[];
  /** Entities whose local version wins unchanged. */
  pendingIds: string[];
}

function areVersionsEqual<Entity extends object>(first: Entity, second: Entity): boolean {
  const keys = Object.keys(first) as (keyof Entity)[];
  return keys.every(key => first[key] === second[key]);
}

/** Versions are compared shallowly, so two equal transactions must share one `lines` array. */
export function planMerge<Entity extends {id: string}>(
  localEntities: Entity[],
  remoteEntities: Entity[],
  mergeVersions: (local: Entity, remote: Entity) => Entity,
): MergePlan<Entity> {
  const localEntitiesById = new Map(localEntities.map(entity => [entity.id, entity]));
  const plan: MergePlan<Entity> = {changes: [], acknowledgedIds: [], pendingIds: []};
  for (const remote of remoteEntities) {
    const local = localEntitiesById.get(remote.id);
    if (local === undefined) {
      plan.changes.push({local, merged: remote, isPending: false});
      continue;
    }

    const merged = mergeVersions(local, remote);
    const isPending = !areVersionsEqual(merged, remote);
    if (!areVersionsEqual(merged, local)) {
      plan.changes.push({local, merged, isPending});
    } else if (isPending) {
      plan.pendingIds.push(local.id);
    } else {
      plan.acknowledgedIds.push(local.id);
    }
  }
  return plan;
}
