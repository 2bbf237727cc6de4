import {randomUUID} from 'node:crypto';

import {LONGEST_VALUES, SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {test} from '../support/syncTest';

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

test('starting and stopping sync', async ({app, sync, t, captureScreen}) => {
  await app.launchWithLedger();
  await sync.openSyncIntro(app);
  await captureScreen('sync-intro');
  await sync.chooseSetupMode(app, 'start');
  await captureScreen('sync-start');
  await sync.submitStartForm(app);
  await captureScreen('sync-code');
  await app.pressButton(t('common.back'));
  await app.getButton(t('sync.manage')).scrollIntoViewIfNeeded();
  await captureScreen('sync-settings');
  await sync.openTab(app, 'Containers');
  await captureScreen('sync-home-reminder');
  await app.pressButton(t('sync.code.show'));
  await app.pressButton(t('sync.code.confirmSaved'));
  await captureScreen('sync-home');

  await sync.openTab(app, 'Settings');
  await app.pressButton(t('sync.manage'));
  await captureScreen('sync-status');
  await app.pressButton(t('common.back'));
  await app.pressControl('switch', t('sync.toggle'));
  await app.pressButton(t('sync.manage'));
  await captureScreen('sync-status-off');
  await app.pressButton(new RegExp(`^${t('sync.disconnect.open')}`));
  await captureScreen('sync-disconnect');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(new RegExp(`^${t('sync.deleteAccount.open')}`));
  await captureScreen('sync-delete');
});

test('joining', async ({app, secondApp, sync, t, captureScreen}) => {
  await secondApp.launchWithLedger(LONGEST_VALUES);
  const syncCode = await sync.startSync(secondApp);
  await app.launchWithLedger({containers: [LONGEST_VALUES.containers[0], {name: 'Wallet'}]});
  await sync.openSyncIntro(app);
  await sync.chooseSetupMode(app, 'join');
  await captureScreen('sync-join');
  await app.fillField(t('sync.form.syncCode'), '7KQ4-M2XD');
  await app.pressButton(t('sync.join.submit'));
  await captureScreen('sync-join-errors');
  await sync.submitJoinForm(app, syncCode);
  await sync.waitForKeyDerivation(app.getText(t('sync.choice.introTitle')));
  await captureScreen('sync-join-keep-both');
  await app.pressControl('radio', new RegExp(`^${t('sync.choice.useSynced.title')}`));
  await captureScreen('sync-join-use-synced');
  await app.pressButton(t('common.continue'));
  await captureScreen('sync-join-confirm');
});

test('progress and errors', async ({app, page, sync, t, captureScreen}) => {
  const getStatusLabel = errorCode => `${t('sync.notSynced')} · ${t(`sync.reasons.${errorCode}`)}`;
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await sync.startSync(app);
  await app.callControl('setAirplaneMode', true);
  await app.callControl('sendToBackground', 1);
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
  await app.getText(/1,?500/).waitFor();
  await captureScreen('sync-progress');
});
