import {type ContainerSummary, getHeldTotalMinor} from '../ledger/container';

export type ContainerShare = Pick<
  ContainerSummary,
  'id' | 'name' | 'icon' | 'color' | 'totalMinor'
>;

/** The containers that hold cash in `currencyCode`, by descending total in that currency. */
export function getContainerShares(
  containers: ContainerSummary[],
  currencyCode: string,
): ContainerShare[] {
  return containers
    .map(container => {
      const {id, name, icon, color} = container;
      return {id, name, icon, color, totalMinor: getHeldTotalMinor(container, currencyCode)};
    })
    .filter(share => share.totalMinor > 0)
    .sort((first, second) => second.totalMinor - first.totalMinor);
}

export function sumShares(shares: ContainerShare[]): number {
  return shares.reduce((sum, share) => sum + share.totalMinor, 0);
}
