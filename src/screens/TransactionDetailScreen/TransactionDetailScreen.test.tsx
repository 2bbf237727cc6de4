import {screen, within} from '@testing-library/react-native';

import {
  buildExchange,
  buildRecount,
  buildRemoval,
  ONE_20_BILL,
  USD_5_BILL,
  USD_10_BILL,
  USD_20_BILL,
  USD_25_CENT_COIN,
} from '@test/builders';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {
  confirmUndo,
  getBreakdownLabels,
  getEntryTitles,
  renderTransactionDetail,
} from '@test/historyScreenHelpers';
import {createTransferFixture} from '@test/ledgerFixture';
import {fillField, pressButton} from '@test/renderApp';

const BREAKDOWN_STATEMENT = /FROM transaction_lines AS line/;

it('shows a spinner while loading', async () => {
  const {platform} = await createTransferFixture();
  suspendStatements(platform, BREAKDOWN_STATEMENT);

  await renderTransactionDetail(platform, 'rent');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the transaction on retry after a failed read', async () => {
  const {platform} = await createTransferFixture();
  const stopFailing = failStatements(platform, BREAKDOWN_STATEMENT);
  await renderTransactionDetail(platform, 'rent');

  stopFailing();
  await pressButton('Try again');

  expect(getBreakdownLabels()).toEqual(['$20 bills, quantity 1, $20.00']);
});

it.each([
  {
    title: 'Cash removed',
    buildInput: safe => buildRemoval(safe, ONE_20_BILL, {returnedQuantities: {[USD_5_BILL.id]: 1}}),
    headline: 'Removed',
    amount: '−$15.00',
    rows: ['$20 bills, quantity 1, $20.00', '$5 bills, quantity 1, $5.00'],
  },
  {
    title: 'Bill broken',
    buildInput: safe => buildExchange(safe, ONE_20_BILL, {[USD_10_BILL.id]: 2}),
    headline: 'Bill broken',
    amount: '$20.00',
    rows: ['$20 bills, quantity 1, $20.00', '$10 bills, quantity 2, $20.00'],
  },
  {
    title: 'Recount',
    buildInput: safe => buildRecount(safe, {[USD_20_BILL.id]: 2}),
    headline: 'Recount · Short',
    amount: '−$1.00',
    rows: ['25¢ coins, quantity 4, $1.00', '$20 bills, quantity 2, $40.00'],
  },
  {
    title: 'Recount',
    buildInput: safe => buildRecount(safe, {[USD_20_BILL.id]: 2, [USD_25_CENT_COIN.id]: 4}),
    headline: 'Recount · No difference',
    amount: '$0.00',
    rows: ['$20 bills, quantity 2, $40.00', '25¢ coins, quantity 4, $1.00'],
  },
])('shows "$headline" with its breakdown', async ({title, buildInput, headline, amount, rows}) => {
  const {platform, ledgerService, safe} = await createTransferFixture();
  await ledgerService.saveTransaction(buildInput(safe));

  await renderTransactionDetail(platform, title);

  expect(within(screen.getByLabelText(headline)).getByText(amount)).toBeOnTheScreen();
  expect(getBreakdownLabels()).toEqual(rows);
});

describe('Undo', () => {
  it('strikes the amount through', async () => {
    const {platform} = await createTransferFixture();
    await renderTransactionDetail(platform, 'rent');

    await pressButton('Undo this entry');
    await confirmUndo();

    const amount = within(screen.getByLabelText('Transferred')).getByText('$20.00');
    expect(amount).toHaveStyle({textDecorationLine: 'line-through'});
  });

  it('shows the time of the undo', async () => {
    const {platform} = await createTransferFixture();
    await renderTransactionDetail(platform, 'rent');
    platform.clock.setWallTime('2027-01-08T15:30:00.000Z');

    await pressButton('Undo this entry');
    await confirmUndo();

    expect(screen.getByText('Friday, January 8, 2027 · 3:30 PM')).toBeOnTheScreen();
  });

  it('replaces Reverse for the latest entry', async () => {
    const {platform} = await createTransferFixture();

    await renderTransactionDetail(platform, 'rent');

    expect(screen.getByRole('button', {name: 'Undo this entry'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Reverse'})).toBeNull();
  });

  it('explains that a later entry blocks it', async () => {
    const {platform} = await createTransferFixture();

    await renderTransactionDetail(platform, 'Cash added');

    expect(screen.getByText(/^Only the latest entry in Safe can be undone/)).toBeOnTheScreen();
  });

  it('explains that a deleted container blocks it', async () => {
    const {platform, containerService, envelope} = await createTransferFixture();
    await containerService.deleteContainer(envelope.id);

    await renderTransactionDetail(platform, 'rent');

    expect(
      screen.getByText(/^A transfer with a deleted container can’t be undone/),
    ).toBeOnTheScreen();
  });
});

describe('editing the note', () => {
  async function typeNote(text) {
    const fixture = await createTransferFixture();
    await renderTransactionDetail(fixture.platform, 'rent');
    await pressButton('Edit note');
    await fillField('Note', text);
    return fixture;
  }

  it('updates the History row', async () => {
    await typeNote('January rent');

    await pressButton('Save');
    await pressButton('Back');

    expect(getEntryTitles()).toEqual(['January rent', 'Cash added']);
  });

  it('removes a note that is left blank', async () => {
    await typeNote('  ');

    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Add a note'})).toBeOnTheScreen();
  });

  it('refuses more than 500 characters', async () => {
    await typeNote('a'.repeat(501));

    await pressButton('Save');

    expect(screen.getByText('Keep the note to 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the text after a failed save', async () => {
    const {platform} = await typeNote('January rent');
    failStatements(platform, /INSERT INTO transactions/);

    await pressButton('Save');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('January rent');
  });

  it.each(['Back', 'Cancel'])('asks before %s discards the text', async buttonName => {
    await typeNote('January rent');

    await pressButton(buttonName);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the count sheet', () => {
  async function openRecountSheet(settings = {}) {
    const {platform, ledgerService, settingsService, safe} = await createTransferFixture();
    await ledgerService.saveTransaction(
      buildRecount(safe, {[USD_20_BILL.id]: 3}, {note: 'Closing'}),
    );
    await settingsService.updateSettings(settings);
    await renderTransactionDetail(platform, 'Closing');
    await pressButton('Share count sheet');
    return platform;
  }

  it('shares the breakdown as text', async () => {
    const {fileAccess} = await openRecountSheet();

    await pressButton('Share as text');

    expect(fileAccess.sharedTexts[0].split('\n\n')).toEqual([
      'Recount\nFriday, January 8, 2027 · 9:41\u00a0AM\nContainer: Safe\nNote: Closing',
      'Over: $20.00\n$20 × 1 = $20.00',
      'Short: $1.00\n25¢ × 4 = $1.00',
      'Counted: $60.00\n$20 × 3 = $60.00',
      'Difference (USD): +$19.00',
    ]);
  });

  it('is masked, like the screen under it, while amounts are hidden', async () => {
    await openRecountSheet({areAmountsHidden: true});

    const amountOrQuantity = /\.00|× \d|quantity \d/;
    expect(screen.queryAllByText(amountOrQuantity, {includeHiddenElements: true})).toEqual([]);
    expect(screen.queryAllByLabelText(amountOrQuantity, {includeHiddenElements: true})).toEqual([]);
  });
});
