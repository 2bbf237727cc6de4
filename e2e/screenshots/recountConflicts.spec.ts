import {test} from '../support/test';

const RECOUNTED_SAFE = {
  containers: [{name: 'Safe'}],
  transactions: [
    {type: 'add', targetName: 'Safe', cash: {bill: {2000: 4}}, note: 'Wages'},
    {type: 'recount', targetName: 'Safe', cash: {bill: {2000: 3}}},
  ],
};

test('recount dated before an entry', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(RECOUNTED_SAFE);
  await app.openContainer('Safe');
  await app.pressButton(t('containers.actions.recount'));
  await app.pressButton(new RegExp(`^${t('count.date.title')}:`));
  await app.fillField(t('count.date.title'), '2020-03-14T09:30');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.save'));
  await captureScreen('count-outdated-recount');
});

test('reversal after a recount', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(RECOUNTED_SAFE);
  await app.pressControl('tab', t('common.tabs.History'));
  await app.pressButton(/^Wages,/);
  await app.pressButton(t('history.detail.reverse'));
  await captureScreen('transaction-reverse-after-recount');
});
