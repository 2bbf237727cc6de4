import {screen} from '@testing-library/react-native';

import {createFastKeyPlatform} from '@test/backupFixture';
import {openExport, submitNewPassphrase} from '@test/backupScreenHelpers';
import {COUNTS_OF_61_USD} from '@test/builders';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {pressButton, renderApp} from '@test/renderApp';

async function renderExport() {
  const platform = createFastKeyPlatform();
  await createLedgerFixture({platform, counts: COUNTS_OF_61_USD});
  await renderApp(platform);
  await openExport();
  return platform;
}

it('has nothing to export without a container', async () => {
  await renderApp(createFastKeyPlatform());

  await openExport();

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

it.each([
  ['1234567', '1234567', 'Use at least 8 characters.'],
  ['n\u0303'.repeat(4), 'ññññ', 'Use at least 8 characters.'],
  ['12345678', '12345679', 'The two passphrases don’t match.'],
])('refuses the passphrase %s confirmed as %s', async (passphrase, confirmation, expected) => {
  await renderExport();

  await submitNewPassphrase(passphrase, confirmation);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows progress while it reads the records', async () => {
  suspendStatements(await renderExport(), /FROM transaction_lines/);

  await submitNewPassphrase();

  expect(screen.getByLabelText('Encrypting your records…')).toBeOnTheScreen();
});

it('keeps the passphrase for another try after a failed read', async () => {
  const stopFailing = failStatements(await renderExport(), /FROM transaction_lines/);
  await submitNewPassphrase();
  await screen.findByText(/^Something went wrong/);

  stopFailing();
  await pressButton('Create backup');

  expect(screen.getByText('Backup ready')).toBeOnTheScreen();
});

it('shares a file named after the date', async () => {
  const {fileAccess} = await renderExport();
  await submitNewPassphrase();

  await pressButton('Share');

  expect(fileAccess.sharedFiles).toMatchObject([
    {name: 'cashfold-backup-2027-01-08.json', mimeType: 'application/json'},
  ]);
});

it('shows the export in Settings once the file is saved', async () => {
  await renderExport();
  await submitNewPassphrase();

  await pressButton('Save file');

  expect(await screen.findByText('Last exported Jan 8')).toBeOnTheScreen();
});

it('records no export when the user cancels saving and leaves', async () => {
  const {fileAccess} = await renderExport();
  fileAccess.saveFile = async () => false;
  await submitNewPassphrase();

  await pressButton('Save file');
  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByText('Never exported')).toBeOnTheScreen();
});

it('lets the user confirm a share that the system did not confirm', async () => {
  const {fileAccess} = await renderExport();
  fileAccess.shareFile = async () => false;
  await submitNewPassphrase();
  await pressButton('Share');

  await pressButton('Yes, it was sent');

  expect(await screen.findByText('Last exported Jan 8')).toBeOnTheScreen();
});

it('explains a failed save', async () => {
  const {fileAccess} = await renderExport();
  fileAccess.saveFile = () => Promise.reject(new Error('ENOSPC'));
  await submitNewPassphrase();

  await pressButton('Save file');

  expect(await screen.findByText(/^The backup couldn’t be saved/)).toBeOnTheScreen();
});
