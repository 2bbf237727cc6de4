import type {
  AuthenticationResult,
  BiometricAvailability,
  DeviceAuthenticator,
} from '@platform/DeviceAuthenticator';

const STORAGE_KEY = 'authenticatorBehavior';

interface AuthenticatorBehavior {
  availability: BiometricAvailability;
  biometricResult: AuthenticationResult;
  passcodeResult: AuthenticationResult;
}

/** Answers each prompt as configured. The configuration survives a reload, for the launch prompt. */
export class SimulatedAuthenticator implements DeviceAuthenticator {
  readonly behavior: AuthenticatorBehavior = {
    availability: 'available',
    biometricResult: 'success',
    passcodeResult: 'success',
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  };

  configure(changes: Partial<AuthenticatorBehavior>): void {
    Object.assign(this.behavior, changes);
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(this.behavior));
  }

  async getBiometricAvailability() {
    return this.behavior.availability;
  }

  async promptBiometrics() {
    return this.behavior.biometricResult;
  }

  async promptDevicePasscode() {
    return this.behavior.passcodeResult;
  }
}
