import {createServicesFixture} from '@test/ledgerFixture';

import {selectFlowTotals, selectHistoryTransactions} from './historyQueries';
import {rebuildAllHoldings, rebuildHoldings} from './holdingQueries';
import {selectFlows} from './insightsQueries';

const EMPTY_FILTER = {containerId: null, type: null, timeRange: null, search: null};

async function explainLastStatement(runQuery) {
  const {database} = await createServicesFixture();
  const execute = jest.fn().mockResolvedValue([]);
  await runQuery({execute});
  const [sql, parameters] = execute.mock.lastCall;
  const plan = await database.read(executor =>
    executor.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );
  return plan.map(step => step.detail);
}

it('sums a time range from the covering index alone', async () => {
  const plan = await explainLastStatement(executor =>
    selectFlows(executor, 'USD', [{startAt: null, endAt: null}]),
  );

  expect(plan).toContain(
    'SEARCH transactions USING COVERING INDEX transaction_flows (currency_code=? AND occurred_at>? AND occurred_at<?)',
  );
});

it('seeks to the cursor of a history page', async () => {
  const cursor = {direction: 'older', occurredAt: '2026-01-01T00:00:00.000Z', id: 'id'};

  const plan = await explainLastStatement(executor =>
    selectHistoryTransactions(executor, EMPTY_FILTER, cursor, 50),
  );

  expect(plan).toContain(
    'SEARCH transactions USING INDEX transactions_by_occurred_at (occurred_at<?)',
  );
});

it('merges the two indexes of a container without sorting its whole history', async () => {
  const plan = await explainLastStatement(executor =>
    selectHistoryTransactions(executor, {...EMPTY_FILTER, containerId: 'id'}, null, 50),
  );

  expect(plan).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});

it('totals a search from the index that holds the search text', async () => {
  const filter = {...EMPTY_FILTER, search: {text: 'rent', locale: 'en-US'}};

  const plan = await explainLastStatement(executor => selectFlowTotals(executor, filter));

  expect(plan).toContain('SCAN transactions USING INDEX transactions_by_occurred_at');
});

it('seeks to the latest recount when it rebuilds one container', async () => {
  const plan = await explainLastStatement(executor => rebuildHoldings(executor, 'id', 'USD'));

  expect(plan).toContain(
    'SEARCH entry USING INDEX transactions_by_target_created_at (target_container_id=? AND created_at>?)',
  );
});

it('rebuilds all holdings in one scan of the transactions', async () => {
  const plan = await explainLastStatement(rebuildAllHoldings);

  expect(plan).toContain('SCAN entry');
});
