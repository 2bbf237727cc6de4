import {screen} from '@testing-library/react-native';

import {renderUnlockedApp, sendToBackground} from '@test/lockHelpers';
import {pressButton, pressControl} from '@test/renderApp';

async function renderLockModeScreen(authenticatorOverrides) {
  const {platform} = await renderUnlockedApp('none');
  Object.assign(platform.deviceAuthenticator, authenticatorOverrides);
  await pressControl('tab', 'Settings');
  await pressButton('Lock mode, None');
  return platform;
}

it('marks the current mode', async () => {
  await renderLockModeScreen({});

  expect(screen.getByRole('radio', {name: /^None,/})).toBeChecked();
});

it.each([
  ['noHardware', /no face or fingerprint sensor/],
  ['notEnrolled', /Add your face or a fingerprint/],
  ['permissionDenied', /Allow Cashfold to use biometrics/],
  ['passcodeNotSet', /Set a passcode/],
  ['unsupportedSystemVersion', /Android 11 or later/],
])('disables Biometrics with the reason for %s', async (availability, expectedReason) => {
  await renderLockModeScreen({availability});

  expect(screen.getByRole('radio', {name: /^Biometrics,/})).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('still offers a PIN when the availability check rejects', async () => {
  await renderLockModeScreen({getBiometricAvailability: () => Promise.reject(new Error())});

  expect(screen.getByText(/sensor didn’t respond/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /^PIN,/})).toBeEnabled();
});

it('enables Biometrics on return from enrolling in the system settings', async () => {
  const platform = await renderLockModeScreen({availability: 'notEnrolled'});
  platform.deviceAuthenticator.availability = 'available';

  await sendToBackground(platform, 20);

  expect(screen.getByRole('radio', {name: /^Biometrics,/})).toBeEnabled();
});
