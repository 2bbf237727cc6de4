import {chooseFile, SAMPLE_BACKUP_PATH, submitPassphrase} from './support/backupActions';
import {PIN_LOCKED_LEDGER} from './support/lockActions';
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
    await chooseFile(app, SAMPLE_BACKUP_PATH);
    await submitPassphrase(app);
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
