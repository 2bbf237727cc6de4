import {deleteContainer} from '../support/containerActions';
import {fillDate, increaseQuantity, openCount} from '../support/countActions';
import {launchHistory} from '../support/historyActions';
import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {pullUntilVisible, restoreFromSync, startSync} from '../support/syncActions';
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
  await openCount(app, 'Safe', 'recount');
  await fillDate(app, '2020-03-14T09:30');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.save'));
  await app.getText(t('count.outdatedRecount.title')).waitFor();
  await captureScreen('count-outdated-recount');
});

test('reversal after a recount', async ({app, t, captureScreen}) => {
  await launchHistory(app, RECOUNTED_SAFE);
  await app.pressRow('Wages');
  await app.pressButton(t('history.detail.reverse'));
  await app.getText(t('history.reverseAfterRecount.title')).waitFor();
  await captureScreen('transaction-reverse-after-recount');
});

test('container deleted during a count', async ({app, secondApp, t, captureScreen}) => {
  test.slow();
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await restoreFromSync(secondApp, await startSync(app));
  await openCount(app, 'Safe', 'add');
  await increaseQuantity(app, app.describeBill(10000));
  await deleteContainer(secondApp, 'Safe');
  await pullUntilVisible(app, app.getText(t('count.blocker.containerDeleted')));
  await captureScreen('count-container-deleted');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.discard.confirm'));
  await captureScreen('container-not-found');
});
