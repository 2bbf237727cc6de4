import {Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {
  AuthenticationPrompt,
  AuthenticationResult,
  BiometricAvailability,
  DeviceAuthenticator,
} from '../DeviceAuthenticator';

const MINIMUM_ANDROID_API_LEVEL = 30;
const PASSCODE_ITEM_NAME = 'devicePasscode';
const PASSCODE_ITEM_SERVICE = `app.cashfold.${PASSCODE_ITEM_NAME}`;
const AUTHENTICATED_STORAGE_TYPES = ['keychain', STORAGE_TYPE.AES_GCM];

/** Android reports the name of a constant, and iOS the description of an `LAError`. */
const SENSOR_ERRORS: [RegExp, BiometricAvailability][] = [
  [/^BIOMETRIC_ERROR_NONE_ENROLLED$/, 'notEnrolled'],
  [/Code=-5\b/, 'passcodeNotSet'],
  [/Code=-6\b/, 'permissionDenied'],
  [/Code=-7\b/, 'notEnrolled'],
  // A lockout after failed attempts ends when the user enters the device passcode.
  [/Code=-8\b/, 'available'],
];

function isSystemVersionSupported(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= MINIMUM_ANDROID_API_LEVEL;
}

async function getSensorAvailability(options: {
  allowDeviceCredentials: boolean;
}): Promise<BiometricAvailability> {
  const {available, error = ''} = await new ReactNativeBiometrics(options).isSensorAvailable();
  if (available) {
    return 'available';
  }
  return SENSOR_ERRORS.find(([pattern]) => pattern.test(error))?.[1] ?? 'noHardware';
}

/** A missing passcode lets the user replace the lock, so no other error may be reported as one. */
async function isPasscodeMissing(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return !(await isPasscodeAuthAvailable());
  }
  // On iOS, `isPasscodeAuthAvailable` returns false for every error.
  return (await getSensorAvailability({allowDeviceCredentials: true})) === 'passcodeNotSet';
}

/** Android prompts when the item is written, and iOS when it is read. */
async function verifyPasscodeItem({title, cancelLabel}: AuthenticationPrompt): Promise<boolean> {
  const options = {
    service: PASSCODE_ITEM_SERVICE,
    accessControl: ACCESS_CONTROL.DEVICE_PASSCODE,
    authenticationPrompt: {title, cancel: cancelLabel},
  };
  // Removing the passcode invalidates the item's key permanently, so every prompt creates a new one.
  await resetGenericPassword({service: PASSCODE_ITEM_SERVICE});
  await setGenericPassword(PASSCODE_ITEM_NAME, PASSCODE_ITEM_NAME, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  const credentials = await getGenericPassword(options);
  // Android's other storage types open without a prompt.
  return credentials !== false && AUTHENTICATED_STORAGE_TYPES.includes(credentials.storage);
}

/** Checks the preconditions of a prompt, shows it, and converts an error to a result. */
async function runPrompt(
  showPrompt: () => Promise<AuthenticationResult>,
): Promise<AuthenticationResult> {
  if (!isSystemVersionSupported()) {
    return 'failed';
  }
  try {
    return (await isPasscodeMissing()) ? 'passcodeNotSet' : await showPrompt();
  } catch (error) {
    return (error as {code?: string}).code === ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed';
  }
}

export class NativeDeviceAuthenticator implements DeviceAuthenticator {
  async getBiometricAvailability(): Promise<BiometricAvailability> {
    if (!isSystemVersionSupported()) {
      return 'unsupportedSystemVersion';
    }
    if (await isPasscodeMissing()) {
      return 'passcodeNotSet';
    }
    return getSensorAvailability({allowDeviceCredentials: false});
  }

  promptBiometrics({title, cancelLabel}: AuthenticationPrompt): Promise<AuthenticationResult> {
    return runPrompt(async () => {
      const {success} = await new ReactNativeBiometrics().simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return success ? 'success' : 'cancelled';
    });
  }

  promptDevicePasscode(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    return runPrompt(async () => ((await verifyPasscodeItem(prompt)) ? 'success' : 'failed'));
  }
}
