import type {Page} from '@playwright/test';

/** Operates the preview as a user would, by role and label. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly fontScale = 1,
  ) {}

  /** Launches the app on whatever the device has stored. */
  async launch() {
    await this.page.goto(`/app.html?fontScale=${this.fontScale}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Replaces all records with a `LedgerSeed`, or with the demo data, and launches. */
  async launchWithLedger(seed = undefined) {
    await this.launch();
    await this.callControl('loadLedger', seed);
    await this.launch();
  }

  /** Calls a function of dev/createPreviewControls.ts. */
  callControl(controlName, ...controlArguments) {
    return this.page.evaluate(
      ([name, values]) => window.previewControls[name](...values),
      [controlName, controlArguments],
    );
  }

  /** A dialog is rendered last, so its controls win over those of the screen below it. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true}).last();
  }

  getField(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true}).last();
  }

  pressControl(role, name) {
    return this.getControl(role, name).click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  openContainer(name) {
    return this.pressButton(new RegExp(`^${name},`));
  }
}
