import {PASSPHRASE} from './backupFixture';
import {fillField, pressButton, pressControl} from './renderApp';

export async function openExport() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Export backup/);
}

export async function submitNewPassphrase(passphrase = PASSPHRASE, confirmation = passphrase) {
  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', confirmation);
  await pressButton('Create backup');
}

export async function openImport() {
  await pressControl('tab', 'Settings');
  await pressButton('Import backup');
}

export async function chooseFile(platform, bytes) {
  platform.fileAccess.fileToPick = {name: 'backup.json', bytes};
  await pressButton('Choose file');
}

export async function submitPassphrase(passphrase = PASSPHRASE) {
  await fillField('Passphrase', passphrase);
  await pressButton('Open backup');
}

/** Goes from any tab to the preview of the file. */
export async function openPreview(platform, bytes) {
  await openImport();
  await chooseFile(platform, bytes);
  await submitPassphrase();
}
