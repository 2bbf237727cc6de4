/** The exports of react-native-keychain that the adapters use, with the library's enum values. */
export const ACCESS_CONTROL = {DEVICE_PASSCODE: 'DevicePasscode'};
export const ACCESSIBLE = {
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};
export const ERROR_CODE = {AUTH_CANCELED: 'E_AUTH_CANCELED'};
export const STORAGE_TYPE = {AES_GCM: 'KeystoreAESGCM', AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

export const getGenericPassword = jest.fn();
export const isPasscodeAuthAvailable = jest.fn();
export const resetGenericPassword = jest.fn();
export const setGenericPassword = jest.fn();
