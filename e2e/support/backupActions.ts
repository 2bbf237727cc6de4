export const SAMPLE_BACKUP_PATH = 'test/fixtures/sample-backup.json';
const PASSPHRASE = 'sample passphrase';

export async function openExport(app) {
  await app.openTab('Settings');
  await app.pressRow(app.t('backup.export.title'));
}

export async function submitNewPassphrase(app, passphrase = PASSPHRASE, confirmation = passphrase) {
  await app.fillField(app.t('backup.passphrase'), passphrase);
  await app.fillField(app.t('backup.export.confirmation'), confirmation);
  await app.pressButton(app.t('backup.export.create'));
}

export async function openImport(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('backup.import.title'));
}

export async function chooseFile(app, filePath) {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup.import.choose'));
  await (await fileChooserPromise).setFiles(filePath);
}

export async function submitPassphrase(app, passphrase = PASSPHRASE) {
  await app.fillField(app.t('backup.passphrase'), passphrase);
  await app.pressButton(app.t('backup.import.open'));
}
