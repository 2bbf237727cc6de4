import {act, screen, within} from '@testing-library/react-native';

import {
  buildAddition,
  buildExchange,
  buildRecount,
  buildRemoval,
  ONE_20_BILL,
  USD_10_BILL,
  USD_20_BILL,
} from '@test/builders';
import {failStatements, simulateFullDisk, suspendStatements} from '@test/databaseHelpers';
import {
  confirmUndo,
  getEntryLabels,
  getEntryTitles,
  getUndoLabels,
  renderHistory,
} from '@test/historyScreenHelpers';
import {createLedgerFixture, createTransferFixture} from '@test/ledgerFixture';
import {openContainer, pressButton, pressControl, renderApp} from '@test/renderApp';
import {deleteContainer} from '@test/screenHelpers';

const PAGE_STATEMENT = /ORDER BY occurred_at DESC, id DESC/;

it('shows a spinner while loading', async () => {
  const {platform} = await createTransferFixture();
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
  const {platform} = await createTransferFixture();
  const stopFailing = failStatements(platform, PAGE_STATEMENT);
  await renderHistory(platform);

  stopFailing();
  await pressButton('Try again');

  expect(getEntryTitles()).toEqual(['rent', 'Cash added']);
});

it('lists every type of transaction with its signed amount', async () => {
  const {platform, ledgerService, safe, envelope} = await createTransferFixture();
  await ledgerService.saveTransaction(buildRemoval(safe, ONE_20_BILL, {note: 'Bakery\nRolls'}));
  await ledgerService.saveTransaction(buildExchange(envelope, ONE_20_BILL, {[USD_10_BILL.id]: 2}));
  await ledgerService.saveTransaction(buildRecount(safe, {[USD_20_BILL.id]: 1}));

  await renderHistory(platform);

  expect(getEntryLabels()).toEqual([
    'Recount, −$1.00, Safe, Today, 9:41\u00a0AM',
    'Bill broken, Envelope, Today, 9:41\u00a0AM',
    'Bakery, −$20.00, Cash removed, Safe, Today, 9:41\u00a0AM',
    'rent, $20.00, Transfer, Safe to Envelope, Today, 9:41\u00a0AM',
    'Cash added, +$61.00, Safe, Today, 9:41\u00a0AM',
  ]);
});

it('groups the entries under one heading per day', async () => {
  const {platform, ledgerService, safe} = await createTransferFixture();
  for (const occurredAt of ['2027-01-07T23:59:59.999Z', '2026-12-31T00:00:00.000Z']) {
    await ledgerService.saveTransaction(buildAddition(safe, ONE_20_BILL, {occurredAt}));
  }

  await renderHistory(platform);

  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Thu, Dec 31, 2026']);
});

it('relabels Today when the app returns on the next day', async () => {
  const {platform} = await createTransferFixture();
  await renderHistory(platform);

  platform.clock.setWallTime('2027-01-09T08:00:00.000Z');
  await act(async () => platform.appLifecycle.emitEvent('active'));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it.each([
  ['Safe', 'rent, −$20.00, Transfer, To Envelope, Today, 9:41\u00a0AM'],
  ['Envelope', 'rent, +$20.00, Transfer, From Safe, Today, 9:41\u00a0AM'],
])('signs a transfer from the side of %s in its history', async (containerName, expected) => {
  const {platform} = await createTransferFixture();
  await renderApp(platform);

  await openContainer(containerName);
  await pressButton('History');

  expect(getEntryLabels()[0]).toBe(expected);
});

describe('while another screen changes the ledger', () => {
  it('reads no page', async () => {
    const {platform} = await createTransferFixture();
    await renderHistory(platform);
    platform.databaseDriver.onStatement = jest.fn();

    await deleteContainer('Envelope');

    expect(platform.databaseDriver.onStatement).not.toHaveBeenCalledWith(
      expect.stringMatching(PAGE_STATEMENT),
    );
  });

  it('shows the change on return', async () => {
    const {platform} = await createTransferFixture();
    await renderHistory(platform);

    await deleteContainer('Envelope');
    await pressControl('tab', 'History');

    expect(getEntryLabels()[0]).toBe(
      'rent, −$20.00, Transfer, Safe to (deleted container), Today, 9:41\u00a0AM',
    );
  });
});

describe('Undo', () => {
  async function openUndoDialog() {
    const fixture = await createTransferFixture();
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
    simulateFullDisk(platform, /INSERT INTO holdings/);

    await confirmUndo();

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });
});

it('masks the rows, the totals and the Undo dialog while amounts are hidden', async () => {
  const {platform, settingsService} = await createTransferFixture();
  await settingsService.updateSettings({areAmountsHidden: true});
  await renderHistory(platform);

  await pressButton('Date: Any date');
  await pressControl('radio', 'Today');
  await pressButton('Undo: rent');

  expect(screen.queryAllByText(/\$\d/, {includeHiddenElements: true})).toEqual([]);
  expect(screen.queryAllByLabelText(/\$\d/, {includeHiddenElements: true})).toEqual([]);
});
