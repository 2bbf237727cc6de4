import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {
  BIOMETRIC_LOCKED_LEDGER,
  PIN,
  PIN_LOCKED_LEDGER,
  submitPin,
  submitWrongPins,
  typePin,
  WRONG_PIN,
} from '../support/lockHelpers';
import {test} from '../support/test';

test('PIN lock', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(PIN_LOCKED_LEDGER);
  await captureScreen('lock-pin');
  await typePin(app, '12345678');
  await captureScreen('lock-pin-typed');
  await app.pressButton(t('common.continue'));
  await app.getText(t('errors.wrongPin')).waitFor();
  await captureScreen('lock-pin-wrong');
  await submitWrongPins(app, t, 4);
  await captureScreen('lock-pin-lockout');
  await app.pressButton(t('lock.erase.forgotPin.open'));
  await captureScreen('lock-pin-forgot');
});

test('PIN lock on a full disk', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(PIN_LOCKED_LEDGER);
  await app.callControl('failStatements', 'COMMIT', 'database or disk is full');
  await submitPin(app, t, PIN);
  await captureScreen('lock-pin-full-disk');
});

test('biometric lock', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(BIOMETRIC_LOCKED_LEDGER);
  await app.callControl('configureAuthenticator', {
    biometricResult: 'failed',
    passcodeResult: 'passcodeNotSet',
  });
  await app.launch();
  await captureScreen('lock-biometric-failed');
  await app.pressButton(t('lock.biometric.usePasscode'));
  await captureScreen('lock-biometric-passcode-removed');
});

test('setting a lock', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressButton(new RegExp(`^${t('lock.lockMode')},`));
  await captureScreen('lock-mode');
  await app.callControl('configureAuthenticator', {availability: 'notEnrolled'});
  await app.pressControl('radio', /^PIN,/);
  await captureScreen('lock-new-pin');
  await submitPin(app, t, PIN);
  await captureScreen('lock-new-pin-confirm');
  await submitPin(app, t, WRONG_PIN);
  await captureScreen('lock-new-pin-mismatch');
  await submitPin(app, t, PIN);
  await submitPin(app, t, PIN);
  await captureScreen('lock-mode-biometrics-unavailable');
});

test('unreadable records', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('loseDatabaseKey');
  await app.launch();
  await captureScreen('recovery');
  await app.pressButton(t('common.retry'));
  await captureScreen('recovery-retry-failed');
  await app.pressButton(t('lock.erase.startOver.open'));
  await captureScreen('recovery-start-over');
});

test('database from a newer version', async ({app, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('setSchemaVersion', 1000);
  await app.launch();
  await captureScreen('recovery-newer-database');
});

test('render error', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('failRendering');
  await app.pressControl('tab', t('common.tabs.History'));
  await app.getText(t('lock.crash.title')).waitFor();
  await captureScreen('recovery-render-error');
});
