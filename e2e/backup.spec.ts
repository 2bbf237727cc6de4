import {
  chooseFile,
  openExport,
  openImport,
  SAMPLE_BACKUP_PATH,
  submitNewPassphrase,
  submitPassphrase,
} from './support/backupActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

const RENT_TRANSFER = {
  type: 'transfer',
  sourceName: 'Safe',
  targetName: 'Envelope',
  cash: {bill: {2000: 1}},
  note: 'rent',
};

async function deleteContainer(app, name) {
  await app.openContainer(name);
  await app.pressButton('Edit');
  await app.pressButton('Delete container');
  await app.fillField('Type “DELETE” to confirm', 'DELETE');
  await app.pressButton('Delete');
}

test('acceptance 10: a downloaded backup restores deleted containers', async ({app, page, t}) => {
  await app.launchWithLedger({
    ...SAFE_AND_ENVELOPE,
    transactions: [...SAFE_AND_ENVELOPE.transactions, RENT_TRANSFER],
  });
  await openExport(app, t);
  await submitNewPassphrase(app, t);
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Save to files');
  const download = await downloadPromise;
  await app.pressControl('tab', 'Containers');
  await deleteContainer(app, 'Safe');
  await deleteContainer(app, 'Envelope');
  await app.getText('No containers yet').waitFor();

  await openImport(app, t);
  await chooseFile(app, t, await download.path());
  await submitPassphrase(app, t);
  await app.pressButton('Restore records');

  await expect(app.getButton('Safe, $41.00')).toBeVisible();
  await expect(app.getButton('Envelope, $20.00')).toBeVisible();
  await app.pressControl('tab', 'History');
  await expect(app.getButton(/^rent, \$20\.00/)).toBeVisible();
  await expect(app.getButton(/^Cash added, \+\$61\.00/)).toBeVisible();
});

test('acceptance 11: a wrong passphrase shows an error and changes nothing', async ({app, t}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openImport(app, t);
  await chooseFile(app, t, SAMPLE_BACKUP_PATH);

  await submitPassphrase(app, t, 'wrong passphrase');

  await expect(app.getText(/^That passphrase is wrong/)).toBeVisible();
  await app.launch();
  await expect(app.getButton('Safe, $61.00')).toBeVisible();
});

test('restores a backup on first run', async ({app, t}) => {
  await app.launch();
  await app.pressButton('Restore from a backup or sync');
  await app.pressButton(/^Import a backup/);
  await chooseFile(app, t, SAMPLE_BACKUP_PATH);
  await submitPassphrase(app, t);

  await app.pressButton('Restore records');

  await expect(app.getButton('Safe, $246.00')).toBeVisible();
});
