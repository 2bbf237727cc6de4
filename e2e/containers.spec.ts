import {dragFirstRow} from './support/containerActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

test('acceptance 1: a fresh install has no containers and no combined total', async ({app}) => {
  await app.launch();

  await expect(app.getText('No containers yet')).toBeVisible();
  await expect(app.getText('Combined total')).toBeHidden();
});

test('acceptance 8: the combined total has one line per currency', async ({app}) => {
  await app.launchWithLedger({
    containers: [...SAFE_AND_ENVELOPE.containers, {name: 'Wallet', currencyCode: 'EUR'}],
    transactions: [
      ...SAFE_AND_ENVELOPE.transactions,
      {type: 'add', targetName: 'Wallet', cash: {bill: {5000: 1}}},
    ],
  });

  const combinedTotal = app.getControl('group', 'Combined total');
  await expect(combinedTotal).toContainText('$61.00USD · 2 containers');
  await expect(combinedTotal).toContainText('€50.00EUR · 1 container');
});

test('a new container survives a restart', async ({app}) => {
  await app.launch();
  await app.pressButton('Create');
  await app.fillField('Name', 'Safe');
  await app.pressButton('Create');
  await app.getText('Count your cash to begin').waitFor();

  await app.launch();

  await expect(app.getButton('Safe, $0.00')).toBeVisible();
});

test('a goal shows its progress', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.pressRow('Safe');
  await app.pressButton('Edit');
  await app.fillField('Goal (optional)', '200');

  await app.pressButton('Save');

  await expect(app.getControl('progressbar', '30% of $200')).toBeVisible();
});

test('dragging a handle reorders the containers', async ({app, page}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);

  await dragFirstRow(app, 90);
  await page.mouse.up();

  await expect(page.getByRole('button', {name: /, \$/})).toContainText(['Envelope', 'Safe']);
});

test('the combined total stays in view with a long list', async ({app}) => {
  const containers = Array.from({length: 15}, (_, index) => ({name: `Week ${index + 1}`}));

  await app.launchWithLedger({containers});

  await expect(app.getText('Combined total')).toBeInViewport();
});

test('the control panel loads the demo data', async ({page}) => {
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByText('No containers yet').waitFor();

  await page.getByRole('button', {name: 'Load demo data'}).click();

  await expect(phone.getByRole('button', {name: 'Home safe, $2,850.30'})).toBeVisible();
});
