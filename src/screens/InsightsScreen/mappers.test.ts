import {toHeightFractions, toSlices} from './mappers';

function buildShares(colors) {
  return colors.map((color, index) => ({id: String(index), color, totalMinor: 100}));
}

describe('toSlices', () => {
  it('gives six containers a slice each', () => {
    const slices = toSlices(buildShares(Array(6).fill('indigo')));

    expect(slices.map(slice => slice.shares.length)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('combines all but the five largest of 20 containers', () => {
    const slices = toSlices(buildShares(Array(20).fill('indigo')));

    expect(slices.map(slice => slice.totalMinor)).toEqual([100, 100, 100, 100, 100, 1500]);
  });

  it('replaces a repeated color with one that no slice has', () => {
    const slices = toSlices(buildShares(['indigo', 'indigo', 'blue']));

    expect(slices.map(slice => slice.color)).toEqual(['indigo', 'teal', 'blue']);
  });
});

describe('toHeightFractions', () => {
  it.each([
    {balances: [0, 500, 2000], expected: [0, 0.25, 1]},
    {balances: [1900, 2000], expected: [0.12, 1]},
    {balances: [2000, 2000], expected: [0.5, 0.5]},
  ])('scales $balances to $expected', ({balances, expected}) => {
    expect(toHeightFractions(balances)).toEqual(expected);
  });
});
