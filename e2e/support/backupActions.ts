export const SAMPLE_BACKUP_PATH = 'test/fixtures/sample-backup.json';
export const PASSPHRASE = 'sample passphrase';

export async function openExport(app, t) {
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressButton(new RegExp(`^${t('backup.export.title')},`));
}

export async function submitNewPassphrase(app, t, passphrase = PASSPHRASE) {
  await app.fillField(t('backup.passphrase'), passphrase);
  await app.fillField(t('backup.export.confirmation'), PASSPHRASE);
  await app.pressButton(t('backup.export.create'));
}

export async function openImport(app, t) {
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressButton(t('backup.import.title'));
}

export async function chooseFile(app, t, filePath) {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(t('backup.import.choose'));
  await (await fileChooserPromise).setFiles(filePath);
}

export async function submitPassphrase(app, t, passphrase = PASSPHRASE) {
  await app.fillField(t('backup.passphrase'), passphrase);
  await app.pressButton(t('backup.import.open'));
}
