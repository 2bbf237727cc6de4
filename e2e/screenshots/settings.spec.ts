import {addDenomination, openDenominations, submitFaceValue} from '../support/denominationActions';
import {LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {QUERY_STATES} from '../support/queryStates';
import {test} from '../support/test';

test('settings', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await app.openTab('Settings');
  await captureScreen('settings');
  await app.pressRow(t('settings.appearance.title'));
  await captureScreen('settings-appearance');
  await app.pressButton(t('common.close'));
  await app.pressRow(t('settings.language.title'));
  await captureScreen('settings-language');
});

test('settings after a failed read of the sync state', async ({app, t, captureScreen}) => {
  await app.launchWithControl('failStatements', 'FROM (sync_state|deletion_notices)');
  await app.openTab('Settings');
  await captureScreen('settings-sync-error', {subject: app.getButton(t('common.retry'))});
});

test('about and licenses', async ({app, t, captureScreen}) => {
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton(t('settings.about.title'));
  await captureScreen('about');
  await app.pressButton(t('settings.licenses.title'));
  await captureScreen('about-licenses');
  await app.pressButton('axios, MIT');
  await captureScreen('about-license-detail');
});

test('denominations', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openDenominations(app);
  await captureScreen('denominations');
  await app.pressButton(t('common.addDenomination.title'));
  await submitFaceValue(app, 20);
  await captureScreen('denominations-duplicate', {subject: app.getAlert()});
  await submitFaceValue(app, 500);
  await captureScreen('denominations-custom', {
    subject: app.getText(t('settings.denominations.custom')),
  });
  const denomination = app.describeBill(50000);
  await app.pressButton(t('settings.denominations.remove.open', {denomination}));
  await captureScreen('denominations-remove');
});

test('denominations with the longest value', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(LONGEST_VALUES);
  await openDenominations(app);
  await addDenomination(app, 'bill', 10_000_000_000);
  await captureScreen('denominations-longest', {
    subject: app.getText(t('settings.denominations.custom')),
  });
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`denominations in the ${state} state`, async ({app, t, captureScreen}) => {
    await app.launch();
    await app.callControl(controlName, 'FROM denominations WHERE currency_code');
    await openDenominations(app);
    await captureScreen(`denominations-${state}`, {
      isBusy,
      subject: isBusy ? undefined : app.getText(t('common.loadFailed')),
    });
  });
}
