import {screen} from '@testing-library/react-native';

import {createBackupFixture, describeLedger, exportFile} from '../backupFixture';
import {
  chooseFile,
  openExport,
  openImport,
  openPreview,
  submitNewPassphrase,
  submitPassphrase,
} from '../backupScreenHelpers';
import {buildTransfer, COUNTS_OF_61_USD, USD_20_BILL} from '../builders';
import {dumpTables} from '../databaseHelpers';
import {getEntryTitles} from '../historyScreenHelpers';
import {fillField, openContainer, pressButton, pressControl, renderApp} from '../renderApp';

async function createTransferFixture() {
  const fixture = await createBackupFixture();
  const safe = await fixture.createContainer({counts: COUNTS_OF_61_USD});
  const envelope = await fixture.createContainer({name: 'Envelope'});
  await fixture.ledgerService.saveTransaction(
    buildTransfer(safe, envelope, {[USD_20_BILL.id]: 1}, {note: 'rent'}),
  );
  return fixture;
}

async function deleteContainer(name) {
  await openContainer(name);
  await pressButton('Edit');
  await pressButton('Delete container');
  await fillField('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Delete');
}

it('acceptance 10: an exported backup restores deleted containers exactly', async () => {
  const fixture = await createTransferFixture();
  const {platform} = fixture;
  const ledgerBefore = await describeLedger(fixture);
  await renderApp(platform);
  await openExport();
  await submitNewPassphrase();
  await pressButton('Save file');
  await pressControl('tab', 'Containers');
  await deleteContainer('Safe');
  await deleteContainer('Envelope');
  await screen.findByText('No containers yet');

  await openPreview(platform, platform.fileAccess.savedFiles[0].bytes);
  await pressButton('Restore records');

  expect(await screen.findByLabelText('Safe, $41.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Envelope, $20.00')).toBeOnTheScreen();
  await pressControl('tab', 'History');
  expect(getEntryTitles()).toEqual(['rent', 'Cash added']);
  expect(await describeLedger(fixture)).toEqual(ledgerBefore);
});

it('acceptance 11: a wrong passphrase shows an error and changes nothing', async () => {
  const fixture = await createTransferFixture();
  const tablesBefore = await dumpTables(fixture.database);
  await renderApp(fixture.platform);
  await openImport();
  await chooseFile(fixture.platform, await exportFile(fixture));

  await submitPassphrase('wrong passphrase');

  expect(await screen.findByText(/^That passphrase is wrong/)).toBeOnTheScreen();
  expect(await dumpTables(fixture.database)).toEqual(tablesBefore);
});
