import {screen} from '@testing-library/react-native';

import {createFastKeyPlatform, describeLedger, exportFile} from '../backupFixture';
import {
  chooseFile,
  openExport,
  openImport,
  openPreview,
  submitNewPassphrase,
  submitPassphrase,
} from '../backupScreenHelpers';
import {dumpTables} from '../databaseHelpers';
import {getEntryTitles} from '../historyScreenHelpers';
import {createTransferFixture} from '../ledgerFixture';
import {pressButton, pressControl, renderApp} from '../renderApp';
import {deleteContainer} from '../screenHelpers';

it('acceptance 10: an exported backup restores deleted containers exactly', async () => {
  const fixture = await createTransferFixture(createFastKeyPlatform());
  const {platform} = fixture;
  const ledgerBefore = await describeLedger(fixture);
  await renderApp(platform);
  await openExport();
  await submitNewPassphrase();
  await pressButton('Save file');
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
  const fixture = await createTransferFixture(createFastKeyPlatform());
  const tablesBefore = await dumpTables(fixture.database);
  await renderApp(fixture.platform);
  await openImport();
  await chooseFile(fixture.platform, await exportFile(fixture));

  await submitPassphrase('wrong passphrase');

  expect(await screen.findByText(/^That passphrase is wrong/)).toBeOnTheScreen();
  expect(await dumpTables(fixture.database)).toEqual(tablesBefore);
});
