import {fireEvent, screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from './builders';
import {createLedgerFixture} from './ledgerFixture';
import {flushUpdates, pressButton, renderApp} from './renderApp';
import {emitLifecycleState} from './screenHelpers';

export const PIN = '2468';
export const WRONG_PIN = '1357';

/** "Safe" holds $61.00 behind a lock. In PIN mode, the PIN is `PIN`. */
export async function createLockFixture(lockMode) {
  const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  const {lockService} = fixture;
  await (lockMode === 'pin' ? lockService.setPin(PIN) : lockService.setLockMode(lockMode));
  return fixture;
}

export async function renderUnlockedApp(lockMode) {
  const fixture = await createLockFixture(lockMode);
  const app = await renderApp(fixture.platform);
  if (lockMode === 'pin') {
    await submitPin(PIN);
  }
  await screen.findByText('Safe');
  return {...fixture, app};
}

export async function typePin(pin) {
  for (const digit of pin) {
    fireEvent.press(await screen.findByLabelText(digit));
  }
}

export async function submitPin(pin) {
  await typePin(pin);
  await pressButton('Continue');
  // bcryptjs works in slices on the real event loop, so its duration in fake time varies.
  while (screen.queryByRole('button', {busy: true}) !== null) {
    await flushUpdates();
  }
  await flushUpdates();
}

export async function submitWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await submitPin(WRONG_PIN);
  }
}

export async function sendToBackground(platform, durationSeconds) {
  await emitLifecycleState(platform, 'background');
  platform.clock.advanceTime(durationSeconds * 1000);
  await emitLifecycleState(platform, 'active');
}
