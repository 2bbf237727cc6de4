import {type ContainerShare, sumShares} from '@domain/insights/containerShares';
import {CONTAINER_COLORS, type ContainerColor} from '@domain/ledger/container';

const MAX_SLICE_COUNT = CONTAINER_COLORS.length;
const MIN_BALANCE_FRACTION = 0.12;

export interface Slice {
  /** One container, or all that are too small for a slice of their own. */
  shares: ContainerShare[];
  totalMinor: number;
  color: ContainerColor | 'neutral';
}

/** A slice has its container's color, unless a larger container has that color too. */
export function toSlices(shares: ContainerShare[]): Slice[] {
  const namedCount = shares.length > MAX_SLICE_COUNT ? MAX_SLICE_COUNT - 1 : shares.length;
  const namedShares = shares.slice(0, namedCount);
  const otherShares = shares.slice(namedCount);
  const ownColors = namedShares.map(share => share.color);
  const unusedColors = CONTAINER_COLORS.filter(color => !ownColors.includes(color));

  const slices = namedShares.map((share, index): Slice => {
    const color = ownColors.indexOf(share.color) === index ? share.color : unusedColors.shift();
    return {shares: [share], totalMinor: share.totalMinor, color: color ?? 'neutral'};
  });
  if (otherShares.length > 0) {
    slices.push({shares: otherShares, totalMinor: sumShares(otherShares), color: 'neutral'});
  }
  return slices;
}

/** Scales balances to fractions of the plot's height. Only a balance of zero reaches the bottom. */
export function toHeightFractions(balances: number[]): number[] {
  const minBalance = Math.min(...balances);
  const range = Math.max(...balances) - minBalance;
  if (range === 0) {
    return balances.map(() => 0.5);
  }
  const minFraction = minBalance === 0 ? 0 : MIN_BALANCE_FRACTION;
  return balances.map(
    balance => minFraction + ((1 - minFraction) * (balance - minBalance)) / range,
  );
}
