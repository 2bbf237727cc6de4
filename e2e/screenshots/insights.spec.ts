import {
  getLegendRow,
  launchInsights,
  pressFirstSlice,
  selectPeriod,
  waitForBalanceLine,
} from '../support/insightsActions';
import {LONGEST_VALUES} from '../support/ledgerSeeds';
import {QUERY_STATES} from '../support/queryStates';
import {test} from '../support/test';

const ENVELOPE_NAMES = Array.from({length: 20}, (_, index) => `Envelope ${index + 1}`);

const TEN_YEARS_OF_20_CONTAINERS = {
  containers: ENVELOPE_NAMES.map(name => ({name})),
  transactions: ENVELOPE_NAMES.flatMap((name, index) => [
    {
      type: 'add',
      targetName: name,
      daysAgo: 3650 - index * 185,
      cash: {bill: {2000: 60 + index ** 2}},
    },
    {
      type: 'remove',
      sourceName: name,
      daysAgo: 3560 - index * 185,
      cash: {bill: {2000: 50 + index}},
    },
  ]),
};

const EMPTIED_LAST_YEAR = {
  containers: [{name: 'Safe'}],
  transactions: [
    {type: 'add', targetName: 'Safe', daysAgo: 700, cash: {bill: {2000: 3}}},
    {type: 'remove', sourceName: 'Safe', daysAgo: 400, cash: {bill: {2000: 3}}},
  ],
};

test('insights', async ({app, t, page, captureScreen}) => {
  await launchInsights(app);
  await waitForBalanceLine(app);
  await captureScreen('insights');
  await page.getByRole('slider').first().click();
  await captureScreen('insights-balance-selected');
  await pressFirstSlice(app);
  await captureScreen('insights-slice-selected', {subject: getLegendRow(app, 'Home safe')});
  await selectPeriod(app, 'year');
  await page
    .getByRole('slider')
    .last()
    .click({position: {x: 220, y: 40}});
  await captureScreen('insights-year-selected');
  await selectPeriod(app, 'month');
  await captureScreen('insights-month');
  await app.pressButton(`${t('common.currencyPicker.title')}, USD`);
  await captureScreen('insights-currency');
});

test('insights over ten years and 20 containers', async ({app, t, captureScreen}) => {
  await launchInsights(app, TEN_YEARS_OF_20_CONTAINERS);
  await selectPeriod(app, 'all');
  await captureScreen('insights-ten-years');
  await captureScreen('insights-many-containers', {
    subject: app.getText(t('insights.shares.others', {count: 15})),
  });
  await app.pressButton(t('insights.shares.showAll'));
  await captureScreen('insights-all-containers');
});

test('insights with the longest names and amounts', async ({app, captureScreen}) => {
  await launchInsights(app, LONGEST_VALUES);
  await selectPeriod(app, 'all');
  await captureScreen('insights-longest');
});

test('insights while amounts are hidden', async ({app, captureScreen}) => {
  await launchInsights(app, {...LONGEST_VALUES, settings: {areAmountsHidden: true}});
  await captureScreen('insights-hidden');
});

test('insights without data', async ({app, captureScreen}) => {
  await app.launch();
  await app.openTab('Insights');
  await captureScreen('insights-empty');
  await launchInsights(app, EMPTIED_LAST_YEAR);
  await captureScreen('insights-empty-period');
  await selectPeriod(app, 'all');
  await captureScreen('insights-quarters');
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`insights in the ${state} state`, async ({app, captureScreen}) => {
    await app.launchWithLedger(EMPTIED_LAST_YEAR);
    await app.callControl(controlName, 'flowJson');
    await app.openTab('Insights');
    await captureScreen(`insights-${state}`, {isBusy});
  });
}
