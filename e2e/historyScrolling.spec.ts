import {editNote, launchHistory} from './support/historyActions';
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
  await app.waitUntilStable();
}

test.describe('at the oldest entry of a history with more pages than are kept', () => {
  test.slow();

  test.beforeEach(async ({app}) => {
    await launchHistory(app, LONG_LEDGER);
    await scrollToEntry(app, 'Sale 1', 1000);
  });

  test('fewer than 40 rows are mounted', async ({page}) => {
    await expect.poll(() => page.getByText(/^Sale \d+$/).count()).toBeLessThan(40);
  });

  test('scrolling up reloads the evicted pages', async ({app}) => {
    await scrollToEntry(app, `Sale ${SALE_COUNT}`, -1000);

    await expect(app.getRow(`Sale ${SALE_COUNT}`)).toBeInViewport();
  });

  test('editing a note keeps the scroll position', async ({app}) => {
    await editNote(app, 'Sale 1', 'First sale');

    await expect(app.getRow('First sale')).toBeInViewport();
  });

  test('opening another tab keeps the scroll position', async ({app}) => {
    await app.openTab('Containers');
    await app.openTab('History');

    await expect(app.getRow('Sale 1')).toBeInViewport();
  });
});

test('Back from an entry returns to the same position', async ({app}) => {
  await launchHistory(app);
  await app.getText('Bakery').hover();
  await app.page.mouse.wheel(0, 1000);
  await expect(app.getText('Bakery')).not.toBeInViewport();
  await app.waitUntilStable();
  const marketEntries = app.page.getByRole('button', {name: /^Farmers’ market,/});
  const entry = app.getButton(await marketEntries.first().getAttribute('aria-label'));
  await entry.hover();
  await app.waitUntilStable();
  const expectedBounds = await entry.boundingBox();

  await entry.click();
  await app.getButton('Repeat').waitFor();
  await app.pressButton('Back');

  await expect.poll(() => entry.boundingBox()).toEqual(expectedBounds);
});

test('a list that was scrolled down shows a new entry after Save', async ({app}) => {
  await launchHistory(app);
  await scrollToEntry(app, 'Opening count', 1000);

  await app.pressButton('Count cash');
  await app.pressButton('Increase $20 bills');
  await app.pressButton('Save');

  await expect(app.getButton(/^Cash added, \+\$20\.00,/)).toBeInViewport();
});
