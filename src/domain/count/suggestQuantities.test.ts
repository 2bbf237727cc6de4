import fc from 'fast-check';

import {sumValueMinor} from './draftTotals';
import {suggestAtLeast, suggestAtMost} from './suggestQuantities';

/** Each candidate's id is its value. */
function buildCandidates(maxQuantitiesByValue) {
  return Object.entries(maxQuantitiesByValue).map(([id, maxQuantity]) => ({
    id,
    valueMinor: Number(id),
    maxQuantity,
  }));
}

describe('suggestAtLeast', () => {
  it('uses the largest values first', () => {
    const candidates = buildCandidates({2000: 9, 1000: 9, 500: 9, 100: 9, 25: 9, 10: 9});

    expect(suggestAtLeast(1250, candidates).quantities).toEqual({1000: 1, 100: 2, 25: 2});
  });

  it('skips a large value that prevents an exact answer', () => {
    const candidates = buildCandidates({5000: 1, 2000: 3});

    expect(suggestAtLeast(6000, candidates)).toEqual({quantities: {2000: 3}, excessMinor: 0});
  });

  it('overpays as little as possible', () => {
    const candidates = buildCandidates({2000: 3, 1000: 1, 500: 1});

    expect(suggestAtLeast(1250, candidates)).toEqual({
      quantities: {1000: 1, 500: 1},
      excessMinor: 250,
    });
  });

  it('returns null when the candidates are worth less', () => {
    expect(suggestAtLeast(6001, buildCandidates({2000: 3}))).toBeNull();
  });

  it('returns the best overpayment so far at the iteration limit', () => {
    const candidates = buildCandidates({10000: 99_999, 2000: 99_999, 25: 99_999, 5: 99_999, 1: 3});

    expect(suggestAtLeast(500_000_004, candidates).excessMinor).toBe(1);
  });
});

describe('suggestAtMost', () => {
  it('prefers an exact answer to the largest values', () => {
    expect(suggestAtMost(6000, buildCandidates({5000: 1, 2000: 3}))).toEqual({2000: 3});
  });

  it('stays below an amount that has no exact answer', () => {
    expect(suggestAtMost(750, buildCandidates({2000: 1, 500: 1, 100: 9}))).toEqual({
      500: 1,
      100: 2,
    });
  });

  it('suggests nothing for 0', () => {
    expect(suggestAtMost(0, buildCandidates({100: 9}))).toEqual({});
  });
});

describe('on random small holdings', () => {
  const catalogValueArbitrary = fc.constantFrom(1, 5, 10, 25, 50, 100, 200, 500, 1000, 2000, 5000);
  const customValueArbitrary = fc.integer({min: 1, max: 3000});
  const caseArbitrary = fc
    .array(
      fc.record({
        valueMinor: fc.oneof(catalogValueArbitrary, customValueArbitrary),
        maxQuantity: fc.nat(5),
      }),
      {minLength: 1, maxLength: 7},
    )
    .map(entries => entries.map((entry, index) => ({...entry, id: `id${index}`})))
    .chain(candidates => {
      const sums = listAllSums(candidates);
      const exactAmountArbitrary = fc.nat(sums.length - 1).map(index => sums[index]);
      return fc
        .oneof(exactAmountArbitrary, fc.nat(sums.at(-1)))
        .map(amountMinor => ({candidates, sums, amountMinor}));
    });

  /** Brute force: every value that the candidates can make, ascending. */
  function listAllSums(candidates) {
    let sums = [0];
    for (const {valueMinor, maxQuantity} of candidates) {
      const subtotals = Array.from(
        {length: maxQuantity + 1},
        (_, quantity) => quantity * valueMinor,
      );
      sums = [...new Set(sums.flatMap(sum => subtotals.map(subtotal => sum + subtotal)))];
    }
    return sums.sort((first, second) => first - second);
  }

  function assertProperty(predicate) {
    fc.assert(fc.property(caseArbitrary, predicate), {seed: 1250, numRuns: 1000});
  }

  it('suggestAtLeast finds the same total as brute force', () => {
    assertProperty(({candidates, sums, amountMinor}) => {
      const {quantities} = suggestAtLeast(amountMinor, candidates);

      expect(sumValueMinor(quantities, candidates)).toBe(sums.find(sum => sum >= amountMinor));
    });
  });

  it('suggestAtLeast uses no more than is held', () => {
    assertProperty(({candidates, amountMinor}) => {
      const {quantities} = suggestAtLeast(amountMinor, candidates);

      expect(candidates.filter(({id, maxQuantity}) => quantities[id] > maxQuantity)).toEqual([]);
    });
  });

  it('suggestAtMost never exceeds the amount', () => {
    assertProperty(({candidates, amountMinor}) => {
      const quantities = suggestAtMost(amountMinor, candidates);

      expect(sumValueMinor(quantities, candidates)).toBeLessThanOrEqual(amountMinor);
    });
  });
});
