export class InMemorySecretStore {
  readonly secrets = new Map<string, string>();

  async getSecret(name) {
    return this.secrets.get(name) ?? null;
  }

  async setSecret(name, value) {
    this.secrets.set(name, value);
  }

  async deleteSecret(name) {
    this.secrets.delete(name);
  }
}

/** Fixed at Friday, 8 January 2027, 09:41 UTC until a test changes it. */
export class FakeClock {
  private wallTimeMs = Date.parse('2027-01-08T09:41:00.000Z');
  private monotonicTimeMs = 0;

  getWallTimeMs() {
    return this.wallTimeMs;
  }

  getMonotonicTimeMs() {
    return this.monotonicTimeMs;
  }

  advanceTime(durationMs: number) {
    this.wallTimeMs += durationMs;
    this.monotonicTimeMs += durationMs;
  }

  /** Changes only the wall time, as a user does in the system settings. */
  setWallTime(timestamp: string) {
    this.wallTimeMs = Date.parse(timestamp);
  }
}

export class FakeKeepAwake {
  isActive = false;

  activate() {
    this.isActive = true;
  }

  deactivate() {
    this.isActive = false;
  }
}

export class FakeSystemAppearance {
  appearance = 'system';

  setAppearance(appearance) {
    this.appearance = appearance;
  }
}

export class FakeDeviceAuthenticator {
  availability = 'available';
  biometricResult = 'success';
  passcodeResult = 'success';

  async getBiometricAvailability() {
    return this.availability;
  }

  async promptBiometrics() {
    return this.biometricResult;
  }

  async promptDevicePasscode() {
    return this.passcodeResult;
  }
}

export class FakeDateTimePicker {
  readonly presentation = 'dialog';
  /** What the user picks next. Null dismisses the dialog. */
  selectedDate: Date | null = null;

  async openDialog() {
    return this.selectedDate;
  }
}

export class InMemoryFileAccess {
  /** What the user picks next. Null cancels the picker. */
  fileToPick: {name: string; bytes: Uint8Array} | null = null;
  readonly savedFiles = [];
  readonly sharedFiles = [];
  readonly sharedTexts = [];

  async pickFile() {
    const file = this.fileToPick;
    return (
      file && {name: file.name, sizeBytes: file.bytes.length, readBytes: async () => file.bytes}
    );
  }

  async saveFile(file) {
    this.savedFiles.push(file);
    return true;
  }

  async shareFile(file) {
    this.sharedFiles.push(file);
    return true;
  }

  async shareText(text) {
    this.sharedTexts.push(text);
  }

  async deleteTemporaryFiles() {
    this.sharedFiles.length = 0;
  }
}
