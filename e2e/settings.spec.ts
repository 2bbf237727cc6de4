import {addDenomination, removeDenomination} from './support/denominationActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

test.beforeEach(async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.openTab('Settings');
});

test('keeps a denomination hidden across a restart', async ({app}) => {
  await app.pressButton('Denominations');
  await app.pressControl('switch', 'Show $50 bills');
  await expect(app.getControl('switch', 'Show $50 bills')).not.toBeChecked();

  await app.launch();
  await app.openTab('Settings');
  await app.pressButton('Denominations');

  await expect(app.getControl('switch', 'Show $50 bills')).not.toBeChecked();
});

test('adds a custom coin', async ({app}) => {
  await app.pressButton('Denominations');

  await addDenomination(app, 'coin', '2.50');

  await expect(app.getControl('switch', 'Show $2.50 coins')).toBeChecked();
});

test('removes a custom coin', async ({app}) => {
  await app.pressButton('Denominations');
  await addDenomination(app, 'coin', '2.50');

  await removeDenomination(app, '$2.50 coins');

  await expect(app.getText('$2.50')).toBeHidden();
});

test('keeps the language across a restart', async ({app}) => {
  await app.pressButton('Language, System');
  await app.pressControl('radio', 'Español');
  await app.getControl('heading', 'Ajustes').waitFor();

  await app.launch();

  await expect(app.getControl('heading', 'Cajas')).toBeVisible();
});

test('applies the dark appearance on a light device', async ({app}) => {
  await app.pressButton('Appearance, System');

  await app.pressControl('radio', 'Dark');

  await expect(app.getControl('heading', 'Settings')).toHaveCSS('color', 'rgb(242, 242, 250)');
});

test('offers a newly shown denomination when counting', async ({app}) => {
  await app.pressButton('Denominations');
  await app.pressControl('switch', 'Show $2 bills');
  await app.pressButton('Back');

  await app.pressButton('Count cash');

  await expect(app.getField('$2 bills, quantity')).toBeVisible();
});
