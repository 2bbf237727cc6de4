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
import {test} from '../support/syncTest';

test('home notices', async ({app, page, captureScreen}) => {
  await app.launchWithLedger({...SAFE_AND_ENVELOPE, settings: {isProtectionOfferDismissed: false}});
  await captureScreen('backup-offer');
  await page.clock.setSystemTime(addDays(new Date(), 31));
  await app.launch();
  await captureScreen('backup-reminder');
});

test('export', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openExport(app, t);
  await captureScreen('backup-export');
  await submitNewPassphrase(app, t, 'short');
  await captureScreen('backup-export-errors');
  await submitNewPassphrase(app, t);
  await app.getButton(t('backup.export.save')).waitFor();
  await captureScreen('backup-export-ready');
  await app.pressButton(t('common.back'));
  await captureScreen('backup-export-leave');
});

test('export in progress', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openExport(app, t);
  await app.callControl('suspendStatements', 'FROM transaction_lines');
  await submitNewPassphrase(app, t);
  await captureScreen('backup-export-progress');
});

test('export without containers', async ({app, t, captureScreen}) => {
  await app.launch();
  await openExport(app, t);
  await captureScreen('backup-export-empty');
});

test('import', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openImport(app, t);
  await captureScreen('backup-import');
  await chooseFile(app, t, 'package.json');
  await captureScreen('backup-import-file-error');
  await chooseFile(app, t, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app, t, 'wrong passphrase');
  await app.getText(t('errors.wrongPassphrase')).waitFor();
  await captureScreen('backup-import-passphrase-error');
  await submitPassphrase(app, t);
  await app.getButton(t('backup.import.replace')).waitFor();
  await captureScreen('backup-import-preview');
  await app.callControl('failStatements', 'INSERT', 'database or disk is full');
  await app.pressButton(t('backup.import.replace'));
  await captureScreen('backup-import-write-error');
  await app.callControl('suspendStatements', 'INSERT INTO holdings');
  await app.pressButton(t('common.retry'));
  await captureScreen('backup-import-progress');
});

test('import on an offline device that syncs', async ({app, sync, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await sync.startSync(app);
  await app.callControl('setAirplaneMode', true);
  await openImport(app, t);
  await chooseFile(app, t, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app, t);
  await app.pressButton(t('backup.import.replace'));
  await app.getButton(t('backup.import.disconnect')).waitFor();
  await captureScreen('backup-import-sync-error');
});
