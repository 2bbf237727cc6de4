import type {Transaction} from '../ledger/transaction';

export interface SignedAmount {
  amountMinor: number;
  currencyCode: string;
  hasPlusSign: boolean;
}

/** The total from the side of the viewed containers. A transfer between two of them has no sign. */
export function getSignedAmount(
  {sourceContainerId, targetContainerId, totalMinor, currencyCode}: Transaction,
  viewedContainers: {id: string}[],
): SignedAmount {
  const isSourceViewed = viewedContainers.some(({id}) => id === sourceContainerId);
  const isTargetViewed = viewedContainers.some(({id}) => id === targetContainerId);
  return {
    amountMinor: isTargetViewed ? totalMinor : -totalMinor,
    currencyCode,
    hasPlusSign: !isSourceViewed && totalMinor > 0,
  };
}
