import {openMenuAction} from './support/containerActions';
import {
  enterAmount,
  fillDate,
  fillQuantities,
  getFooter,
  launchCount,
  openChange,
} from './support/countActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

test('a payment with change is one entry', async ({app}) => {
  await launchCount(app, 'remove');

  await app.pressButton('Increase $20 bills');
  await openChange(app);
  await fillQuantities(app, {'$5 bills': 1, '$1 bills': 2, '25¢ coins': 2});
  await app.pressButton('Save');

  await app.pressButton('History');
  await expect(app.getButton(/^Cash removed, −\$12\.50,/)).toBeVisible();
});

test('a typed amount stays fixed when other cash is paid', async ({app}) => {
  await launchCount(app, 'remove');
  await enterAmount(app, '20.50');

  await app.pressButton('Increase $20 bills');

  await expect(getFooter(app)).toContainText('Paid $40.00 · change $19.50');
  await app.pressButton('Save');
  await expect(app.getText('$40.50')).toBeVisible();
});

test('a bill is broken once both sides match', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openMenuAction(app, 'Safe', 'exchange');
  await app.pressButton('Increase $20 bills');
  await app.pressButton('Continue');

  await app.pressButton('Increase $10 bills');
  await expect(app.getButton('Save')).toBeDisabled();
  await app.pressButton('Increase $10 bills');
  await app.pressButton('Save');

  await expect(app.getField('$10 bills, quantity 2, $20.00')).toBeVisible();
  await expect(app.getText('$61.00')).toBeVisible();
});

test('a removal over the limit is saved after a recount', async ({app}) => {
  await launchCount(app, 'remove');
  await fillQuantities(app, {'$20 bills': 4});

  await app.pressButton('Recount');
  await app.getText('Recorded 3').waitFor();
  await app.pressButton('Increase $20 bills');
  await app.pressButton('Save');
  await expect(getFooter(app)).toContainText('New total $1.00');
  await app.pressButton('Save');

  await expect(app.getText('Removed $80.00 from Safe')).toBeVisible();
});

test('an entry dated before a recount replaces that recount', async ({app}) => {
  await launchCount(app, 'add', {
    containers: [{name: 'Safe'}],
    transactions: [{type: 'recount', targetName: 'Safe', cash: {bill: {2000: 1}}}],
  });
  await app.pressButton('Increase $20 bills');
  await fillDate(app, '2020-03-14T09:30');
  await app.pressButton('Done');

  await app.pressButton('Save');
  await app.pressButton('Undo the recount');
  await expect(getFooter(app)).toContainText('New total $20.00');
  await app.pressButton('Save');

  await expect(app.getField('$20 bills, quantity 1, $20.00')).toBeVisible();
});

test('an unfinished count is offered after a relaunch', async ({app}) => {
  await launchCount(app, 'add');
  await fillQuantities(app, {'$10 bills': 5});
  await app.waitUntilStored('INTO drafts');

  await app.launch();
  await expect(app.getButton('Safe, $61.00')).toBeVisible();
  await app.pressButton('Continue counting');
  await app.pressButton('Save');

  await expect(app.getButton('Safe, $111.00')).toBeVisible();
  await expect(app.getText('Unfinished count')).toBeHidden();
});
