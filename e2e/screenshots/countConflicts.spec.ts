import {expect} from '@playwright/test';

import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {test} from '../support/syncTest';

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

test('container deleted during a count', async ({app, secondApp, sync, t, captureScreen}) => {
  const denomination = t('common.denomination.bill', {value: '$100'});
  const word = t('containers.delete.confirmationWord');
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await sync.restoreFromSync(secondApp, await sync.startSync(app));
  await app.openContainer('Safe');
  await app.pressButton(t('containers.actions.add'));
  await app.pressButton(t('count.cell.increase', {denomination}));
  await secondApp.openContainer('Safe');
  await secondApp.pressButton(t('common.edit'));
  await secondApp.pressButton(t('containers.delete.open'));
  await secondApp.fillField(t('common.typeToConfirm', {word}), word);
  await secondApp.pressButton(t('common.delete'));

  // Each reconnection pulls. The first one can precede the second device's push.
  await expect(async () => {
    await app.callControl('setAirplaneMode', false);
    await app.getText(t('count.blocker.containerDeleted')).waitFor({timeout: 2_000});
  }).toPass({timeout: 30_000});
  await captureScreen('count-container-deleted');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.discard.confirm'));
  await captureScreen('container-not-found');
});
