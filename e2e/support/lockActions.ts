import {SAFE_AND_ENVELOPE} from './ledgerSeeds';

export const PIN = '2468';
export const WRONG_PIN = '1357';

export const PIN_LOCKED_LEDGER = {...SAFE_AND_ENVELOPE, pin: PIN};
export const BIOMETRIC_LOCKED_LEDGER = {...SAFE_AND_ENVELOPE, settings: {lockMode: 'biometric'}};

export async function typePin(app, pin) {
  for (const digit of pin) {
    await app.pressButton(digit);
  }
}

export async function submitPin(app, pin) {
  await typePin(app, pin);
  await app.pressButton(app.t('common.continue'));
  await app.waitUntilIdle();
}

export async function submitWrongPins(app, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await submitPin(app, WRONG_PIN);
  }
}
