import {randomUUID} from 'node:crypto';

import {LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {DISK_FULL_MESSAGE} from '../support/queryStates';
import {
  chooseSetupMode,
  openSyncIntro,
  readSyncCode,
  startSync,
  submitJoinForm,
  submitStartForm,
  waitForKeyDerivation,
  waitUntilSynced,
} from '../support/syncActions';
import {test} from '../support/test';

const SYNC_ROUTE = '**/api/sync*';

function buildUndecryptablePage(recordCount, hasMore) {
  const cursor = '2027-01-01T00:00:00.000Z';
  const buildRecord = () => ({
    id: randomUUID(),
    updatedAt: cursor,
    state: 'active',
    ciphertext: '',
  });
  return {
    records: Array.from({length: recordCount}, buildRecord),
    cursor,
    hasMore,
    isResetRequired: false,
  };
}

/** By error code. The last two persist, so they hide any that would follow. */
const FAILURE_HANDLERS = {
  syncUnreachable: route => route.abort(),
  syncTimedOut: () => {},
  syncUnexpectedResponse: route => route.fulfill({body: 'Sign in to Wi-Fi'}),
  syncRateLimited: route => route.fulfill({status: 429}),
  syncQuotaExceeded: route => route.fulfill({status: 413, json: {code: 'accountQuotaExceeded'}}),
  syncRejected: route => route.fulfill({status: 413, json: {code: 'recordTooLarge'}}),
  syncRecordUnreadable: route => route.fulfill({json: buildUndecryptablePage(1, false)}),
  syncAccountMissing: route => route.fulfill({status: 401}),
};

test.slow();

test('starting and stopping sync', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openSyncIntro(app);
  await captureScreen('sync-intro');
  await captureScreen('sync-intro-choices', {subject: app.getRow(t('sync.join.title'))});
  await chooseSetupMode(app, 'start');
  await captureScreen('sync-start');
  await submitStartForm(app);
  await readSyncCode(app);
  await captureScreen('sync-code');
  await app.pressButton(t('common.back'));
  await captureScreen('sync-settings', {subject: app.getButton(t('sync.manage'))});
  await app.openTab('Containers');
  await waitUntilSynced(app);
  await captureScreen('sync-home-reminder');
  await app.pressButton(t('sync.code.show'));
  await app.pressButton(t('sync.code.confirmSaved'));
  await captureScreen('sync-home');

  await app.openTab('Settings');
  await app.pressButton(t('sync.manage'));
  await captureScreen('sync-status');
  await app.pressButton(t('common.back'));
  await app.pressControl('switch', t('sync.toggle'));
  await app.pressButton(t('sync.manage'));
  await app.getText(t('sync.status.off')).waitFor();
  await captureScreen('sync-status-off');
  await app.pressRow(t('sync.disconnect.open'));
  await captureScreen('sync-disconnect');
  await app.pressButton(t('common.cancel'));
  await app.pressRow(t('sync.deleteAccount.open'));
  await captureScreen('sync-delete');
});

test('starting with another server address', async ({app, baseURL, page, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openSyncIntro(app);
  await chooseSetupMode(app, 'start');
  await app.fillField(t('sync.form.syncKey'), 'short');
  await app.fillField(t('sync.form.serverUrl'), 'my server');
  await app.pressButton(t('sync.start.title'));
  await captureScreen('sync-start-errors', {subject: app.getAlert()});

  let releaseRequests;
  const releasePromise = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route('**/self-hosted/**', async route => {
    await releasePromise;
    await route.continue({url: route.request().url().replace('/self-hosted/', '/api/')});
  });
  await app.fillField(t('sync.form.serverUrl'), `${baseURL}/self-hosted`);
  await submitStartForm(app);
  await captureScreen('sync-start-connecting', {isBusy: true});
  releaseRequests();
  await readSyncCode(app);
  await app.pressButton(t('sync.code.confirmSaved'));
  await app.pressButton(t('sync.addDevice'));
  await captureScreen('sync-code-add-device', {subject: app.getText(/self-hosted/)});

  await app.pressButton(t('common.back'));
  await app.pressButton(t('sync.manage'));
  await app.callControl('failStatements', 'COMMIT', DISK_FULL_MESSAGE);
  await app.pressButton(t('sync.syncNow'));
  await app.getText(t('sync.reasons.storageFull')).waitFor();
  await captureScreen('sync-error-storageFull');
});

test('joining', async ({app, secondApp, t, captureScreen}) => {
  await secondApp.launchWithLedger(LONGEST_VALUES);
  const syncCode = await startSync(secondApp);
  await app.launchWithLedger({containers: [LONGEST_VALUES.containers[0], {name: 'Wallet'}]});
  await openSyncIntro(app);
  await chooseSetupMode(app, 'join');
  await captureScreen('sync-join');
  await app.fillField(t('sync.form.syncCode'), '7KQ4-M2XD');
  await app.pressButton(t('sync.join.submit'));
  await captureScreen('sync-join-errors', {subject: app.getAlert()});
  await submitJoinForm(app, syncCode, 'another sync key');
  const notFoundMessage = app.getText(t('errors.syncAccountNotFound'));
  await waitForKeyDerivation(notFoundMessage);
  await captureScreen('sync-join-not-found', {subject: notFoundMessage});
  await submitJoinForm(app, syncCode);
  await waitForKeyDerivation(app.getText(t('sync.choice.introTitle')));
  await captureScreen('sync-join-keep-both');
  await app.pressButton(t('common.cancel'));
  await captureScreen('sync-join-leave');
  await app.pressButton(t('common.stay'));
  await app.pressControl('radio', new RegExp(`^${t('sync.choice.useSynced.title')}`));
  await captureScreen('sync-join-use-synced');
  await app.pressButton(t('common.continue'));
  await captureScreen('sync-join-confirm');
});

test('progress and errors', async ({app, page, t, captureScreen}) => {
  const getStatusLabel = errorCode => `${t('sync.notSynced')} · ${t(`sync.reasons.${errorCode}`)}`;
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await startSync(app);
  await app.callControl('setAirplaneMode', true);
  await app.callControl('sendToBackground', 1);
  await app.getButton(getStatusLabel('syncOffline')).waitFor();
  await captureScreen('sync-home-offline');
  await app.pressButton(getStatusLabel('syncOffline'));
  await captureScreen('sync-error-syncOffline');

  await page.route(SYNC_ROUTE, FAILURE_HANDLERS.syncUnreachable);
  await app.callControl('setAirplaneMode', false);
  for (const [errorCode, handleRoute] of Object.entries(FAILURE_HANDLERS)) {
    await page.route(SYNC_ROUTE, handleRoute);
    await app.pressButton(t('sync.syncNow'));
    await app.getText(t(`sync.reasons.${errorCode}`)).waitFor({timeout: 40_000});
    await captureScreen(`sync-error-${errorCode}`);
  }
  await app.pressButton(t('common.back'));
  await captureScreen('sync-home-error');

  await page.route(SYNC_ROUTE, FAILURE_HANDLERS.syncTimedOut);
  await page.route(SYNC_ROUTE, route => route.fulfill({json: buildUndecryptablePage(500, true)}), {
    times: 3,
  });
  await app.pressButton(getStatusLabel('syncAccountMissing'));
  await app.pressButton(t('sync.turnOnAgain'));
  await app.getText(/1[,.]?500/).waitFor();
  await captureScreen('sync-progress', {isBusy: true});
});
