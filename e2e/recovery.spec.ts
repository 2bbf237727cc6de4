import {PIN_LOCKED_LEDGER} from './support/lockHelpers';
import {expect, test} from './support/test';

test.describe('after the database key is lost', () => {
  test.beforeEach(async ({app}) => {
    await app.launchWithLedger(PIN_LOCKED_LEDGER);
    await app.callControl('loseDatabaseKey');
    await app.launch();
    await expect(app.getText('Records cannot be opened')).toBeVisible();
  });

  test('an imported backup opens, also after a restart', async ({app}) => {
    await app.pressButton('Import backup');
    const fileChooserPromise = app.page.waitForEvent('filechooser');
    await app.pressButton('Choose file');
    await (await fileChooserPromise).setFiles('test/fixtures/sample-backup.json');
    await app.fillField('Passphrase', 'sample passphrase');
    await app.pressButton('Open backup');
    await app.pressButton('Replace my records');

    await expect(app.getText('Backup imported')).toBeVisible();
    await app.launch();
    await expect(app.getButton(/^Safe, \$246\.00/)).toBeVisible();
  });

  test('starting over leads to the first-run screen', async ({app}) => {
    await app.pressButton('Start over');
    await app.fillField('Type “ERASE” to confirm', 'erase');
    await app.pressButton('Erase');

    await expect(app.getText('No containers yet')).toBeVisible();
  });
});
