import {
  closeKeyboard,
  fillNote,
  fillQuantity,
  increaseQuantity,
  launchCount,
  openChange,
  openCount,
} from '../support/countActions';
import {LONGEST_NAME, LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {DISK_FULL_MESSAGE, QUERY_STATES} from '../support/queryStates';
import {test} from '../support/test';

function fillQuantityAt(app, index, quantity) {
  return app.page.getByRole('textbox').nth(index).fill(String(quantity));
}

/** The cell around the status text of an invalid quantity. */
function getInvalidCell(app, statusText) {
  return app.page.getByRole('alert').filter({hasText: statusText}).first().locator('../..');
}

test('add', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openCount(app, 'Home safe', 'add');
  await captureScreen('count-add-empty');
  await fillQuantity(app, app.describeCoin(25), 4);
  await fillQuantity(app, app.describeBill(2000), 3);
  await captureScreen('count-keyboard');
  await closeKeyboard(app);
  await captureScreen('count-add');
  await app.pressButton(`${t('count.picker.container')}: Home safe`);
  await captureScreen('count-container-picker');
  await app.pressButton(t('common.close'));
  await fillNote(app, 'A note that is too long. '.repeat(21));
  await captureScreen('count-note-too-long');
  await app.fillField(t('common.note.label'), 'Birthday money from Aunt Rosa');
  await captureScreen('count-note');
  await closeKeyboard(app);
  await app.pressButton(t('common.cancel'));
  await captureScreen('count-discard');
  await app.waitUntilStored('Aunt Rosa');
  await app.launch();
  await app.getText(t('count.draft.title')).waitFor();
  await captureScreen('count-draft-notice');
  await app.pressButton(t('count.draft.discard'));
  await captureScreen('count-draft-discard');
  await app.pressButton(t('count.draft.keep'));
  await app.pressButton(t('count.draft.resume'));
  await app.pressButton(t('common.save'));
  await app.getButton(t('count.saved.addAnother')).waitFor();
  await captureScreen('count-saved');
});

test('uncommon and custom denominations', async ({app, t, captureScreen}) => {
  await launchCount(app, 'add');
  await app.pressButton(t('count.showUncommon'));
  await fillQuantity(app, app.describeCoin(50), 1.5);
  await captureScreen('count-uncommon-invalid', {
    subject: getInvalidCell(app, t('count.cell.quantityNotWhole')),
  });
  await closeKeyboard(app);
  await app.pressButton(t('common.addDenomination.title'));
  await captureScreen('count-add-denomination');
});

test('transfer', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openCount(app, 'Home safe', 'transfer');
  await captureScreen('count-transfer-undecided');
  await app.pressButton(t('count.picker.choose'));
  await captureScreen('count-target-picker');
  await app.pressControl('radio', /^Groceries,/);
  await increaseQuantity(app, app.describeBill(5000));
  await fillQuantity(app, app.describeBill(1000), 8);
  await captureScreen('count-transfer-keyboard');
  await closeKeyboard(app);
  await captureScreen('count-transfer-over-limit', {
    subject: getInvalidCell(app, t('count.cell.onlyAvailable', {quantity: 7})),
  });
});

test('empty states', async ({app, t, captureScreen}) => {
  await app.launchWithLedger({
    containers: [{name: 'Safe'}],
    transactions: [{type: 'recount', targetName: 'Safe', cash: {}}],
  });
  await openCount(app, 'Safe', 'remove');
  await captureScreen('count-no-cash');
  await app.pressControl('radio', t('containers.actions.transfer'));
  await captureScreen('count-no-target');
  await app.pressControl('radio', t('containers.actions.add'));
  await increaseQuantity(app, app.describeBill(2000));
  await openChange(app);
  await captureScreen('count-no-change');
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`count in the ${state} state`, async ({app, t, captureScreen}) => {
    await app.launchWithLedger(SAFE_AND_ENVELOPE);
    await app.pressRow('Safe');
    await app.getButton(t('containers.actions.add')).waitFor();
    await app.callControl(controlName, 'FROM denominations');
    await app.pressButton(t('containers.actions.add'));
    await captureScreen(`count-${state}`, {isBusy});
  });
}

test('failed save', async ({app, t, captureScreen}) => {
  await launchCount(app, 'add');
  await increaseQuantity(app, app.describeBill(10000));
  await app.callControl('failStatements', 'INSERT', DISK_FULL_MESSAGE);
  await app.pressButton(t('common.save'));
  await app.getText(t('errors.storageFull')).waitFor();
  await captureScreen('count-save-failed');
});

for (const currencyCode of ['JPY', 'KWD', 'EUR', 'VND']) {
  test(`${currencyCode} grid`, async ({app, captureScreen}) => {
    await app.launchWithLedger({containers: [{name: 'Wallet', currencyCode}]});
    await openCount(app, 'Wallet', 'add');
    await fillQuantityAt(app, -2, 12);
    await fillQuantityAt(app, 0, 3);
    await closeKeyboard(app);
    await captureScreen(`count-${currencyCode.toLowerCase()}`);
  });
}

test('longest names and amounts', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(LONGEST_VALUES);
  await openCount(app, LONGEST_NAME, 'add');
  await fillQuantityAt(app, 0, 99_999);
  await captureScreen('count-longest-keyboard');
  await closeKeyboard(app);
  await captureScreen('count-longest');
  await app.pressControl('radio', t('containers.actions.transfer'));
  await captureScreen('count-longest-transfer');
});
