import {LONGEST_NAME, LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {test as baseTest} from '../support/test';

const test = baseTest.extend({
  /** Operates Count in the project's language. */
  count: async ({app, t}, provide) => {
    function describeCell(key, kind, value) {
      return t(`count.cell.${key}`, {denomination: t(`common.denomination.${kind}`, {value})});
    }
    await provide({
      async openAction(containerName, action) {
        await app.openContainer(containerName);
        await app.pressButton(t(`containers.actions.${action}`));
      },
      async fillQuantity(kind, value, quantity) {
        await app.fillField(describeCell('quantity', kind, value), String(quantity));
      },
      async fillQuantityAt(index, quantity) {
        await app.page.getByRole('textbox').nth(index).fill(String(quantity));
      },
      increaseQuantity: (kind, value) => app.pressButton(describeCell('increase', kind, value)),
      closeKeyboard: () => app.pressButton(t('common.done')),
      openAmountSheet: () => app.pressButton(new RegExp(`${t('count.amount.title')}$`)),
    });
  },
});

test('add', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger();
  await count.openAction('Home safe', 'add');
  await captureScreen('count-add-empty');
  await count.fillQuantity('coin', '25¢', 4);
  await count.fillQuantity('bill', '$20', 3);
  await captureScreen('count-keyboard');
  await count.closeKeyboard();
  await captureScreen('count-add');
  await app.pressButton(`${t('count.picker.container')}: Home safe`);
  await captureScreen('count-container-picker');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('count.note.add'));
  await app.fillField(t('count.note.label'), 'Birthday money from Aunt Rosa');
  await captureScreen('count-note');
  await count.closeKeyboard();
  await app.pressButton(t('common.cancel'));
  await captureScreen('count-discard');
  await app.launch();
  await app.getText(t('count.draft.title')).waitFor();
  await captureScreen('count-draft-notice');
  await app.pressButton(t('count.draft.resume'));
  await app.pressButton(t('common.save'));
  await captureScreen('count-saved');
});

test('uncommon and custom denominations', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await count.openAction('Safe', 'add');
  await app.pressButton(t('count.showUncommon'));
  await count.fillQuantity('coin', '50¢', '1.5');
  await captureScreen('count-uncommon-invalid');
  await count.closeKeyboard();
  await app.pressButton(t('common.addDenomination.title'));
  await captureScreen('count-add-denomination');
});

test('transfer', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger();
  await count.openAction('Home safe', 'transfer');
  await captureScreen('count-transfer-undecided');
  await app.pressButton(t('count.picker.choose'));
  await captureScreen('count-target-picker');
  await app.pressControl('radio', /^Groceries,/);
  await count.increaseQuantity('bill', '$50');
  await count.fillQuantity('bill', '$10', 8);
  await count.closeKeyboard();
  await captureScreen('count-transfer-over-limit');
});

test('typed amount and change', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger();
  await count.openAction('Groceries', 'remove');
  await count.openAmountSheet();
  await app.fillField(t('count.amount.label'), '5000');
  await app.pressButton(t('count.amount.submit'));
  await captureScreen('count-amount-error');
  await app.fillField(t('count.amount.label'), '12.50');
  await captureScreen('count-amount');
  await app.pressButton(t('count.amount.submit'));
  await captureScreen('count-remove-with-change');
  await app.pressButton(t('count.change.open'));
  await captureScreen('count-change');
  await count.increaseQuantity('coin', '10¢');
  await captureScreen('count-change-mismatch');
});

test('break a bill', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger();
  await app.openContainer('Home safe');
  await app.pressButton(t('common.more'));
  await app.pressButton(new RegExp(`^${t('containers.actions.exchange')},`));
  await count.increaseQuantity('bill', '$50');
  await captureScreen('count-exchange');
  await app.pressButton(t('common.continue'));
  await count.increaseQuantity('bill', '$20');
  await captureScreen('count-exchange-received');
});

test('recount', async ({app, count, captureScreen}) => {
  await app.launchWithLedger();
  await count.openAction('Home safe', 'recount');
  await count.fillQuantity('coin', '25¢', 24);
  await count.fillQuantity('bill', '$20', 23);
  await count.fillQuantity('bill', '$50', 9);
  await count.fillQuantity('bill', '$100', 18);
  await count.closeKeyboard();
  await captureScreen('count-recount');
});

test('recount with hidden amounts', async ({app, count, captureScreen}) => {
  await app.launchWithLedger({...SAFE_AND_ENVELOPE, settings: {areAmountsHidden: true}});
  await count.openAction('Safe', 'recount');
  await count.increaseQuantity('bill', '$20');
  await captureScreen('count-recount-hidden');
});

test('entry dated before a recount', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger({
    containers: [{name: 'Safe'}],
    transactions: [{type: 'recount', targetName: 'Safe', cash: {bill: {2000: 3}}}],
  });
  await count.openAction('Safe', 'add');
  await count.increaseQuantity('bill', '$20');
  await app.pressButton(new RegExp(`^${t('count.date.title')}:`));
  await app.fillField(t('count.date.title'), '2020-03-14T09:30');
  await captureScreen('count-date');
  await app.pressButton(t('common.done'));
  await captureScreen('count-backdated');
  await app.pressButton(t('common.save'));
  await captureScreen('count-before-recount');
});

test('empty states', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger({
    containers: [{name: 'Safe'}],
    transactions: [{type: 'recount', targetName: 'Safe', cash: {}}],
  });
  await count.openAction('Safe', 'remove');
  await captureScreen('count-no-cash');
  await app.pressControl('radio', t('containers.actions.transfer'));
  await captureScreen('count-no-target');
});

for (const [controlName, screenName] of [
  ['suspendStatements', 'count-loading'],
  ['failStatements', 'count-error'],
]) {
  test(screenName, async ({app, t, captureScreen}) => {
    await app.launchWithLedger(SAFE_AND_ENVELOPE);
    await app.openContainer('Safe');
    await app.getButton(t('containers.actions.add')).waitFor();
    await app.callControl(controlName, 'FROM denominations');
    await app.pressButton(t('containers.actions.add'));
    await captureScreen(screenName);
  });
}

test('failed save', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await count.openAction('Safe', 'add');
  await count.increaseQuantity('bill', '$100');
  await app.callControl('failStatements', 'INSERT', 'database or disk is full');
  await app.pressButton(t('common.save'));
  await captureScreen('count-save-failed');
});

for (const currencyCode of ['JPY', 'KWD', 'EUR', 'VND']) {
  test(`${currencyCode} grid`, async ({app, count, captureScreen}) => {
    await app.launchWithLedger({containers: [{name: 'Wallet', currencyCode}]});
    await count.openAction('Wallet', 'add');
    await count.fillQuantityAt(-2, 12);
    await count.fillQuantityAt(0, 3);
    await count.closeKeyboard();
    await captureScreen(`count-${currencyCode.toLowerCase()}`);
  });
}

test('longest names and amounts', async ({app, count, t, captureScreen}) => {
  await app.launchWithLedger(LONGEST_VALUES);
  await count.openAction(LONGEST_NAME, 'add');
  await count.fillQuantityAt(0, 99_999);
  await captureScreen('count-longest-keyboard');
  await count.closeKeyboard();
  await captureScreen('count-longest');
  await app.pressControl('radio', t('containers.actions.transfer'));
  await captureScreen('count-longest-transfer');
});
