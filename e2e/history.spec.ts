import {openMenuAction} from './support/containerActions';
import {downloadText} from './support/downloadActions';
import {editNote, getEntries, launchHistory} from './support/historyActions';
import {AFTER_RENT_TRANSFER, RENT_TRANSFER, SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

test('acceptance 7: undoing a transfer restores the totals, strikes it through and moves Undo', async ({
  app,
  page,
}) => {
  await launchHistory(app, AFTER_RENT_TRANSFER);

  await app.pressButton('Undo: rent');
  await app.pressButton('Undo');

  await expect(app.getText('rent')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(page.getByRole('button', {name: /^Undo: /})).toHaveAccessibleName(
    'Undo: Cash added',
  );
  await app.openTab('Containers');
  await expect(app.getButton('Safe, $61.00')).toBeVisible();
  await expect(app.getButton('Envelope, $0.00')).toBeVisible();
});

test.describe('in Hong Kong on 29 April at 07:30', () => {
  test.use({timezoneId: 'Asia/Hong_Kong'});

  test('a saved entry is listed, filtered and exported under 29 April', async ({app, page}) => {
    await page.clock.setSystemTime('2027-04-29T07:30:00+08:00');
    await app.launchWithLedger({
      containers: [{name: 'Safe'}],
      transactions: [{type: 'add', targetName: 'Safe', cash: {bill: {2000: 1}}, time: '07:30'}],
    });
    await page.clock.setSystemTime('2027-05-05T12:00:00+08:00');

    await app.openTab('History');
    await app.pressButton('Date: Any date');
    await app.pressControl('radio', 'Last 7 days');

    await expect(app.getControl('heading', 'Thu, Apr 29')).toBeVisible();
    await app.pressButton('Export as CSV');
    expect(await downloadText(app, 'Save file')).toContain('2027-04-29,07:30:00');
  });
});

test('an edited note is found by a search without its accents', async ({app}) => {
  await launchHistory(app, AFTER_RENT_TRANSFER);
  await editNote(app, 'rent', 'Café Olé');

  await app.pressButton('Search');
  await app.fillField('Search notes and amounts', 'CAFE');

  await expect(getEntries(app)).toHaveText([/Café Olé/]);
});

test('a filter answers what was taken today', async ({app}) => {
  await launchHistory(app);

  await app.pressButton('Container: All containers');
  await app.pressControl('radio', 'Groceries');
  await app.pressButton('Date: Any date');
  await app.pressControl('radio', 'Today');

  await expect(app.getControl('group', 'In: +$120.00')).toBeVisible();
  await expect(app.getControl('group', 'Out: −$12.50')).toBeVisible();
  await expect(app.getControl('group', 'Net: +$107.50')).toBeVisible();
});

test('a container’s history exports as CSV from its own side', async ({app}) => {
  await app.launchWithLedger(AFTER_RENT_TRANSFER);
  await app.pressRow('Safe');
  await app.pressButton('History');
  await app.pressButton('Export as CSV');

  const text = await downloadText(app, 'Share');

  expect(text).toContain('Transfer,Safe,Envelope,-20.00,-20.00,USD,rent,$20 bills × 1');
});

test('a container’s count sheet is shared as text', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await openMenuAction(app, 'Safe', 'share');

  expect(await downloadText(app, 'Share as text')).toContain('$20 × 3 = $60.00');
});

test('a transaction’s count sheet is shared as text', async ({app}) => {
  await launchHistory(app, AFTER_RENT_TRANSFER);
  await app.pressRow('rent');
  await app.pressButton('Share count sheet');

  expect(await downloadText(app, 'Share as text')).toContain(
    'From: Safe\nTo: Envelope\nNote: rent',
  );
});

test('Repeat saves the same transfer again', async ({app}) => {
  await launchHistory(app, AFTER_RENT_TRANSFER);
  await app.pressRow('rent');

  await app.pressButton('Repeat');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(getEntries(app).filter({hasText: 'rent'})).toHaveCount(2);
  await app.openTab('Containers');
  await expect(app.getButton('Envelope, $40.00')).toBeVisible();
});

test('Reverse corrects an old payment with change, and keeps later entries', async ({app}) => {
  const payment = {
    type: 'remove',
    sourceName: 'Safe',
    cash: {bill: {2000: 1}},
    returnedCash: {bill: {500: 1}},
    note: 'Bakery',
  };
  await launchHistory(app, {
    ...SAFE_AND_ENVELOPE,
    transactions: [...SAFE_AND_ENVELOPE.transactions, payment, RENT_TRANSFER],
  });
  await app.pressRow('Bakery');

  await app.pressButton('Reverse');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.getButton(/^Reversal: Bakery, \+\$15\.00,/)).toBeVisible();
  await app.openTab('Containers');
  await expect(app.getButton('Safe, $41.00')).toBeVisible();
});
