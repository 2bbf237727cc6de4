import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {
  BIOMETRIC_LOCKED_LEDGER,
  PIN,
  PIN_LOCKED_LEDGER,
  submitPin,
  submitWrongPins,
  typePin,
  WRONG_PIN,
} from '../support/lockActions';
import {DISK_FULL_MESSAGE} from '../support/queryStates';
import {test} from '../support/test';

test('PIN lock', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(PIN_LOCKED_LEDGER);
  await captureScreen('lock-pin');
  await typePin(app, '12345678');
  await captureScreen('lock-pin-typed');
  await app.pressButton(t('common.continue'));
  await app.getText(t('errors.wrongPin')).waitFor();
  await captureScreen('lock-pin-wrong');
  await submitWrongPins(app, 4);
  await captureScreen('lock-pin-lockout');
  await app.pressButton(t('recovery.erase.forgotPin.open'));
  await captureScreen('lock-pin-forgot');
});

test('privacy cover', async ({app, captureScreen}) => {
  await app.launchWithLedger(PIN_LOCKED_LEDGER);
  await submitPin(app, PIN);
  await app.getText('Safe').waitFor();
  await app.callControl('enterBackground');
  await captureScreen('lock-privacy-cover');
});

test('PIN lock on a full disk', async ({app, captureScreen}) => {
  await app.launchWithLedger(PIN_LOCKED_LEDGER);
  await app.callControl('failStatements', 'COMMIT', DISK_FULL_MESSAGE);
  await submitPin(app, PIN);
  await captureScreen('lock-pin-full-disk');
});

test('biometric lock', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(BIOMETRIC_LOCKED_LEDGER);
  await app.callControl('configureAuthenticator', {
    biometricResult: 'failed',
    passcodeResult: 'passcodeNotSet',
  });
  await app.launch();
  await app.getText(t('lock.biometric.failed')).waitFor();
  await captureScreen('lock-biometric-failed');
  await app.pressButton(t('lock.biometric.usePasscode'));
  await captureScreen('lock-biometric-passcode-removed');
});

test('setting a lock', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.openTab('Settings');
  await app.pressRow(t('lock.lockMode'));
  await captureScreen('lock-mode');
  await app.callControl('configureAuthenticator', {availability: 'notEnrolled'});
  await app.pressControl('radio', /^PIN,/);
  await captureScreen('lock-new-pin');
  await submitPin(app, PIN);
  await captureScreen('lock-new-pin-confirm');
  await submitPin(app, WRONG_PIN);
  await captureScreen('lock-new-pin-mismatch');
  await submitPin(app, PIN);
  await submitPin(app, PIN);
  await app.getText(t('lock.availability.title')).waitFor();
  await captureScreen('lock-mode-biometrics-unavailable');
  await app.pressRow(t('lock.modes.none.name'), 'radio');
  await app.getText(t('lock.modes.pin.saved')).waitFor({state: 'hidden'});
  await captureScreen('lock-current-pin');
});

test('setting and leaving the biometric lock', async ({app, t, captureScreen}) => {
  await app.launch();
  await app.callControl('configureAuthenticator', {biometricResult: 'cancelled'});
  await app.openTab('Settings');
  await app.pressRow(t('lock.lockMode'));
  await app.pressRow(t('lock.modes.biometric.name'), 'radio');
  await captureScreen('lock-biometric-enable');
  await app.pressButton(t('lock.biometric.usePasscode'));
  await app.getText(t('lock.status.on.message')).waitFor();
  await app.pressRow(t('lock.modes.none.name'), 'radio');
  await app.getText(t('lock.modes.biometric.saved')).waitFor({state: 'hidden'});
  await captureScreen('lock-biometric-confirm');
});
