import {chooseFile, SAMPLE_BACKUP_PATH, submitPassphrase} from '../support/backupActions';
import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {DISK_FULL_MESSAGE} from '../support/queryStates';
import {test} from '../support/test';

test('unreadable records', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('loseDatabaseKey');
  await app.launch();
  await captureScreen('recovery');
  await app.pressButton(t('common.retry'));
  await captureScreen('recovery-retry-failed', {
    subject: app.getText(t('recovery.retryFailed')),
  });
  await app.pressButton(t('recovery.erase.startOver.open'));
  await captureScreen('recovery-start-over');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('backup.import.title'));
  await chooseFile(app, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app);
  await captureScreen('recovery-import-preview', {
    subject: app.getText(t('backup.import.targets.unreadable.message')),
  });
});

test('full disk at launch', async ({app, captureScreen}) => {
  await app.launchWithControl('failStatements', 'COMMIT', DISK_FULL_MESSAGE);
  await captureScreen('recovery-storage-full');
});

test('database from a newer version', async ({app, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('setSchemaVersion', 1000);
  await app.launch();
  await captureScreen('recovery-newer-database');
});

test('render error', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('failRendering');
  await app.openTab('History');
  await app.getText(t('recovery.crash.title')).waitFor();
  await captureScreen('recovery-render-error');
});
