import {
  closeKeyboard,
  fillNote,
  fillQuantities,
  getFooter,
  launchCount,
} from './support/countActions';
import {addDenomination} from './support/denominationActions';
import {getEntries} from './support/historyActions';
import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

test('acceptance 2: an opening count shows in the footer, then in the detail view', async ({
  app,
}) => {
  await launchCount(app, 'add', {containers: [{name: 'Safe'}]});

  await fillQuantities(app, {'$20 bills': 3, '25¢ coins': 4});
  await expect(getFooter(app).getByText('$61.00', {exact: true})).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getField('$20 bills, quantity 3, $60.00')).toBeVisible();
  await expect(app.getField('25¢ coins, quantity 4, $1.00')).toBeVisible();
  await expect(app.getText('$61.00')).toBeVisible();
});

test('acceptance 3: a cancelled count changes neither the total nor the history', async ({app}) => {
  await launchCount(app, 'add');
  await fillQuantities(app, {'$10 bills': 5});

  await app.pressButton('Cancel');
  await app.pressButton('Discard');

  await expect(app.getText('$61.00')).toBeVisible();
  await app.pressButton('History');
  await expect(getEntries(app)).toHaveCount(1);
});

test('acceptance 4: removing more than is held shows the limit and disables Save', async ({
  app,
}) => {
  await launchCount(app, 'remove');

  await fillQuantities(app, {'$20 bills': 4});

  await expect(app.getText('Only 3 available')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
});

test('acceptance 5: a transfer moves the cash and appears in both histories', async ({
  app,
  page,
}) => {
  await launchCount(app, 'transfer');

  await app.pressButton('Increase $20 bills');
  await fillNote(app, 'rent');
  await closeKeyboard(app);
  await app.pressButton('Save');

  await app.pressButton('Back');
  for (const rowName of ['Safe, $41.00', 'Envelope, $20.00']) {
    await app.pressButton(rowName);
    await app.pressButton('History');
    await expect(page.getByRole('button', {name: /^rent,/})).toHaveCount(1);
    await app.pressButton('Back');
    await app.pressButton('Back');
  }
});

test('acceptance 6: a container of another currency is not offered as a target', async ({app}) => {
  const containers = [...SAFE_AND_ENVELOPE.containers, {name: 'Wallet', currencyCode: 'EUR'}];
  await launchCount(app, 'transfer', {...SAFE_AND_ENVELOPE, containers});

  await app.pressButton('To: Envelope');

  await expect(app.getControl('radiogroup', 'Transfer to').getByRole('radio')).toHaveText([
    /Envelope/,
  ]);
});

test('the whole USD grid fits above the footer', async ({app}) => {
  await launchCount(app, 'add');

  await expect(app.getButton('Increase $100 bills')).toBeInViewport({ratio: 1});
  await expect(app.getButton('Increase $1 bills')).toBeInViewport({ratio: 1});
});

test('a whole count and its note are typed without closing the keyboard', async ({app, page}) => {
  await launchCount(app, 'add');
  await app.getField('$100 bills, quantity').focus();

  for (const field of await page.getByRole('textbox').all()) {
    await expect(field).toBeFocused();
    await page.keyboard.type('2');
    await app.getButton('Next').click({delay: 150});
  }

  await expect(app.getField('Note')).toBeFocused();
  await expect(getFooter(app)).toContainText('$372.82');
});

test('a tap on a quantity selects it, so that typing replaces it', async ({app, page}) => {
  await launchCount(app, 'add');
  await fillQuantities(app, {'$20 bills': 37});
  const field = app.getField('$20 bills, quantity');
  // The wrapper receives the touch, so that a swipe from the field scrolls on Android.
  await expect(field).toHaveCSS('pointer-events', 'none');

  await field.locator('..').click();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('15');

  await expect(field).toHaveValue('15');
});

test('a note that is too long keeps its end', async ({app}) => {
  const note = `${'n'.repeat(500)} end`;
  await launchCount(app, 'add');
  await app.pressButton('Add a note');

  await app.fillField('Note', note);

  await expect(app.getField('Note')).toHaveValue(note);
});

test('the amount sheet focuses its field', async ({app}) => {
  await launchCount(app, 'add');

  await app.pressButton(/Enter amount$/);

  await expect(app.getField('Amount')).toBeFocused();
});

test('Previous selects the quantity before, so that typing replaces it', async ({app, page}) => {
  await launchCount(app, 'add');
  await app.fillField('$20 bills, quantity', '37');
  await app.pressButton('Next');

  await app.pressButton('Previous');
  await expect(app.getField('$20 bills, quantity')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('4');

  await expect(app.getField('$20 bills, quantity')).toHaveValue('4');
});

test('a held stepper repeats up to the available count', async ({app, page}) => {
  await launchCount(app, 'remove');

  await app.getButton('Increase 25¢ coins').hover();
  await app.waitUntilStable();
  await page.mouse.down();
  await expect(app.getField('25¢ coins, quantity')).toHaveValue('4');
  await page.mouse.up();

  await expect(getFooter(app)).toContainText('New total $60.00');
});

test('a custom coin is counted', async ({app}) => {
  await launchCount(app, 'add');

  await addDenomination(app, 'coin', '2.50');
  await app.pressButton('Increase $2.50 coins');
  await app.pressButton('Save');

  await expect(app.getText('$63.50')).toBeVisible();
});

test.describe('at 320 points with twice the font size', () => {
  test.use({viewport: {width: 320, height: 640}, fontScale: 2});

  test('the first and the last stepper and Save are usable', async ({app}) => {
    await launchCount(app, 'add');

    await app.pressButton('Increase $100 bills');
    await app.pressButton('Increase 1¢ coins');
    await expect(app.getButton('Save')).toBeInViewport({ratio: 1});
    await app.pressButton('Save');

    await expect(app.getText('$161.01')).toBeVisible();
  });
});
