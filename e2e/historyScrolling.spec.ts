import {expect, test} from './support/test';

const SALE_COUNT = 270;
const LONG_LEDGER = {
  containers: [{name: 'Till'}],
  transactions: Array.from({length: SALE_COUNT}, (_, index) => ({
    type: 'add',
    targetName: 'Till',
    cash: {bill: {100: 1}},
    daysAgo: Math.floor((SALE_COUNT - index) / 7),
    note: `Sale ${index + 1}`,
  })),
};

async function scrollToEntry(app, title, deltaY) {
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, deltaY);
    await expect(app.getText(title)).toBeInViewport({timeout: 250});
  }).toPass({intervals: [0], timeout: 60_000});
}

test('a history of more pages than are kept scrolls to both ends', async ({app, page}) => {
  test.slow();
  await app.launchWithLedger(LONG_LEDGER);
  await app.pressControl('tab', 'History');

  await test.step('the oldest entry is reached with few rows mounted', async () => {
    await scrollToEntry(app, 'Sale 1', 1000);
    expect(await page.getByText(/^Sale \d+$/).count()).toBeLessThan(40);
  });

  await test.step('the position survives editing a note', async () => {
    await app.pressButton(/^Sale 1,/);
    await app.pressButton('Edit note');
    await app.fillField('Note', 'First sale');
    await app.pressButton('Save');
    await app.getButton('Edit note').waitFor();
    await app.pressButton('Back');
    await expect(app.getButton(/^First sale,/)).toBeInViewport();
  });

  await test.step('the position survives a visit to another tab', async () => {
    await app.pressControl('tab', 'Containers');
    await app.pressControl('tab', 'History');
    await expect(app.getButton(/^First sale,/)).toBeInViewport();
  });

  await test.step('the evicted pages load again on the way up', async () => {
    await scrollToEntry(app, `Sale ${SALE_COUNT}`, -1000);
  });
});

test('Back from an entry returns to the same position', async ({app}) => {
  await app.launchWithLedger();
  await app.pressControl('tab', 'History');
  await app.getText('Bakery').hover();
  await app.page.mouse.wheel(0, 1000);
  const marketEntries = app.page.getByRole('button', {name: /^Farmers’ market,/});
  const entry = app.getButton(await marketEntries.first().getAttribute('aria-label'));
  await entry.hover();
  const expectedBounds = await entry.boundingBox();

  await entry.click();
  await app.getButton('Repeat').waitFor();
  await app.pressButton('Back');

  await expect.poll(() => entry.boundingBox()).toEqual(expectedBounds);
});

test('a list that was scrolled down shows a new entry after Save', async ({app}) => {
  await app.launchWithLedger();
  await app.pressControl('tab', 'History');
  await scrollToEntry(app, 'Opening count', 1000);

  await app.pressButton('Count cash');
  await app.pressButton('Increase $20 bills');
  await app.pressButton('Save');

  await expect(app.getButton(/^Cash added, \+\$20\.00,/)).toBeInViewport();
});
