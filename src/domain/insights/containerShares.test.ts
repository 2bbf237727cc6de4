import {buildContainerInput} from '@test/builders';

import {getContainerShares} from './containerShares';

function buildSummary(overrides) {
  return buildContainerInput({id: overrides.name, foreignTotals: [], ...overrides});
}

it('orders the containers by descending total', () => {
  const containers = [
    buildSummary({name: 'Wallet', totalMinor: 500}),
    buildSummary({name: 'Safe', totalMinor: 2000}),
  ];

  expect(getContainerShares(containers, 'USD')).toMatchObject([{name: 'Safe'}, {name: 'Wallet'}]);
});

it.each([
  {description: 'an empty container', overrides: {totalMinor: 0}},
  {description: 'another currency', overrides: {totalMinor: 5000, currencyCode: 'EUR'}},
])('omits $description', ({overrides}) => {
  expect(getContainerShares([buildSummary(overrides)], 'USD')).toEqual([]);
});

it('includes cash that a sync conflict left in a container of another currency', () => {
  const foreignTotals = [{currencyCode: 'EUR', totalMinor: 5000}];
  const containers = [buildSummary({name: 'Safe', totalMinor: 2000, foreignTotals})];

  expect(getContainerShares(containers, 'EUR')).toMatchObject([{name: 'Safe', totalMinor: 5000}]);
});
