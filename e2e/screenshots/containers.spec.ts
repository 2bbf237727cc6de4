import {LONGEST_NAME, LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {test} from '../support/test';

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
  await captureScreen('containers-hidden');
  await app.openContainer('Home safe');
  await captureScreen('container-detail-hidden');
});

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
  await app.openContainer(LONGEST_NAME);
  await captureScreen('container-detail-longest');
});

test('container detail', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await app.openContainer('Home safe');
  await captureScreen('container-detail');
  await app.pressButton(t('common.more'));
  await captureScreen('container-detail-more');
});

test('container detail while loading', async ({app, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.getText('Safe').waitFor();
  await app.callControl('suspendStatements', 'FROM holdings');
  await app.openContainer('Safe');
  await captureScreen('container-detail-loading');
});

test('container detail after a failed read', async ({app, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.getText('Safe').waitFor();
  await app.callControl('failStatements', 'FROM holdings');
  await app.openContainer('Safe');
  await captureScreen('container-detail-error');
});

test('new container', async ({app, t, captureScreen}) => {
  await app.launch();
  await app.pressButton(t('containers.create'));
  await app.fillField(t('containers.form.goal'), '1.505');
  await app.pressButton(t('containers.create'));
  await captureScreen('container-form-errors');
  await app.fillField(t('containers.form.goal'), '1500');
  await app.pressControl('radio', t('containers.icons.airplane'));
  await app.pressControl('radio', t('containers.colors.teal'));
  await app.fillField(t('containers.form.name'), 'Vacation');
  await captureScreen('container-form');
  await app.pressButton(t('common.cancel'));
  await captureScreen('container-form-discard');
  await app.pressButton(t('common.discard.cancel'));
  await app.pressButton(new RegExp(`^${t('common.currencyPicker.title')},`));
  await captureScreen('container-form-currency');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('containers.create'));
  await captureScreen('container-detail-empty');
});

test('edit container', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.openContainer('Safe');
  await app.pressButton(t('common.edit'));
  await captureScreen('container-form-edit');
  await app.pressButton(t('containers.delete.open'));
  await captureScreen('container-form-delete');
  const word = t('containers.delete.confirmationWord');
  await app.fillField(t('common.typeToConfirm', {word}), word);
  await app.pressButton(t('common.delete'));
  await captureScreen('containers-toast');
});
