import {LONGEST_VALUES} from '../support/ledgerSeeds';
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
  await app.launchWithLedger();
  await app.pressControl('tab', t('common.tabs.Insights'));
  await captureScreen('insights');
  await page.getByRole('slider').first().click();
  await captureScreen('insights-balance-selected');
  const sharesCard = app.getControl('group', t('insights.shares.title'));
  await sharesCard.locator('svg').click({force: true, position: {x: 95, y: 53}});
  await captureScreen('insights-slice-selected');
  await app.pressControl('radio', t('insights.periods.year'));
  await page
    .getByRole('slider')
    .last()
    .click({position: {x: 220, y: 40}});
  await captureScreen('insights-year-selected');
  await app.pressControl('radio', t('insights.periods.month'));
  await captureScreen('insights-month');
  await app.pressButton(`${t('common.currencyPicker.title')}, USD`);
  await captureScreen('insights-currency');
});

test('insights over ten years and 20 containers', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(TEN_YEARS_OF_20_CONTAINERS);
  await app.pressControl('tab', t('common.tabs.Insights'));
  await app.pressControl('radio', t('insights.periods.all'));
  await captureScreen('insights-ten-years');
  await app.getText(t('insights.shares.others', {count: 15})).scrollIntoViewIfNeeded();
  await captureScreen('insights-many-containers');
  await app.pressButton(t('insights.shares.showAll'));
  await captureScreen('insights-all-containers');
});

test('insights with the longest names and amounts', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(LONGEST_VALUES);
  await app.pressControl('tab', t('common.tabs.Insights'));
  await app.pressControl('radio', t('insights.periods.all'));
  await captureScreen('insights-longest');
});

test('insights while amounts are hidden', async ({app, t, captureScreen}) => {
  await app.launchWithLedger({...LONGEST_VALUES, settings: {areAmountsHidden: true}});
  await app.pressControl('tab', t('common.tabs.Insights'));
  await captureScreen('insights-hidden');
});

test('insights without data', async ({app, t, captureScreen}) => {
  await app.launch();
  await app.pressControl('tab', t('common.tabs.Insights'));
  await captureScreen('insights-empty');
  await app.launchWithLedger(EMPTIED_LAST_YEAR);
  await app.pressControl('tab', t('common.tabs.Insights'));
  await captureScreen('insights-empty-period');
  await app.pressControl('radio', t('insights.periods.all'));
  await captureScreen('insights-quarters');
});

for (const [state, controlName] of [
  ['loading', 'suspendStatements'],
  ['error', 'failStatements'],
]) {
  test(`insights in the ${state} state`, async ({app, t, captureScreen}) => {
    await app.launchWithLedger(EMPTIED_LAST_YEAR);
    await app.getText('Safe').waitFor();
    await app.callControl(controlName, 'flowJson');
    await app.pressControl('tab', t('common.tabs.Insights'));
    await captureScreen(`insights-${state}`);
  });
}
