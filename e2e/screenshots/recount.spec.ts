import {
  closeKeyboard,
  fillDate,
  fillQuantity,
  increaseQuantity,
  launchCount,
  openCount,
} from '../support/countActions';
import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {test} from '../support/test';

const RECOUNT = {type: 'recount', targetName: 'Safe', cash: {bill: {2000: 3}}};

test('recount', async ({app, captureScreen}) => {
  await app.launchWithLedger();
  await openCount(app, 'Home safe', 'recount');
  await captureScreen('count-recount-matching');
  await increaseQuantity(app, app.describeBill(10000));
  await captureScreen('count-recount-over');
  await fillQuantity(app, app.describeCoin(25), 24);
  await fillQuantity(app, app.describeBill(2000), 23);
  await fillQuantity(app, app.describeBill(5000), 9);
  await fillQuantity(app, app.describeBill(10000), 18);
  await closeKeyboard(app);
  await captureScreen('count-recount');
});

test('recount from zero', async ({app, t, captureScreen}) => {
  await launchCount(app, 'recount');
  await app.pressButton(t('count.recount.startFrom.zero'));
  await captureScreen('count-recount-from-zero');
});

test('recount with hidden amounts', async ({app, captureScreen}) => {
  await app.launchWithLedger({...SAFE_AND_ENVELOPE, settings: {areAmountsHidden: true}});
  await openCount(app, 'Safe', 'recount');
  await increaseQuantity(app, app.describeBill(2000));
  await captureScreen('count-recount-hidden');
});

test('entry dated before a recount', async ({app, t, captureScreen}) => {
  await app.launchWithLedger({
    containers: [{name: 'Safe'}],
    transactions: [RECOUNT],
  });
  await openCount(app, 'Safe', 'add');
  await increaseQuantity(app, app.describeBill(2000));
  await fillDate(app, '2020-03-14T09:30');
  await captureScreen('count-date');
  await app.pressButton(t('common.done'));
  await captureScreen('count-backdated');
  await app.pressButton(t('common.save'));
  await app.getText(t('count.laterRecount.title')).waitFor();
  await captureScreen('count-before-recount');
});

test('entry dated before a recount that cannot be undone', async ({app, t, captureScreen}) => {
  await launchCount(app, 'add', {
    containers: [{name: 'Safe'}],
    transactions: [RECOUNT, ...SAFE_AND_ENVELOPE.transactions],
  });
  await increaseQuantity(app, app.describeBill(2000));
  await fillDate(app, '2020-03-14T09:30');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.save'));
  await captureScreen('count-before-recount-no-undo', {
    subject: app.getText(t('count.laterRecount.notUndoable')),
  });
});
