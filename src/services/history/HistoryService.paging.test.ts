import {buildAddition, ONE_20_BILL} from '@test/builders';
import {buildHistoryFilter, createLongHistoryFixture} from '@test/historyFixture';
import {createTransferFixture} from '@test/ledgerFixture';

async function readPages(historyService, filter, firstCursor, cursorName) {
  const pages = [await historyService.getPage(filter, firstCursor)];
  while (pages.at(-1)[cursorName] !== null) {
    pages.push(await historyService.getPage(filter, pages.at(-1)[cursorName]));
  }
  return pages;
}

function getNotes(pages) {
  return pages.flatMap(page => page.entries.map(entry => entry.note));
}

function buildSaleNotes(newestNumber, oldestNumber) {
  return Array.from(
    {length: newestNumber - oldestNumber + 1},
    (_, index) => `Sale ${newestNumber - index}`,
  );
}

const TIME_RANGE = {start: '2026-01-01T01:00:00.000Z', end: '2026-01-02T14:00:00.000Z'};

describe.each([
  {scope: 'all containers', getOverrides: () => ({}), expected: buildSaleNotes(150, 1)},
  {
    scope: 'one container',
    getOverrides: ({id}) => ({containerId: id}),
    expected: buildSaleNotes(150, 1),
  },
  {
    scope: 'a time range',
    getOverrides: () => ({timeRange: TIME_RANGE}),
    expected: buildSaleNotes(117, 4),
  },
])('paging through $scope', ({getOverrides, expected}) => {
  it('lists each transaction once, newest first, across equal times', async () => {
    const {historyService, container} = await createLongHistoryFixture(150);
    const filter = buildHistoryFilter(getOverrides(container));

    const pages = await readPages(historyService, filter, null, 'olderCursor');

    expect(getNotes(pages)).toEqual(expected);
  });

  it('returns through the same pages', async () => {
    const {historyService, container} = await createLongHistoryFixture(150);
    const filter = buildHistoryFilter(getOverrides(container));
    const [first, second, last] = await readPages(historyService, filter, null, 'olderCursor');

    const pages = await readPages(historyService, filter, last.newerCursor, 'newerCursor');

    expect(pages).toEqual([second, first]);
  });
});

it('sorts by occurredAt while undo eligibility follows createdAt', async () => {
  const {historyService, ledgerService, safe} = await createTransferFixture();
  await ledgerService.saveTransaction(
    buildAddition(safe, ONE_20_BILL, {
      note: 'backdated',
      occurredAt: '2026-05-01T10:00:00.000Z',
    }),
  );

  const {entries} = await historyService.getPage(buildHistoryFilter(), null);

  expect(entries).toMatchObject([
    {note: 'rent', isUndoable: false},
    {note: null, isUndoable: false},
    {note: 'backdated', isUndoable: true},
  ]);
});
