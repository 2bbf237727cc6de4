import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createI18n, resolveLanguage} from '@i18n/createI18n';
import {createMoneyFormatter} from '@i18n/createMoneyFormatter';

import {isPageStable} from './isPageStable';

/** Operates the preview as a user would, by role and label, in the language of `locale`. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly locale: string,
    private readonly fontScale = 1,
  ) {
    this.t = createI18n(resolveLanguage('system', [locale])).t;
  }

  /** Launches the app on whatever the device has stored. */
  async launch() {
    await this.loadPage();
    await this.waitUntilIdle();
  }

  /** Replaces all records with a `LedgerSeed`, or with the demo data, and launches. */
  async launchWithLedger(seed = undefined) {
    await this.launch();
    await this.callControl('loadLedger', seed);
    await this.launch();
  }

  /** Launches, and calls the control before the app executes its first statement. */
  async launchWithControl(controlName, ...controlArguments) {
    const initScript = await this.page.addInitScript(
      ([name, values]) =>
        window.addEventListener('DOMContentLoaded', () => window.previewControls[name](...values)),
      [controlName, controlArguments],
    );
    await this.loadPage();
    await initScript.dispose();
  }

  /** Calls a function of dev/createPreviewControls.ts. */
  callControl(controlName, ...controlArguments) {
    return this.page.evaluate(
      ([name, values]) => window.previewControls[name](...values),
      [controlName, controlArguments],
    );
  }

  /** Waits until no screen is loading and no button is busy. */
  waitUntilIdle() {
    const loadingState = this.page.getByRole('progressbar', {name: this.t('common.loading')});
    const busyButton = this.page.locator('[aria-busy=true]');
    return expect(loadingState.or(busyButton).filter({visible: true})).toHaveCount(0);
  }

  /** Waits until rendering, scrolling and finite animations have ended. */
  waitUntilStable() {
    return expect.poll(() => this.page.evaluate(isPageStable), {intervals: [0]}).toBe(true);
  }

  /** Waits until a committed statement or parameter that contains `text` would survive a reload. */
  waitUntilStored(text) {
    return expect
      .poll(async () => {
        const storageState = await this.page.context().storageState({indexedDB: true});
        return JSON.stringify(storageState).includes(text);
      }, `IndexedDB contains "${text}"`)
      .toBe(true);
  }

  /** A dialog is rendered last, so its controls win over those of the screen below it. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  /** A row's label is its title, a comma and its details. */
  getRow(title, role = 'button') {
    return this.getControl(role, new RegExp(`^${title},`));
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true}).last();
  }

  getField(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true}).last();
  }

  getAlert() {
    return this.page.getByRole('alert').last();
  }

  pressControl(role, name) {
    return this.getControl(role, name).click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  pressRow(title, role = 'button') {
    return this.getRow(title, role).click();
  }

  openTab(tabName) {
    return this.pressControl('tab', this.t(`common.tabs.${tabName}`));
  }

  /** A numeric `value` is typed with the locale's decimal separator. */
  fillField(label, value) {
    return this.getField(label).fill(
      typeof value === 'number' ? value.toLocaleString(this.locale, {useGrouping: false}) : value,
    );
  }

  /** For example "$20 bills". */
  describeBill(valueMinor, currencyCode = 'USD') {
    return this.describeDenomination({kind: 'bill', valueMinor, currencyCode});
  }

  describeCoin(valueMinor, currencyCode = 'USD') {
    return this.describeDenomination({kind: 'coin', valueMinor, currencyCode});
  }

  private describeDenomination(faceValue) {
    return createMoneyFormatter(this.t, this.locale, false).describeDenomination(faceValue);
  }

  private async loadPage() {
    await this.page.goto(`/app.html?fontScale=${this.fontScale}`);
    await this.page.getByRole('heading').first().waitFor();
  }
}
