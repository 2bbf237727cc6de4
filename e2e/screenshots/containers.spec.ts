import {confirmDeletion, dragFirstRow, openEditForm} from '../support/containerActions';
import {LONGEST_NAME, LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {QUERY_STATES} from '../support/queryStates';
import {test} from '../support/test';

/** "Vacation" has reached its goal, and "Emptied" holds nothing. */
const FOUR_CURRENCIES = {
  containers: [
    {name: 'Vacation', icon: 'airplane', color: 'teal', goalMinor: 20_000},
    {name: 'Wallet', icon: 'wallet-outline', color: 'rose', currencyCode: 'EUR'},
    {name: 'Tokyo', icon: 'email-outline', color: 'amber', currencyCode: 'JPY'},
    {name: 'Emptied', currencyCode: 'GBP'},
  ],
  transactions: [
    {type: 'add', targetName: 'Vacation', cash: {bill: {5000: 5}}},
    {type: 'add', targetName: 'Wallet', cash: {bill: {2000: 4}, coin: {50: 3}}},
    {type: 'add', targetName: 'Tokyo', cash: {bill: {10000: 12}}},
    {type: 'add', targetName: 'Emptied', cash: {bill: {1000: 1}}},
    {type: 'remove', sourceName: 'Emptied', cash: {bill: {1000: 1}}},
  ],
};

test('first run', async ({app, t, captureScreen}) => {
  await app.launch();
  await captureScreen('containers-empty');
  await app.pressButton(t('containers.restore.open'));
  await captureScreen('containers-restore');
});

test('containers', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await captureScreen('containers');
  await app.pressButton(t('containers.hideAmounts'));
  await app.getButton(t('containers.showAmounts')).waitFor();
  await captureScreen('containers-hidden');
  await app.pressRow('Home safe');
  await captureScreen('container-detail-hidden');
});

test('four currencies and a reached goal', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(FOUR_CURRENCIES);
  await captureScreen('containers-currencies');
  await dragFirstRow(app, 30);
  await captureScreen('containers-dragging');
  await app.page.mouse.up();
  await app.waitUntilStable();
  await app.pressRow('Emptied');
  await captureScreen('container-detail-emptied', {
    subject: app.getText(t('containers.detail.noHoldings')),
  });
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`containers in the ${state} state`, async ({app, captureScreen}) => {
    await app.launchWithControl(controlName, 'AS minSignedCount');
    await captureScreen(`containers-${state}`, {isBusy});
  });
}

test('long container list', async ({app, captureScreen}) => {
  const envelopes = Array.from({length: 12}, (_, index) => ({name: `Week ${index + 1}`}));
  await app.launchWithLedger({
    ...SAFE_AND_ENVELOPE,
    containers: [...SAFE_AND_ENVELOPE.containers, ...envelopes],
  });
  await captureScreen('containers-long-list');
});

test('longest names and amounts', async ({app, captureScreen}) => {
  await app.launchWithLedger(LONGEST_VALUES);
  await captureScreen('containers-longest');
  await app.pressRow(LONGEST_NAME);
  await captureScreen('container-detail-longest');
});

test('container detail', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await app.pressRow('Home safe');
  await captureScreen('container-detail');
  await captureScreen('container-detail-coins', {
    subject: app.page.getByLabel(app.describeCoin(25)),
  });
  await app.pressButton(t('common.more'));
  await captureScreen('container-detail-more');
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`container detail in the ${state} state`, async ({app, captureScreen}) => {
    await app.launchWithLedger(SAFE_AND_ENVELOPE);
    await app.callControl(controlName, 'FROM holdings');
    await app.pressRow('Safe');
    await captureScreen(`container-detail-${state}`, {isBusy});
  });
}

test('new container', async ({app, t, captureScreen}) => {
  await app.launch();
  await app.pressButton(t('containers.create'));
  await app.fillField(t('containers.form.goal'), 1.505);
  await app.pressButton(t('containers.create'));
  await app.getAlert().waitFor();
  await captureScreen('container-form-errors');
  await app.fillField(t('containers.form.goal'), 1500);
  await app.pressControl('radio', t('containers.icons.airplane'));
  await app.pressControl('radio', t('containers.colors.teal'));
  await app.fillField(t('containers.form.name'), 'Vacation');
  await captureScreen('container-form');
  await app.pressButton(t('common.cancel'));
  await captureScreen('container-form-discard');
  await app.pressButton(t('common.discard.cancel'));
  await app.pressRow(t('common.currencyPicker.title'));
  await captureScreen('container-form-currency');
  await app.fillField(t('common.currencyPicker.search'), 'doubloon');
  await captureScreen('container-form-currency-no-match');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('containers.create'));
  await app.getText(t('containers.detail.emptyTitle')).waitFor();
  await captureScreen('container-detail-empty');
});

test('edit container', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openEditForm(app, 'Safe');
  await captureScreen('container-form-edit');
  await app.pressButton(t('containers.delete.open'));
  await captureScreen('container-form-delete');
  await confirmDeletion(app);
  await app.getText(t('containers.delete.done', {name: 'Safe'})).waitFor();
  await captureScreen('containers-toast');
});
