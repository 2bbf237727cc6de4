import {
  getLegendRow,
  launchInsights,
  pressFirstSlice,
  waitForBalanceLine,
} from './support/insightsActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

/** $61 came in and $20 went out, which leaves $21 in "Safe" and $20 in "Envelope". */
const LEDGER = {
  ...SAFE_AND_ENVELOPE,
  transactions: [
    ...SAFE_AND_ENVELOPE.transactions,
    {type: 'transfer', sourceName: 'Safe', targetName: 'Envelope', cash: {bill: {2000: 1}}},
    {type: 'remove', sourceName: 'Safe', cash: {bill: {2000: 1}}},
    {type: 'remove', sourceName: 'Safe', cash: {coin: {25: 4}}, isUndone: true},
  ],
};

test.beforeEach(async ({app}) => {
  await launchInsights(app, LEDGER);
  await waitForBalanceLine(app);
  await app.waitUntilStable();
});

test('shows the total of all containers', async ({app}) => {
  await expect(app.getControl('group', 'Cash on hand')).toContainText('$41.00');
});

test('shows the flows without transfers and undone entries', async ({app}) => {
  await expect(app.getControl('group', 'In, $61.00')).toBeVisible();
  await expect(app.getControl('group', 'Out, $20.00')).toBeVisible();
});

test('shows the share of a container', async ({app}) => {
  await expect(app.getControl('group', 'Safe, $21.00, 51%')).toBeVisible();
});

test('follows a drag to the last bucket', async ({app}) => {
  const chart = app.getControl('slider', 'Cash in and out by month');

  await chart.dragTo(chart, {sourcePosition: {x: 10, y: 40}, targetPosition: {x: 310, y: 40}});

  await expect(app.getText('In $61.00 · Out $20.00')).toBeVisible();
});

test('hides the touched values on a press outside the chart', async ({app}) => {
  await app.pressControl('slider', 'Cash in and out by month');
  await app.getText('In $0.00 · Out $0.00').waitFor();

  await app.pressControl('heading', 'Where it is');

  await expect(app.getText('In $0.00 · Out $0.00')).toBeHidden();
});

test('highlights the legend row of a touched slice', async ({app}) => {
  await pressFirstSlice(app);

  await expect(getLegendRow(app, 'Safe')).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});
