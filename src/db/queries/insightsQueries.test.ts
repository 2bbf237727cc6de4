import {createServicesFixture} from '@test/ledgerFixture';

import {selectFlows} from './insightsQueries';

it('sums a time range from the covering index alone', async () => {
  const {database} = await createServicesFixture();
  const execute = jest.fn().mockResolvedValue([]);
  await selectFlows({execute}, 'USD', [{startAt: null, endAt: null}]);
  const [sql, parameters] = execute.mock.lastCall;

  const plan = await database.read(executor =>
    executor.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );

  expect(plan.map(step => step.detail)).toContain(
    'SEARCH transactions USING COVERING INDEX transaction_flows (currency_code=? AND occurred_at>? AND occurred_at<?)',
  );
});
