import {Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {NativeDeviceAuthenticator} from './NativeDeviceAuthenticator';

jest.mock('react-native-biometrics', () => jest.fn());
jest.mock('react-native-keychain', () => require('@test/platform/mockKeychain'));

const PROMPT = {title: 'Unlock Cashfold', cancelLabel: 'Cancel'};
const authenticator = new NativeDeviceAuthenticator();
const isSensorAvailable = jest.fn();
const simplePrompt = jest.fn();

function mockAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** With a passcode set, the library reports "available" whenever device credentials are allowed. */
function mockBiometricError(error) {
  isSensorAvailable.mockImplementation(async ({allowDeviceCredentials}) =>
    allowDeviceCredentials ? {available: true} : {available: false, error},
  );
}

function formatIosError(code) {
  return `Error Domain=com.apple.LocalAuthentication Code=${code} "Description"`;
}

beforeEach(() => {
  ReactNativeBiometrics.mockImplementation(options => ({
    isSensorAvailable: () => isSensorAvailable(options),
    simplePrompt,
  }));
  isSensorAvailable.mockResolvedValue({available: true});
  simplePrompt.mockResolvedValue({success: true});
  isPasscodeAuthAvailable.mockResolvedValue(true);
  getGenericPassword.mockResolvedValue({storage: 'keychain'});
});

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('getBiometricAvailability', () => {
  it('reports an enrolled sensor as available', async () => {
    await expect(authenticator.getBiometricAvailability()).resolves.toBe('available');
  });

  it.each([
    [-6, 'permissionDenied'],
    [-7, 'notEnrolled'],
    [-8, 'available'],
  ])('reports the iOS error %i as %s', async (code, expected) => {
    mockBiometricError(formatIosError(code));

    await expect(authenticator.getBiometricAvailability()).resolves.toBe(expected);
  });

  it.each([
    ['BIOMETRIC_ERROR_NONE_ENROLLED', 'notEnrolled'],
    ['BIOMETRIC_ERROR_NO_HARDWARE', 'noHardware'],
    [undefined, 'noHardware'],
  ])('reports the Android error %s as %s', async (error, expected) => {
    mockAndroid(30);
    mockBiometricError(error);

    await expect(authenticator.getBiometricAvailability()).resolves.toBe(expected);
  });

  it('reports Android API 29 as unsupported', async () => {
    mockAndroid(29);

    const availability = await authenticator.getBiometricAvailability();

    expect(availability).toBe('unsupportedSystemVersion');
  });
});

describe.each(['getBiometricAvailability', 'promptBiometrics', 'promptDevicePasscode'])(
  '%s without a device passcode',
  methodName => {
    it('reports passcodeNotSet on iOS', async () => {
      isSensorAvailable.mockResolvedValue({available: false, error: formatIosError(-5)});

      await expect(authenticator[methodName](PROMPT)).resolves.toBe('passcodeNotSet');
    });

    it('reports passcodeNotSet on Android', async () => {
      mockAndroid(30);
      isPasscodeAuthAvailable.mockResolvedValue(false);

      await expect(authenticator[methodName](PROMPT)).resolves.toBe('passcodeNotSet');
    });
  },
);

describe.each(['promptBiometrics', 'promptDevicePasscode'])('%s preconditions', methodName => {
  it('fails on Android API 29, where the library reports no passcode even when one is set', async () => {
    mockAndroid(29);
    isPasscodeAuthAvailable.mockResolvedValue(false);

    await expect(authenticator[methodName](PROMPT)).resolves.toBe('failed');
  });

  it('does not report another iOS error as a missing passcode', async () => {
    isPasscodeAuthAvailable.mockResolvedValue(false);
    isSensorAvailable.mockResolvedValue({available: false, error: formatIosError(-1004)});
    simplePrompt.mockRejectedValue({code: 'biometric_error'});
    setGenericPassword.mockRejectedValue({code: 'E_AUTH_INTERACTION_NOT_ALLOWED'});

    await expect(authenticator[methodName](PROMPT)).resolves.toBe('failed');
  });

  it('fails when the passcode check rejects', async () => {
    mockAndroid(30);
    isPasscodeAuthAvailable.mockRejectedValue({code: 'E_INTERNAL_ERROR'});

    await expect(authenticator[methodName](PROMPT)).resolves.toBe('failed');
  });
});

describe('promptBiometrics', () => {
  it.each([
    [{success: true}, 'success'],
    [{success: false, error: 'User cancellation'}, 'cancelled'],
  ])('reports %j as %s', async (result, expected) => {
    simplePrompt.mockResolvedValue(result);

    await expect(authenticator.promptBiometrics(PROMPT)).resolves.toBe(expected);
  });

  it('fails when the prompt rejects', async () => {
    simplePrompt.mockRejectedValue({code: 'Demasiados intentos'});

    await expect(authenticator.promptBiometrics(PROMPT)).resolves.toBe('failed');
  });

  it('shows the given text', async () => {
    await authenticator.promptBiometrics({title: 'Desbloquear', cancelLabel: 'Cancelar'});

    expect(simplePrompt).toHaveBeenCalledWith({
      promptMessage: 'Desbloquear',
      cancelButtonText: 'Cancelar',
    });
  });
});

describe('promptDevicePasscode', () => {
  it.each([
    [{storage: 'keychain'}, 'success'],
    [{storage: 'KeystoreAESGCM'}, 'success'],
    [{storage: 'KeystoreAESGCM_NoAuth'}, 'failed'],
    [false, 'failed'],
  ])('reports the read result %j as %s', async (result, expected) => {
    getGenericPassword.mockResolvedValue(result);

    await expect(authenticator.promptDevicePasscode(PROMPT)).resolves.toBe(expected);
  });

  it('protects the item with the device passcode', async () => {
    await authenticator.promptDevicePasscode(PROMPT);

    expect(setGenericPassword.mock.lastCall[2]).toEqual({
      service: 'app.cashfold.devicePasscode',
      accessControl: 'DevicePasscode',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
      authenticationPrompt: {title: 'Unlock Cashfold', cancel: 'Cancel'},
    });
  });

  it('replaces an item whose key was invalidated', async () => {
    setGenericPassword.mockRejectedValue({code: 'E_AUTH_INVALIDATED'});
    resetGenericPassword.mockImplementation(async () => setGenericPassword.mockReset());

    await expect(authenticator.promptDevicePasscode(PROMPT)).resolves.toBe('success');
  });

  describe.each([
    ['write', setGenericPassword],
    ['read', getGenericPassword],
  ])('when the %s rejects', (_operationName, operation) => {
    it.each([
      ['E_AUTH_CANCELED', 'cancelled'],
      ['E_AUTH_ERROR', 'failed'],
      ['E_INTERNAL_ERROR', 'failed'],
    ])('reports %s as %s', async (code, expected) => {
      operation.mockRejectedValue({code});

      await expect(authenticator.promptDevicePasscode(PROMPT)).resolves.toBe(expected);
    });
  });
});
