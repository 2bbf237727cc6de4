import {openMenuAction} from '../support/containerActions';
import {
  increaseQuantity,
  launchCount,
  openAmountSheet,
  openChange,
  openCount,
  submitAmount,
} from '../support/countActions';
import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {test} from '../support/test';

const ENVELOPE_WITH_CHANGE = {
  ...SAFE_AND_ENVELOPE,
  transactions: [
    ...SAFE_AND_ENVELOPE.transactions,
    {type: 'add', targetName: 'Envelope', cash: {bill: {500: 2, 100: 6}}},
  ],
};

test('typed amount and change', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openCount(app, 'Groceries', 'remove');
  await openAmountSheet(app);
  await submitAmount(app, 5000);
  await captureScreen('count-amount-error');
  await app.fillField(t('count.amount.label'), 12.5);
  await captureScreen('count-amount');
  await app.pressButton(t('count.amount.submit'));
  await captureScreen('count-remove-with-change');
  await app.pressButton(t('count.change.open'));
  await captureScreen('count-change');
  await increaseQuantity(app, app.describeCoin(10));
  await captureScreen('count-change-mismatch');
});

test('sale with change', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openCount(app, 'Market till', 'add');
  await openAmountSheet(app);
  await captureScreen('count-amount-add');
  await submitAmount(app, 12.5);
  await openAmountSheet(app);
  await captureScreen('count-amount-clear', {subject: app.getButton(t('count.amount.clear'))});
  await app.pressButton(t('common.close'));
  await increaseQuantity(app, app.describeBill(2000));
  await openChange(app);
  await captureScreen('count-change-given');
});

test('transfer with change', async ({app, t, captureScreen}) => {
  await launchCount(app, 'transfer', ENVELOPE_WITH_CHANGE);
  await openAmountSheet(app);
  await app.pressControl('radio', t('count.amount.leaveBehind'));
  await app.fillField(t('count.amount.label'), 21);
  await captureScreen('count-amount-leave-behind');
  await app.pressButton(t('count.amount.submit'));
  await captureScreen('count-leave-behind');
  await openChange(app);
  await increaseQuantity(app, app.describeBill(500));
  await captureScreen('count-change-transfer');
});

test('break a bill', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openMenuAction(app, 'Home safe', 'exchange');
  await increaseQuantity(app, app.describeBill(5000));
  await captureScreen('count-exchange');
  await app.pressButton(t('common.continue'));
  await increaseQuantity(app, app.describeBill(2000));
  await captureScreen('count-exchange-received');
});
