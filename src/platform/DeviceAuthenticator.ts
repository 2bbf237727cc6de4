export type BiometricAvailability =
  | 'available'
  | 'noHardware'
  | 'notEnrolled'
  | 'permissionDenied'
  | 'passcodeNotSet'
  /** Android below API 30, where the device-passcode keychain item opens without a prompt. */
  | 'unsupportedSystemVersion';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'passcodeNotSet';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

/** Only the result `success` proves that the user authenticated. */
export interface DeviceAuthenticator {
  getBiometricAvailability(): Promise<BiometricAvailability>;
  promptBiometrics(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  promptDevicePasscode(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
