import {openCount} from './support/countActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {pullUntilVisible, restoreFromSync, startSync} from './support/syncActions';
import {expect, test} from './support/test';

const UP_TO_DATE_PATTERN = /^Up to date · /;

async function addTwentyDollarsToSafe(app) {
  await openCount(app, 'Safe', 'add');
  await app.pressButton('Increase $20 bills');
  await app.pressButton('Save');
  await app.pressButton('Back');
}

test.slow();

test('acceptance 12: a save in airplane mode syncs after reconnecting', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await startSync(app);
  await app.openTab('Settings');
  const previousStatusText = await app.getText(UP_TO_DATE_PATTERN).innerText();
  await app.openTab('Containers');
  await app.callControl('setAirplaneMode', true);

  await addTwentyDollarsToSafe(app);

  await expect(app.getButton('Safe, $81.00')).toBeVisible();
  await expect(app.getText('Not synced · Offline')).toBeVisible();

  await app.callControl('setAirplaneMode', false);
  await app.callControl('sendToBackground', 300);
  await app.openTab('Settings');

  await expect(
    app.getText(UP_TO_DATE_PATTERN).filter({hasNotText: previousStatusText}),
  ).toBeVisible();
});

test('two browsers exchange entries through the server', async ({app, secondApp}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await restoreFromSync(secondApp, await startSync(app));
  await expect(secondApp.getButton('Safe, $61.00')).toBeVisible();

  await addTwentyDollarsToSafe(secondApp);
  await pullUntilVisible(app, app.getRow('Safe').filter({hasNotText: '$61.00'}));

  await expect(app.getButton('Safe, $81.00')).toBeVisible();
});

test('a device can recreate the synced copy that another one deleted', async ({app, secondApp}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await restoreFromSync(secondApp, await startSync(app));
  await secondApp.pressButton(/^Synced /);
  await secondApp.pressButton(/^Delete synced copy/);
  await secondApp.fillField('Type “DELETE” to confirm', 'delete');
  await secondApp.pressButton('Delete');
  await expect(secondApp.getText('Synced copy deleted')).toBeVisible();

  await app.launch();
  await app.pressButton('Not synced · Cloud account missing');
  await app.pressButton('Turn sync on again');

  await expect(app.getText('Up to date')).toBeVisible();
});
