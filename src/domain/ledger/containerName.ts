import {getCreationSortKey} from '../timestamps';
import type {Container} from './container';

export const MAX_CONTAINER_NAME_LENGTH = 40;

export type ContainerNameErrorCode = 'nameEmpty' | 'nameTooLong' | 'nameTaken';

export function findContainerNameError(
  name: string,
  otherNames: string[],
): ContainerNameErrorCode | null {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'nameEmpty';
  }
  if (trimmedName.length > MAX_CONTAINER_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return otherNames.map(getNameKey).includes(getNameKey(name)) ? 'nameTaken' : null;
}

/** Two names are the same name when their keys are equal. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Numbers the later of two containers that sync gave the same name: "Safe", "Safe (2)". */
export function assignUniqueNames<Item extends Pick<Container, 'id' | 'name' | 'createdAt'>>(
  containers: Item[],
): Item[] {
  const storedKeys = new Set(containers.map(container => getNameKey(container.name)));
  const assignedKeys = new Set<string>();
  const namesById = new Map<string, string>();
  const oldestFirst = [...containers].sort((first, second) =>
    getCreationSortKey(first) < getCreationSortKey(second) ? -1 : 1,
  );

  for (const container of oldestFirst) {
    let name = container.name;
    let isTaken = assignedKeys.has(getNameKey(name));
    for (let ordinal = 2; isTaken; ordinal += 1) {
      name = `${container.name} (${ordinal})`;
      isTaken = assignedKeys.has(getNameKey(name)) || storedKeys.has(getNameKey(name));
    }
    assignedKeys.add(getNameKey(name));
    namesById.set(container.id, name);
  }

  return containers.map(container => ({
    ...container,
    name: namesById.get(container.id) ?? container.name,
  }));
}
