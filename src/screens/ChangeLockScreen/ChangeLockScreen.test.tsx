import {screen} from '@testing-library/react-native';

import {simulateFullDisk} from '@test/databaseHelpers';
import {
  PIN,
  renderUnlockedApp,
  sendToBackground,
  submitPin,
  submitWrongPins,
  WRONG_PIN,
} from '@test/lockHelpers';
import {pressButton, pressControl} from '@test/renderApp';

const NEW_PIN = '00112233';

async function renderUnlockedSettings(lockMode) {
  const fixture = await renderUnlockedApp(lockMode);
  await pressControl('tab', 'Settings');
  return fixture;
}

async function selectLockMode(name) {
  await pressButton(/^Lock mode,/);
  await pressControl('radio', new RegExp(`^${name},`));
}

describe('without a lock', () => {
  it('sets a PIN that is entered twice, and stays unlocked', async () => {
    await renderUnlockedSettings('none');

    await pressButton('Set PIN');
    await submitPin(PIN);
    await submitPin(PIN);

    expect(await screen.findByRole('button', {name: 'Lock mode, PIN'})).toBeOnTheScreen();
  });

  it('starts again when the two PINs differ', async () => {
    await renderUnlockedSettings('none');

    await pressButton('Set PIN');
    await submitPin(PIN);
    await submitPin(WRONG_PIN);

    expect(screen.getByText('Choose a new PIN')).toBeOnTheScreen();
    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
  });

  it('shows why the PIN was not saved', async () => {
    const {platform} = await renderUnlockedSettings('none');
    simulateFullDisk(platform);

    await pressButton('Set PIN');
    await submitPin(PIN);
    await submitPin(PIN);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it.each([
    ['success', 'biometric'],
    ['failed', 'none'],
    ['passcodeNotSet', 'none'],
  ])('after choosing Biometrics with result %s, has lockMode %s', async (result, lockMode) => {
    const {platform, settingsService} = await renderUnlockedSettings('none');
    platform.deviceAuthenticator.biometricResult = result;

    await selectLockMode('Biometrics');

    expect(await settingsService.getSettings()).toMatchObject({lockMode});
  });
});

describe('with a PIN', () => {
  it('unlocks with the new PIN after a change', async () => {
    const {platform} = await renderUnlockedSettings('pin');

    await pressButton('Change PIN');
    await submitPin(PIN);
    await submitPin(NEW_PIN);
    await submitPin(NEW_PIN);

    await sendToBackground(platform, 61);
    await submitPin(NEW_PIN);
    expect(screen.getByRole('button', {name: 'Change PIN'})).toBeOnTheScreen();
  });

  it('shares its failed attempts with the lock screen', async () => {
    const {platform} = await renderUnlockedSettings('pin');
    await pressButton('Change PIN');

    await submitWrongPins(3);
    await sendToBackground(platform, 61);
    await submitWrongPins(2);

    expect(await screen.findByText('Too many tries. Try again in 0:30')).toBeOnTheScreen();
  });

  it.each([
    ['None', 'none'],
    ['Biometrics', 'biometric'],
  ])('switches to %s after the current PIN', async (name, lockMode) => {
    const {settingsService} = await renderUnlockedSettings('pin');

    await selectLockMode(name);
    await submitPin(PIN);

    expect(await settingsService.getSettings()).toMatchObject({lockMode});
  });

  it('keeps the lock after a wrong PIN', async () => {
    const {settingsService} = await renderUnlockedSettings('pin');

    await selectLockMode('None');
    await submitPin(WRONG_PIN);

    expect(await settingsService.getSettings()).toMatchObject({lockMode: 'pin'});
  });
});

describe('with biometrics', () => {
  it.each([
    ['success', 'none'],
    ['cancelled', 'biometric'],
  ])('after choosing None with result %s, has lockMode %s', async (result, lockMode) => {
    const {platform, settingsService} = await renderUnlockedSettings('biometric');
    platform.deviceAuthenticator.biometricResult = result;

    await selectLockMode('None');

    expect(await settingsService.getSettings()).toMatchObject({lockMode});
  });
});
