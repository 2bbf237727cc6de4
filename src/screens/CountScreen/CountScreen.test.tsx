import {act, fireEvent, screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD, USD_20_BILL} from '@test/builders';
import {
  fillNote,
  fillQuantity,
  getFooterText,
  getGridLabels,
  getQuantityField,
  getSaveButton,
  renderCount,
} from '@test/countHelpers';
import {
  dumpTables,
  failStatements,
  simulateFullDisk,
  suspendStatements,
} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {flushUpdates, openContainer, pressButton, pressControl, renderApp} from '@test/renderApp';

async function renderAddition() {
  const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(fixture.platform, 'Add');
  await fillQuantity('$20 bills', 2);
  return fixture;
}

describe('states', () => {
  it('shows progress while the denominations load', async () => {
    const {platform} = await createLedgerFixture();
    await renderApp(platform);
    await openContainer('Safe');
    suspendStatements(platform, /FROM denominations/);

    await pressButton('Add');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the grid on retry after a failed read', async () => {
    const {platform} = await createLedgerFixture();
    const stopFailing = failStatements(platform, /FROM denominations/);
    await renderCount(platform, 'Add');

    stopFailing();
    await pressButton('Try again');

    expect(getGridLabels()).toHaveLength(10);
  });

  it('disables Save until a quantity is entered', async () => {
    const {platform} = await createLedgerFixture();

    await renderCount(platform, 'Add');

    expect(getSaveButton()).toBeDisabled();
  });

  it('leads to Add when there is nothing to remove', async () => {
    const {platform} = await createLedgerFixture();
    await renderCount(platform, 'Add');
    await pressControl('radio', 'Remove');

    await pressButton('Add cash');

    expect(getFooterText('Add to Safe')).toBeOnTheScreen();
  });

  it('explains that a transfer has no possible target', async () => {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});

    await renderCount(platform, 'Transfer');

    expect(screen.getByText('No other USD container')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('stores the picked date and the note', async () => {
    const {platform, database} = await renderAddition();
    platform.dateTimePicker.selectedDate = new Date('2027-01-05T18:30:00Z');
    await pressButton('Date and time: Now');
    await fillNote('Birthday gift');

    await pressButton('Save');

    expect((await dumpTables(database)).transactions.at(-1)).toMatchObject({
      occurred_at: '2027-01-05T18:30:00.000Z',
      note: 'Birthday gift',
    });
  });

  it('stores one transaction when tapped twice', async () => {
    const {container, getTotalMinor} = await renderAddition();
    const saveButton = getSaveButton();

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(await getTotalMinor(container)).toBe(10100);
  });

  it('explains a full disk and keeps the count', async () => {
    const {platform} = await renderAddition();
    simulateFullDisk(platform, /INSERT/);

    await pressButton('Save');

    expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
    expect(getQuantityField('$20 bills')).toHaveDisplayValue('2');
  });

  it('succeeds on a second attempt after a failure', async () => {
    const {platform, container, getTotalMinor} = await renderAddition();
    const stopFailing = failStatements(platform, /INSERT/);
    await pressButton('Save');
    stopFailing();

    await pressButton('Save');

    expect(await getTotalMinor(container)).toBe(10100);
  });

  it('offers another, empty count', async () => {
    await renderAddition();
    await pressButton('Save');

    await pressButton('Add another');

    expect(getFooterText('Safe holds $101.00')).toBeOnTheScreen();
  });

  it('makes the center button open the last container and type', async () => {
    const {platform, createContainer} = await createLedgerFixture();
    await createContainer({name: 'Till', counts: COUNTS_OF_61_USD});
    await renderCount(platform, 'Remove', 'Till');
    await fillQuantity('$20 bills', 1);
    await pressButton('Save');

    await pressButton('Back');
    await pressButton('Count cash');

    expect(getFooterText('Remove from Till')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('leaves an empty count without a prompt', async () => {
    await renderAddition();
    await fillQuantity('$20 bills', 0);

    await pressButton('Cancel');

    expect(getGridLabels()).toEqual([]);
  });

  it('keeps the count when the prompt is declined', async () => {
    await renderAddition();

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getFooterText('$40.00')).toBeOnTheScreen();
  });

  it('asks before discarding a note', async () => {
    const {platform} = await createLedgerFixture();
    await renderCount(platform, 'Add');
    await fillNote('rent');

    await pressButton('Cancel');

    expect(screen.getByText('Discard this count?')).toBeOnTheScreen();
  });
});

describe('container pickers', () => {
  async function renderWithContainers(actionLabel) {
    const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    const envelope = await fixture.createContainer({name: 'Envelope'});
    await fixture.createContainer({name: 'Till'});
    await fixture.createContainer({name: 'Wallet', currencyCode: 'JPY'});
    await renderCount(fixture.platform, actionLabel);
    return {...fixture, envelope};
  }

  it('saves the count to the container chosen afterwards', async () => {
    const {envelope, getCounts} = await renderWithContainers('Add');
    await fillQuantity('$20 bills', 2);

    await pressButton('Container: Safe');
    await pressControl('radio', /^Envelope,/);
    await pressButton('Save');

    expect(await getCounts(envelope)).toEqual({[USD_20_BILL.id]: 2});
  });

  it('switches an empty count to the currency of the chosen container', async () => {
    await renderWithContainers('Add');

    await pressButton('Container: Safe');
    await pressControl('radio', /^Wallet,/);

    expect(getGridLabels()[0]).toBe('¥10,000 bills');
  });

  it('disables other currencies once cash is entered', async () => {
    await renderWithContainers('Add');
    await fillQuantity('$20 bills', 2);

    await pressButton('Container: Safe');

    expect(screen.getByRole('radio', {name: /^Wallet,/})).toBeDisabled();
  });

  it('waits for a choice between several targets', async () => {
    await renderWithContainers('Transfer');

    await fillQuantity('$20 bills', 1);

    expect(getSaveButton()).toBeDisabled();
  });

  it('transfers to the chosen target', async () => {
    const {envelope, getTotalMinor} = await renderWithContainers('Transfer');
    await fillQuantity('$20 bills', 1);

    await pressButton('To: Choose');
    await pressControl('radio', /^Envelope,/);
    await pressButton('Save');

    expect(await getTotalMinor(envelope)).toBe(2000);
  });
});
