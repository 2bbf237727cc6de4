import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {
  BIOMETRIC_LOCKED_LEDGER,
  PIN,
  PIN_LOCKED_LEDGER,
  submitPin,
  submitWrongPins,
} from './support/lockActions';
import {expect, test} from './support/test';

test('acceptance 9: five wrong PINs disable input for 30 s with a countdown', async ({app}) => {
  await app.page.clock.setFixedTime('2027-01-08T09:41:00Z');
  await app.launchWithLedger(PIN_LOCKED_LEDGER);

  await submitWrongPins(app, 5);
  await expect(app.getText('Too many tries. Try again in 0:30')).toBeVisible();

  await app.page.clock.setFixedTime('2027-01-08T09:41:29Z');
  await expect(app.getText('Too many tries. Try again in 0:01')).toBeVisible();
  await expect(app.page.getByRole('button', {name: /^\d$/, disabled: true})).toHaveCount(10);

  await app.page.clock.setFixedTime('2027-01-08T09:41:30Z');
  await submitPin(app, PIN);
  await expect(app.getButton('Safe, $61.00')).toBeVisible();
});

test('a new PIN locks the app after 61 seconds in the background', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.openTab('Settings');
  await app.pressButton('Set PIN');
  await submitPin(app, PIN);
  await submitPin(app, PIN);
  await app.openTab('Containers');

  await app.callControl('sendToBackground', 61);

  await expect(app.getText('Enter your PIN')).toBeVisible();
  await expect(app.getText('Safe')).toBeHidden();
});

test('the device passcode unlocks after biometrics fail', async ({app}) => {
  await app.launchWithLedger(BIOMETRIC_LOCKED_LEDGER);
  await app.callControl('configureAuthenticator', {biometricResult: 'failed'});
  await app.launch();

  await app.pressButton('Use device passcode');

  await expect(app.getButton('Safe, $61.00')).toBeVisible();
});
