import {act, screen, within} from '@testing-library/react-native';

import {
  buildAddition,
  buildExchange,
  buildRecount,
  buildRemoval,
  USD_10_BILL,
  USD_20_BILL,
} from '@test/builders';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {createHistoryFixture, ONE_20_USD_BILL} from '@test/historyFixture';
import {
  confirmUndo,
  getEntryLabels,
  getEntryTitles,
  getUndoLabels,
  renderHistory,
} from '@test/historyScreenHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {fillField, openContainer, pressButton, pressControl, renderApp} from '@test/renderApp';

const PAGE_STATEMENT = /ORDER BY occurred_at DESC, id DESC/;

async function deleteEnvelope() {
  await pressControl('tab', 'Containers');
  await openContainer('Envelope');
  await pressButton('Edit');
  await pressButton('Delete container');
  await fillField('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Delete');
}

it('shows a spinner while loading', async () => {
  const {platform} = await createHistoryFixture();
  suspendStatements(platform, PAGE_STATEMENT);

  await renderHistory(platform);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  const {platform} = await createLedgerFixture();

  await renderHistory(platform);

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('loads the list on retry after a failed read', async () => {
  const {platform} = await createHistoryFixture();
  const stopFailing = failStatements(platform, PAGE_STATEMENT);
  await renderHistory(platform);

  stopFailing();
  await pressButton('Try again');

  expect(getEntryTitles()).toEqual(['rent', 'Cash added']);
});

it('lists every type of transaction with its signed amount', async () => {
  const {platform, ledgerService, safe, envelope} = await createHistoryFixture();
  await ledgerService.saveTransaction(buildRemoval(safe, ONE_20_USD_BILL, {note: 'Bakery\nRolls'}));
  await ledgerService.saveTransaction(
    buildExchange(envelope, ONE_20_USD_BILL, {[USD_10_BILL.id]: 2}),
  );
  await ledgerService.saveTransaction(buildRecount(safe, {[USD_20_BILL.id]: 1}));

  await renderHistory(platform);

  expect(getEntryLabels()).toEqual([
    'Recount, −$1.00, Safe, Today, 9:41 AM',
    'Bill broken, $0.00, Envelope, Today, 9:41 AM',
    'Bakery, −$20.00, Cash removed, Safe, Today, 9:41 AM',
    'rent, $20.00, Transfer, Safe to Envelope, Today, 9:41 AM',
    'Cash added, +$61.00, Safe, Today, 9:41 AM',
  ]);
});

it('groups the entries under one heading per day', async () => {
  const {platform, ledgerService, safe} = await createHistoryFixture();
  for (const occurredAt of ['2027-01-07T23:59:59.999Z', '2026-12-31T00:00:00.000Z']) {
    await ledgerService.saveTransaction(buildAddition(safe, ONE_20_USD_BILL, {occurredAt}));
  }

  await renderHistory(platform);

  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Thu, Dec 31, 2026']);
});

it('relabels Today when the app returns on the next day', async () => {
  const {platform} = await createHistoryFixture();
  await renderHistory(platform);

  platform.clock.setWallTime('2027-01-09T08:00:00.000Z');
  await act(async () => platform.appLifecycle.emitEvent('active'));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it.each([
  ['Safe', 'rent, −$20.00, Transfer, To Envelope, Today, 9:41 AM'],
  ['Envelope', 'rent, +$20.00, Transfer, From Safe, Today, 9:41 AM'],
])('signs a transfer from the side of %s in its history', async (containerName, expected) => {
  const {platform} = await createHistoryFixture();
  await renderApp(platform);

  await openContainer(containerName);
  await pressButton('History');

  expect(getEntryLabels()[0]).toBe(expected);
});

describe('while another screen changes the ledger', () => {
  it('reads no page', async () => {
    const {platform} = await createHistoryFixture();
    await renderHistory(platform);
    platform.databaseDriver.onStatement = jest.fn();

    await deleteEnvelope();

    expect(platform.databaseDriver.onStatement).not.toHaveBeenCalledWith(
      expect.stringMatching(PAGE_STATEMENT),
    );
  });

  it('shows the change on return', async () => {
    const {platform} = await createHistoryFixture();
    await renderHistory(platform);

    await deleteEnvelope();
    await pressControl('tab', 'History');

    expect(getEntryLabels()[0]).toBe(
      'rent, −$20.00, Transfer, Safe to (deleted container), Today, 9:41 AM',
    );
  });
});

describe('Undo', () => {
  async function openUndoDialog() {
    const fixture = await createHistoryFixture();
    await renderHistory(fixture.platform);
    await pressButton('Undo: rent');
    return fixture;
  }

  it('shows the amount and where it goes', async () => {
    await openUndoDialog();

    const dialog = within(screen.getByLabelText('Undo this transfer?'));
    expect(dialog.getByText('$20.00')).toBeOnTheScreen();
    expect(dialog.getByText(/goes back from Envelope to Safe/)).toBeOnTheScreen();
  });

  it('changes nothing after Keep', async () => {
    await openUndoDialog();

    await pressButton('Keep');

    expect(getUndoLabels()).toEqual(['Undo: rent']);
  });

  it('shows a failure in the dialog', async () => {
    const {platform} = await openUndoDialog();
    failStatements(platform, /INSERT INTO holdings/, 'database or disk is full');

    await confirmUndo();

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });
});

it('masks the rows, the totals and the Undo dialog while amounts are hidden', async () => {
  const {platform, settingsService} = await createHistoryFixture();
  await settingsService.updateSettings({areAmountsHidden: true});
  await renderHistory(platform);

  await pressButton('Date: Any date');
  await pressControl('radio', 'Today');
  await pressButton('Undo: rent');

  expect(screen.queryAllByText(/\$\d/, {includeHiddenElements: true})).toEqual([]);
  expect(screen.queryAllByLabelText(/\$\d/, {includeHiddenElements: true})).toEqual([]);
});
