import {AppDriver} from './AppDriver';
import {test as baseTest} from './test';

export const SYNC_KEY = 'correct horse battery';

// The preview runs scrypt in JavaScript.
const KEY_DERIVATION_TIMEOUT_MS = 90_000;

function createSyncActions(t) {
  function openTab(app, tabName) {
    return app.pressControl('tab', t(`common.tabs.${tabName}`));
  }

  function waitForKeyDerivation(locator) {
    return locator.waitFor({timeout: KEY_DERIVATION_TIMEOUT_MS});
  }

  async function openSyncIntro(app) {
    await openTab(app, 'Settings');
    await app.pressControl('switch', t('sync.toggle'));
  }

  function chooseSetupMode(app, mode) {
    return app.pressButton(new RegExp(`^${t(`sync.${mode}.title`)},`));
  }

  /** Resolves with the sync code, which is on screen by then. */
  async function submitStartForm(app) {
    await app.fillField(t('sync.form.syncKey'), SYNC_KEY);
    await app.fillField(t('sync.form.confirmation'), SYNC_KEY);
    await app.pressButton(t('sync.start.title'));
    const syncCodeText = app.getText(/^(\w{4}-){3}\w{4}$/);
    await waitForKeyDerivation(syncCodeText);
    return syncCodeText.innerText();
  }

  async function submitJoinForm(app, syncCode) {
    await app.fillField(t('sync.form.syncCode'), syncCode);
    await app.fillField(t('sync.form.syncKey'), SYNC_KEY);
    await app.pressButton(t('sync.join.submit'));
  }

  function waitUntilSynced(app) {
    return app.getText(t('sync.syncedJustNow')).waitFor();
  }

  /** Ends on Containers, and resolves with the sync code. */
  async function startSync(app) {
    await openSyncIntro(app);
    await chooseSetupMode(app, 'start');
    const syncCode = await submitStartForm(app);
    await app.pressButton(t('sync.code.confirmSaved'));
    await openTab(app, 'Containers');
    await waitUntilSynced(app);
    return syncCode;
  }

  /** Launches a fresh install and joins from its first screen. */
  async function restoreFromSync(app, syncCode) {
    await app.launch();
    await app.pressButton(t('containers.restore.open'));
    await chooseSetupMode(app, 'join');
    await submitJoinForm(app, syncCode);
    await waitForKeyDerivation(app.getText(t('sync.syncedJustNow')));
  }

  return {
    chooseSetupMode,
    openSyncIntro,
    openTab,
    restoreFromSync,
    startSync,
    submitJoinForm,
    submitStartForm,
    waitForKeyDerivation,
    waitUntilSynced,
  };
}

export const test = baseTest.extend({
  /** Operates the sync screens in the project's language. */
  sync: async ({t}, provide, testInfo) => {
    testInfo.slow();
    await provide(createSyncActions(t));
  },

  /** Another device: a browser context with its own storage. */
  secondApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});
