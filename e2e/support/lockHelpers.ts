import {SAFE_AND_ENVELOPE} from './ledgerSeeds';
import {expect} from './test';

export const PIN = '2468';
export const WRONG_PIN = '1357';

export const PIN_LOCKED_LEDGER = {...SAFE_AND_ENVELOPE, pin: PIN};
export const BIOMETRIC_LOCKED_LEDGER = {...SAFE_AND_ENVELOPE, settings: {lockMode: 'biometric'}};

export async function typePin(app, pin) {
  for (const digit of pin) {
    await app.pressButton(digit);
  }
}

export async function submitPin(app, t, pin) {
  await typePin(app, pin);
  await app.pressButton(t('common.continue'));
  await expect(app.page.locator('[aria-busy=true]')).toHaveCount(0);
}

export async function submitWrongPins(app, t, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await submitPin(app, t, WRONG_PIN);
  }
}
