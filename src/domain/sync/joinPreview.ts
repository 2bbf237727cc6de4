import type {Container} from '../ledger/container';
import {getNameKey} from '../ledger/containerName';

export type JoinStrategy = 'keepBoth' | 'useSynced';

/** What each `JoinStrategy` would do to the containers of the joining device. */
export interface JoinPreview {
  localContainerCount: number;
  syncedContainerCount: number;
  /** The names that would appear twice with `keepBoth`. */
  duplicateNames: string[];
  deletedNames: Record<JoinStrategy, string[]>;
}

function getNames(containers: Container[]): string[] {
  return containers.map(container => container.name);
}

/** A device that was connected before shares container ids with the account. */
export function createJoinPreview(
  liveLocalContainers: Container[],
  syncedContainers: Container[],
): JoinPreview {
  const liveSyncedContainers = syncedContainers.filter(({deletedAt}) => deletedAt === null);
  const syncedIds = new Set(syncedContainers.map(({id}) => id));
  const liveSyncedIds = new Set(liveSyncedContainers.map(({id}) => id));
  const syncedNameKeys = new Set(getNames(liveSyncedContainers).map(getNameKey));
  const localOnlyContainers = liveLocalContainers.filter(({id}) => !liveSyncedIds.has(id));

  return {
    localContainerCount: liveLocalContainers.length,
    syncedContainerCount: liveSyncedContainers.length,
    duplicateNames: getNames(localOnlyContainers.filter(({id}) => !syncedIds.has(id))).filter(
      name => syncedNameKeys.has(getNameKey(name)),
    ),
    deletedNames: {
      keepBoth: getNames(localOnlyContainers.filter(({id}) => syncedIds.has(id))),
      useSynced: getNames(localOnlyContainers),
    },
  };
}
