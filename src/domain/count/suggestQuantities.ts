import type {Quantities} from '../ledger/transaction';

const MAX_ITERATION_COUNT = 20_000;

/** A denomination that a suggestion may use. */
export interface Candidate {
  id: string;
  valueMinor: number;
  maxQuantity: number;
}

interface Suggestion {
  quantities: Quantities;
  /** How much more than the requested amount `quantities` is worth. */
  excessMinor: number;
}

/** One level of the search. The bounds cover this candidate and all smaller ones. */
interface SearchLevel extends Candidate {
  capacityMinor: number;
  commonDivisor: number;
  visitedRemainders: Set<number>;
  nextLevel: SearchLevel | null;
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

function sortByDescendingValue(candidates: Candidate[]): Candidate[] {
  return candidates
    .filter(({maxQuantity}) => maxQuantity > 0)
    .sort((first, second) => second.valueMinor - first.valueMinor);
}

function createSearchLevels(candidates: Candidate[]): SearchLevel | null {
  return sortByDescendingValue(candidates).reduceRight<SearchLevel | null>(
    (nextLevel, {id, valueMinor, maxQuantity}) => ({
      id,
      valueMinor,
      maxQuantity,
      capacityMinor: valueMinor * maxQuantity + (nextLevel?.capacityMinor ?? 0),
      commonDivisor: getGreatestCommonDivisor(valueMinor, nextLevel?.commonDivisor ?? 0),
      visitedRemainders: new Set(),
      nextLevel,
    }),
    null,
  );
}

/**
 * Quantities worth exactly `amountMinor`, or else the smallest overpayment found within the
 * iteration limit. Null when the candidates are worth less. Depth-first, largest value first.
 */
export function suggestAtLeast(amountMinor: number, candidates: Candidate[]): Suggestion | null {
  const path: [string, number][] = [];
  let bestPath = path;
  let bestExcessMinor = Infinity;
  let iterationCount = 0;

  function searchLevel(level: SearchLevel | null, remainderMinor: number): void {
    if (remainderMinor <= 0) {
      if (Math.abs(remainderMinor) < bestExcessMinor) {
        bestExcessMinor = Math.abs(remainderMinor);
        bestPath = path.filter(([, quantity]) => quantity > 0);
      }
      return;
    }
    if (level === null || level.visitedRemainders.has(remainderMinor)) {
      return;
    }
    level.visitedRemainders.add(remainderMinor);

    const {id, valueMinor, commonDivisor, nextLevel} = level;
    // Every sum from this level on is a multiple of commonDivisor.
    const minExcessMinor = (commonDivisor - (remainderMinor % commonDivisor)) % commonDivisor;
    const uncoveredMinor = Math.max(remainderMinor - (nextLevel?.capacityMinor ?? 0), 0);
    const minQuantity = Math.ceil(uncoveredMinor / valueMinor);
    const maxQuantity = Math.min(level.maxQuantity, Math.ceil(remainderMinor / valueMinor));

    for (let quantity = maxQuantity; quantity >= minQuantity; quantity--) {
      if (bestExcessMinor <= minExcessMinor || iterationCount >= MAX_ITERATION_COUNT) {
        return;
      }
      iterationCount++;
      path.push([id, quantity]);
      searchLevel(nextLevel, remainderMinor - quantity * valueMinor);
      path.pop();
    }
  }

  searchLevel(createSearchLevels(candidates), amountMinor);
  return bestExcessMinor === Infinity
    ? null
    : {quantities: Object.fromEntries(bestPath), excessMinor: bestExcessMinor};
}

/** Quantities worth exactly `amountMinor`, or else the largest values that stay below it. */
export function suggestAtMost(amountMinor: number, candidates: Candidate[]): Quantities {
  const suggestion = suggestAtLeast(amountMinor, candidates);
  if (suggestion?.excessMinor === 0) {
    return suggestion.quantities;
  }

  const quantities: Quantities = {};
  let remainderMinor = amountMinor;
  for (const {id, valueMinor, maxQuantity} of sortByDescendingValue(candidates)) {
    const quantity = Math.min(maxQuantity, Math.floor(remainderMinor / valueMinor));
    if (quantity > 0) {
      quantities[id] = quantity;
      remainderMinor -= quantity * valueMinor;
    }
  }
  return quantities;
}
