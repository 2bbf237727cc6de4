import {type Container, isContainerLive} from '../ledger/container';
import {getNameKey} from '../ledger/containerName';

export type JoinStrategy = 'keepBoth' | 'useSynced';

/** What each `JoinStrategy` would do to the containers. */
export interface JoinPreview {
  /** False when the joining device has nothing that a strategy could duplicate or delete. */
  isChoiceRequired: boolean;
  localContainerCount: number;
  syncedContainerCount: number;
  /** The names that would appear twice with `keepBoth`. */
  duplicateNames: string[];
  deletedNames: Record<JoinStrategy, string[]>;
}

function getIds(containers: Container[]): Set<string> {
  return new Set(containers.map(container => container.id));
}

function getNames(containers: Container[]): string[] {
  return containers.map(container => container.name);
}

/**
 * Both lists include deleted containers. A device that was connected before shares ids with the
 * account, so `keepBoth` also applies what either side has deleted since.
 */
export function createJoinPreview(
  localContainers: Container[],
  syncedContainers: Container[],
): JoinPreview {
  const liveLocal = localContainers.filter(isContainerLive);
  const liveSynced = syncedContainers.filter(isContainerLive);
  const liveSyncedIds = getIds(liveSynced);
  const deletedIds = getIds(
    [...localContainers, ...syncedContainers].filter(item => !isContainerLive(item)),
  );
  const syncedNameKeys = new Set(getNames(liveSynced).map(getNameKey));

  const localOnly = liveLocal.filter(({id}) => !liveSyncedIds.has(id));
  const deletedOnOneSide = [...liveLocal, ...liveSynced].filter(({id}) => deletedIds.has(id));
  const duplicates = localOnly.filter(
    ({id, name}) => !deletedIds.has(id) && syncedNameKeys.has(getNameKey(name)),
  );
  return {
    isChoiceRequired: liveLocal.length > 0 || deletedOnOneSide.length > 0,
    localContainerCount: liveLocal.length,
    syncedContainerCount: liveSynced.length,
    duplicateNames: getNames(duplicates),
    deletedNames: {keepBoth: getNames(deletedOnOneSide), useSynced: getNames(localOnly)},
  };
}
