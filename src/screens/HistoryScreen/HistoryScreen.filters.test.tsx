import {fireEvent, screen} from '@testing-library/react-native';

import {buildRemoval, ONE_20_BILL} from '@test/builders';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {getEntryTitles, getFlowLabels, renderHistory} from '@test/historyScreenHelpers';
import {createTransferFixture} from '@test/ledgerFixture';
import {fillField, flushUpdates, pressButton, pressControl} from '@test/renderApp';

/** Today's opening count and transfer, and a removal on 20 December. */
async function renderThreeEntries() {
  const fixture = await createTransferFixture();
  await fixture.ledgerService.saveTransaction(
    buildRemoval(fixture.safe, ONE_20_BILL, {
      note: 'Café',
      occurredAt: '2026-12-20T18:00:00.000Z',
    }),
  );
  await renderHistory(fixture.platform);
  return fixture;
}

async function selectFilter(filterName, optionName) {
  await pressButton(new RegExp(`^${filterName}: `));
  await pressControl('radio', optionName);
}

async function searchHistory(text) {
  await pressButton('Search');
  await fillField('Search notes and amounts', text);
  await screen.findByText('Clear filters');
  await flushUpdates();
}

it.each([
  ['Container', 'Envelope', ['rent']],
  ['Type', 'Cash removed', ['Café']],
  ['Date', 'Today', ['rent', 'Cash added']],
])('filters by %s: %s', async (filterName, optionName, expected) => {
  await renderThreeEntries();

  await selectFilter(filterName, optionName);

  expect(getEntryTitles()).toEqual(expected);
});

it('moves the first day of a custom range back to an earlier last day', async () => {
  const {platform} = await renderThreeEntries();
  platform.dateTimePicker.selectedDate = new Date('2026-12-20T00:00');

  await pressButton('Date: Any date');
  await pressButton('Custom range');
  await pressButton(/^Last day,/);
  await pressButton('Show entries');

  expect(getEntryTitles()).toEqual(['Café']);
});

it('shows In, Out and Net on a filtered list', async () => {
  await renderThreeEntries();

  await selectFilter('Container', 'Safe');

  expect(getFlowLabels()).toEqual(['In: +$61.00', 'Out: −$40.00', 'Net: +$21.00']);
});

it('loads the totals on retry after a failed read', async () => {
  const {platform} = await renderThreeEntries();
  const stopFailing = failStatements(platform, /AS inflowMinor/);
  await selectFilter('Container', 'Envelope');

  stopFailing();
  await pressButton('Try again');

  expect(getFlowLabels()).toEqual(['In: +$20.00', 'Out: $0.00', 'Net: +$20.00']);
});

describe('search', () => {
  it('narrows the list', async () => {
    await renderThreeEntries();

    await searchHistory('cafe');

    expect(getEntryTitles()).toEqual(['Café']);
  });

  it('says when nothing matches', async () => {
    await renderThreeEntries();

    await searchHistory('holiday');

    expect(screen.getByText('No matching entries')).toBeOnTheScreen();
  });

  it.each(['Clear filters', 'Close search'])('lists everything again after %s', async name => {
    await renderThreeEntries();
    await searchHistory('holiday');

    await pressButton(name);

    expect(getEntryTitles()).toEqual(['rent', 'Cash added', 'Café']);
  });
});

describe('export', () => {
  it('says that the file is not encrypted', async () => {
    await renderThreeEntries();

    await pressButton('Export as CSV');

    expect(screen.getByText(/This file is not encrypted/)).toBeOnTheScreen();
  });

  it.each([
    ['Share', 'sharedFiles'],
    ['Save file', 'savedFiles'],
  ])('delivers only the filtered entries through %s', async (buttonName, fileListName) => {
    const {platform} = await renderThreeEntries();
    await selectFilter('Type', 'Cash removed');

    await pressButton('Export as CSV');
    await pressButton(buttonName);

    const [{bytes}] = platform.fileAccess[fileListName];
    expect(Buffer.from(bytes).toString().trim().split('\r\n').slice(1)).toEqual([
      '2026-12-20,18:00:00,Cash removed,Safe,,-20.00,-20.00,USD,Café,$20 bills × 1,,',
    ]);
  });

  it('shows progress while it runs', async () => {
    const {platform} = await renderThreeEntries();
    await pressButton('Export as CSV');
    suspendStatements(platform, /FROM transaction_lines/);

    fireEvent.press(screen.getByRole('button', {name: 'Share'}));

    expect(screen.getByText('0 of 3 ready')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const {platform} = await renderThreeEntries();
    jest.spyOn(platform.fileAccess, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export as CSV');
    await pressButton('Share');

    expect(screen.getByText(/The file couldn’t be exported/)).toBeOnTheScreen();
  });
});
