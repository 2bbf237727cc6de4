import {expect} from './test';

const SYNC_KEY = 'correct horse battery';

// The preview runs scrypt in JavaScript.
const KEY_DERIVATION_TIMEOUT_MS = 90_000;

export function waitForKeyDerivation(locator) {
  return locator.waitFor({timeout: KEY_DERIVATION_TIMEOUT_MS});
}

export async function openSyncIntro(app) {
  await app.openTab('Settings');
  await app.pressControl('switch', app.t('sync.toggle'));
}

export function chooseSetupMode(app, mode) {
  return app.pressRow(app.t(`sync.${mode}.title`));
}

export async function submitStartForm(app) {
  await app.fillField(app.t('sync.form.syncKey'), SYNC_KEY);
  await app.fillField(app.t('sync.form.confirmation'), SYNC_KEY);
  await app.pressButton(app.t('sync.start.title'));
}

export async function readSyncCode(app) {
  const syncCodeText = app.getText(/^(\w{4}-){3}\w{4}$/);
  await waitForKeyDerivation(syncCodeText);
  return syncCodeText.innerText();
}

export async function submitJoinForm(app, syncCode, syncKey = SYNC_KEY) {
  await app.fillField(app.t('sync.form.syncCode'), syncCode);
  await app.fillField(app.t('sync.form.syncKey'), syncKey);
  await app.pressButton(app.t('sync.join.submit'));
}

export function waitUntilSynced(app) {
  return app.getText(app.t('sync.syncedJustNow')).waitFor();
}

/** Each reconnection pulls. It is repeated, because a pull can precede the other device's push. */
export function pullUntilVisible(app, locator) {
  return expect(async () => {
    await app.callControl('setAirplaneMode', false);
    await locator.waitFor({timeout: 2_000});
  }).toPass({timeout: 60_000});
}

/** Ends on Containers, and resolves with the sync code. */
export async function startSync(app) {
  await openSyncIntro(app);
  await chooseSetupMode(app, 'start');
  await submitStartForm(app);
  const syncCode = await readSyncCode(app);
  await app.pressButton(app.t('sync.code.confirmSaved'));
  await app.openTab('Containers');
  await waitUntilSynced(app);
  return syncCode;
}

/** Launches a fresh install and joins from its first screen. */
export async function restoreFromSync(app, syncCode) {
  await app.launch();
  await app.pressButton(app.t('containers.restore.open'));
  await chooseSetupMode(app, 'join');
  await submitJoinForm(app, syncCode);
  await waitForKeyDerivation(app.getText(app.t('sync.syncedJustNow')));
}
