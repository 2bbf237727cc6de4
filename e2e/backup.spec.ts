import {
  chooseFile,
  openExport,
  openImport,
  SAMPLE_BACKUP_PATH,
  submitNewPassphrase,
  submitPassphrase,
} from './support/backupActions';
import {deleteContainer} from './support/containerActions';
import {downloadFile} from './support/downloadActions';
import {AFTER_RENT_TRANSFER, SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

test('acceptance 10: a downloaded backup restores deleted containers', async ({app}) => {
  await app.launchWithLedger(AFTER_RENT_TRANSFER);
  await openExport(app);
  await submitNewPassphrase(app);
  await app.getButton('Save file').waitFor();
  const backupPath = await downloadFile(app, 'Save file');
  await app.openTab('Containers');
  await deleteContainer(app, 'Safe');
  await deleteContainer(app, 'Envelope');
  await app.getText('No containers yet').waitFor();

  await openImport(app);
  await chooseFile(app, backupPath);
  await submitPassphrase(app);
  await app.pressButton('Restore records');

  await expect(app.getButton('Safe, $41.00')).toBeVisible();
  await expect(app.getButton('Envelope, $20.00')).toBeVisible();
  await app.openTab('History');
  await expect(app.getButton(/^rent, \$20\.00/)).toBeVisible();
  await expect(app.getButton(/^Cash added, \+\$61\.00/)).toBeVisible();
});

test('acceptance 11: a wrong passphrase shows an error and changes nothing', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openImport(app);
  await chooseFile(app, SAMPLE_BACKUP_PATH);

  await submitPassphrase(app, 'wrong passphrase');

  await expect(app.getText(/^That passphrase is wrong/)).toBeVisible();
  await app.launch();
  await expect(app.getButton('Safe, $61.00')).toBeVisible();
});

test('restores a backup on first run', async ({app}) => {
  await app.launch();
  await app.pressButton('Restore from a backup or sync');
  await app.pressButton(/^Import a backup/);
  await chooseFile(app, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app);

  await app.pressButton('Restore records');

  await expect(app.getButton('Safe, $246.00')).toBeVisible();
});
