import {addDays} from 'date-fns/addDays';

import {
  chooseFile,
  openExport,
  openImport,
  SAMPLE_BACKUP_PATH,
  submitNewPassphrase,
  submitPassphrase,
} from '../support/backupActions';
import {SAFE_AND_ENVELOPE} from '../support/ledgerSeeds';
import {DISK_FULL_MESSAGE} from '../support/queryStates';
import {startSync} from '../support/syncActions';
import {test} from '../support/test';

test('home notices', async ({app, page, t, captureScreen}) => {
  await app.launchWithLedger({...SAFE_AND_ENVELOPE, settings: {isProtectionOfferDismissed: false}});
  await captureScreen('backup-offer', {subject: app.getText(t('backup.offer.title'))});
  await page.clock.setSystemTime(addDays(new Date(), 31));
  await app.launch();
  await captureScreen('backup-reminder', {subject: app.getText(t('backup.reminder.title'))});
});

test('export', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openExport(app);
  await captureScreen('backup-export');
  await submitNewPassphrase(app, 'short', 'different');
  await captureScreen('backup-export-errors', {subject: app.getAlert()});
  await submitNewPassphrase(app);
  await app.getButton(t('common.saveFile')).waitFor();
  await captureScreen('backup-export-ready');
  await app.callControl('disableShareConfirmation');
  await app.pressButton(t('common.share'));
  await captureScreen('backup-export-unconfirmed', {
    subject: app.getText(t('backup.export.unconfirmedTitle')),
  });
  await app.pressButton(t('common.back'));
  await captureScreen('backup-export-leave');
});

test('export in progress', async ({app, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openExport(app);
  await app.callControl('suspendStatements', 'FROM transaction_lines');
  await submitNewPassphrase(app);
  await captureScreen('backup-export-progress', {isBusy: true});
});

test('export without containers', async ({app, captureScreen}) => {
  await app.launch();
  await openExport(app);
  await captureScreen('backup-export-empty');
});

test('import while reading the file', async ({app, t, captureScreen}) => {
  await app.launch();
  await openImport(app);
  await app.callControl('suspendFileRead');
  await app.pressButton(t('backup.import.choose'));
  await captureScreen('backup-import-reading', {isBusy: true});
});

test('import', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openImport(app);
  await captureScreen('backup-import');
  await chooseFile(app, 'package.json');
  await app.getText(t('backup.import.failedTitle')).waitFor();
  await captureScreen('backup-import-file-error');
  await chooseFile(app, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app, 'wrong passphrase');
  await captureScreen('backup-import-passphrase-error', {
    subject: app.getText(t('errors.wrongPassphrase')),
  });
  await submitPassphrase(app);
  await app.getButton(t('backup.import.replace')).waitFor();
  await captureScreen('backup-import-preview');
  await captureScreen('backup-import-preview-actions', {
    subject: app.getButton(t('backup.import.replace')),
  });
  await app.callControl('failStatements', 'INSERT', DISK_FULL_MESSAGE);
  await app.pressButton(t('backup.import.replace'));
  await captureScreen('backup-import-write-error', {subject: app.getText(t('errors.storageFull'))});
  await app.callControl('suspendStatements', 'INSERT INTO holdings');
  await app.pressButton(t('common.retry'));
  await captureScreen('backup-import-progress', {isBusy: true});
});

test('import on a fresh install', async ({app, t, captureScreen}) => {
  await app.launch();
  await openImport(app);
  await chooseFile(app, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app);
  await captureScreen('backup-import-restore', {
    subject: app.getButton(t('backup.import.restore')),
  });
  await app.pressButton(t('backup.import.chooseAnother'));
  await chooseFile(app, SAMPLE_BACKUP_PATH);
  await app.callControl('suspendStatements', 'AS containerCount');
  await submitPassphrase(app);
  await captureScreen('backup-import-checking', {isBusy: true});
});

test('import on an offline device that syncs', async ({app, t, captureScreen}) => {
  test.slow();
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await startSync(app);
  await app.callControl('setAirplaneMode', true);
  await openImport(app);
  await chooseFile(app, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app);
  await app.pressButton(t('backup.import.replace'));
  await captureScreen('backup-import-sync-error', {
    subject: app.getButton(t('backup.import.disconnect')),
  });
});
