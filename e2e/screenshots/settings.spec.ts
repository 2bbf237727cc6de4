import {LONGEST_VALUES} from '../support/ledgerSeeds';
import {test} from '../support/test';

async function openDenominations(app, t) {
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressButton(t('settings.denominations.title'));
}

async function submitValue(app, t, text) {
  await app.fillField(t('common.addDenomination.value'), text);
  await app.pressButton(t('common.addDenomination.submit'));
}

test('settings', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await app.pressControl('tab', t('common.tabs.Settings'));
  await captureScreen('settings');
  await app.pressButton(new RegExp(`^${t('settings.appearance.title')},`));
  await captureScreen('settings-appearance');
  await app.pressButton(t('common.close'));
  await app.pressButton(new RegExp(`^${t('settings.language.title')},`));
  await captureScreen('settings-language');
});

test('about and licenses', async ({app, t, captureScreen}) => {
  await app.launch();
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressButton(t('settings.about.title'));
  await captureScreen('about');
  await app.pressButton(t('settings.licenses.title'));
  await captureScreen('about-licenses');
  await app.pressButton('axios, MIT');
  await captureScreen('about-license-detail');
});

test('denominations', async ({app, t, captureScreen}) => {
  await app.launch();
  await openDenominations(app, t);
  await captureScreen('denominations');
  await app.pressButton(t('common.addDenomination.title'));
  await submitValue(app, t, '20');
  await captureScreen('denominations-duplicate');
  await submitValue(app, t, '500');
  await captureScreen('denominations-custom');
  const denomination = t('common.denomination.bill', {value: '$500'});
  await app.pressButton(t('settings.denominations.remove.open', {denomination}));
  await captureScreen('denominations-remove');
});

test('denominations with the longest value', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(LONGEST_VALUES);
  await openDenominations(app, t);
  await app.pressButton(t('common.addDenomination.title'));
  await submitValue(app, t, '10000000000');
  await app.getText(t('settings.denominations.custom')).scrollIntoViewIfNeeded();
  await captureScreen('denominations-longest');
});

for (const [state, controlName] of [
  ['loading', 'suspendStatements'],
  ['error', 'failStatements'],
]) {
  test(`denominations in the ${state} state`, async ({app, t, captureScreen}) => {
    await app.launch();
    await app.callControl(controlName, 'FROM denominations WHERE currency_code');
    await openDenominations(app, t);
    await captureScreen(`denominations-${state}`);
  });
}
