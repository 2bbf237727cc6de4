import fs from 'node:fs';

import {SAFE_AND_ENVELOPE} from './support/ledgerSeeds';
import {expect, test} from './support/test';

const RENT_TRANSFER = {
  type: 'transfer',
  sourceName: 'Safe',
  targetName: 'Envelope',
  cash: {bill: {2000: 1}},
  note: 'rent',
};
const AFTER_TRANSFER = {
  ...SAFE_AND_ENVELOPE,
  transactions: [...SAFE_AND_ENVELOPE.transactions, RENT_TRANSFER],
};

async function openHistory(app, seed = undefined) {
  await app.launchWithLedger(seed);
  await app.pressControl('tab', 'History');
}

function getEntries(page) {
  return page.getByRole('button', {name: /, \d+:\d\d [AP]M$/});
}

async function downloadText(app, buttonName) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return fs.readFileSync(await (await downloadPromise).path(), 'utf8');
}

test('acceptance 7: undoing a transfer restores the totals, strikes it through and moves Undo', async ({
  app,
  page,
}) => {
  await openHistory(app, AFTER_TRANSFER);

  await app.pressButton('Undo: rent');
  await app.pressButton('Undo');

  await expect(app.getText('rent')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(page.getByRole('button', {name: /^Undo: /})).toHaveAccessibleName(
    'Undo: Cash added',
  );
  await app.pressControl('tab', 'Containers');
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

    await app.pressControl('tab', 'History');
    await app.pressButton('Date: Any date');
    await app.pressControl('radio', 'Last 7 days');

    await expect(app.getControl('heading', 'Thu, Apr 29')).toBeVisible();
    await app.pressButton('Export as CSV');
    expect(await downloadText(app, 'Save file')).toContain('2027-04-29,07:30:00');
  });
});

test('an edited note is found by a search without its accents', async ({app, page}) => {
  await openHistory(app, AFTER_TRANSFER);
  await app.pressButton(/^rent,/);
  await app.pressButton('Edit note');
  await app.fillField('Note', 'Café Olé');
  await app.pressButton('Save');
  await app.getButton('Edit note').waitFor();
  await app.pressButton('Back');

  await app.pressButton('Search');
  await app.fillField('Search notes and amounts', 'CAFE');

  await expect(getEntries(page)).toHaveText([/Café Olé/]);
});

test('a filter answers what was taken today', async ({app}) => {
  await openHistory(app);

  await app.pressButton('Container: All containers');
  await app.pressControl('radio', 'Groceries');
  await app.pressButton('Date: Any date');
  await app.pressControl('radio', 'Today');

  await expect(app.getControl('group', 'In: +$120.00')).toBeVisible();
  await expect(app.getControl('group', 'Out: −$12.50')).toBeVisible();
  await expect(app.getControl('group', 'Net: +$107.50')).toBeVisible();
});

test('a container’s history exports as CSV from its own side', async ({app}) => {
  await app.launchWithLedger(AFTER_TRANSFER);
  await app.openContainer('Safe');
  await app.pressButton('History');
  await app.pressButton('Export as CSV');

  const text = await downloadText(app, 'Share file');

  expect(text).toContain('Transfer,Safe,Envelope,-20.00,-20.00,USD,rent,$20 bills × 1');
});

test('a container’s count sheet is shared as text', async ({app}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.openContainer('Safe');
  await app.pressButton('More');
  await app.pressButton(/^Share count sheet,/);

  expect(await downloadText(app, 'Share as text')).toContain('$20 × 3 = $60.00');
});

test('a transaction’s count sheet is shared as text', async ({app}) => {
  await openHistory(app, AFTER_TRANSFER);
  await app.pressButton(/^rent,/);
  await app.pressButton('Share count sheet');

  expect(await downloadText(app, 'Share as text')).toContain(
    'From: Safe\nTo: Envelope\nNote: rent',
  );
});

test('Repeat saves the same transfer again', async ({app}) => {
  await openHistory(app, AFTER_TRANSFER);
  await app.pressButton(/^rent,/);

  await app.pressButton('Repeat');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(getEntries(app.page).filter({hasText: 'rent'})).toHaveCount(2);
  await app.pressControl('tab', 'Containers');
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
  await openHistory(app, {
    ...SAFE_AND_ENVELOPE,
    transactions: [...SAFE_AND_ENVELOPE.transactions, payment, RENT_TRANSFER],
  });
  await app.pressButton(/^Bakery,/);

  await app.pressButton('Reverse');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.getButton(/^Reversal: Bakery, \+\$15\.00,/)).toBeVisible();
  await app.pressControl('tab', 'Containers');
  await expect(app.getButton('Safe, $41.00')).toBeVisible();
});
