import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {buildAddition, buildContainerInput, buildRecount, USD_20_BILL} from '@test/builders';
import {fillQuantity, getFooterText, getSaveButton, renderCount} from '@test/countHelpers';
import {suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {flushUpdates, pressButton, pressControl, renderApp} from '@test/renderApp';

const COUNTS_OF_60_USD = {[USD_20_BILL.id]: 3};

/** Enters two $20 bills on Jan 8, kills the app and advances the clock by a day. */
async function createStoredDraft(actionLabel, containerInput: object = {counts: COUNTS_OF_60_USD}) {
  const fixture = await createLedgerFixture(containerInput);
  await renderCount(fixture.platform, actionLabel);
  await fillQuantity('$20 bills', 2);
  await flushUpdates();
  screen.unmount();
  fixture.platform.clock.advanceTime(millisecondsInDay);
  return fixture;
}

async function resumeDraft(platform) {
  await renderApp(platform);
  await pressButton('Continue counting');
}

describe('a resumed draft', () => {
  it('is dated at its last edit', async () => {
    const {platform} = await createStoredDraft('Add');

    await resumeDraft(platform);

    expect(getFooterText('Jan 8')).toBeOnTheScreen();
  });

  it('is not added to a recount that already includes it', async () => {
    const {platform, ledgerService, container, getTotalMinor} = await createStoredDraft('Add');
    await ledgerService.saveTransaction(buildRecount(container, {[USD_20_BILL.id]: 5}));
    await resumeDraft(platform);

    await pressButton('Save');

    expect(screen.getByText('Dated before a recount')).toBeOnTheScreen();
    expect(await getTotalMinor(container)).toBe(10000);
  });

  it('does not cancel a later addition when it is a recount', async () => {
    const {platform, ledgerService, container, getTotalMinor} = await createStoredDraft('Recount');
    await ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_60_USD));
    await resumeDraft(platform);

    await pressButton('Save');

    expect(await getTotalMinor(container)).toBe(12000);
  });

  it('cannot be saved after its container changed currency', async () => {
    const {platform, containerService, container} = await createStoredDraft('Add', {});
    await containerService.updateContainer(
      container.id,
      buildContainerInput({currencyCode: 'EUR'}),
    );

    await resumeDraft(platform);

    expect(getFooterText('This container now uses EUR')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('a recount of $60 dated before an addition of $60', () => {
  async function renderBackdatedSave({isAdditionUndone = false} = {}) {
    const fixture = await createLedgerFixture({counts: COUNTS_OF_60_USD});
    const {platform, ledgerService, container} = fixture;
    platform.clock.advanceTime(2 * millisecondsInDay);
    const {id} = await ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_60_USD));
    if (isAdditionUndone) {
      await ledgerService.undoTransaction(id);
    }
    await renderCount(platform, 'Recount');
    await fillQuantity('$20 bills', 3);
    platform.dateTimePicker.selectedDate = new Date('2027-01-09T09:00:00Z');
    await pressButton('Date and time: Now');
    await pressButton('Save');
    return fixture;
  }

  it('is refused', async () => {
    const {container, getTotalMinor} = await renderBackdatedSave();

    expect(screen.getByText('Cash has moved since')).toBeOnTheScreen();
    expect(await getTotalMinor(container)).toBe(12000);
  });

  it('returns to the count when its date is set to now', async () => {
    await renderBackdatedSave();

    await pressButton('Set to now');

    expect(getFooterText('Now')).toBeOnTheScreen();
  });

  it('is saved when the addition is undone', async () => {
    await renderBackdatedSave({isAdditionUndone: true});

    expect(await screen.findByText('Recount saved. The total matches.')).toBeOnTheScreen();
  });
});

describe('while the database is busy', () => {
  async function renderTransferToEnvelope() {
    const {platform, createContainer} = await createLedgerFixture({counts: COUNTS_OF_60_USD});
    await createContainer({name: 'Envelope'});
    await createContainer({name: 'Wallet', counts: COUNTS_OF_60_USD});
    await renderCount(platform, 'Transfer');
    await pressButton('To: Choose');
    await pressControl('radio', /^Envelope,/);
    await pressButton('Increase $20 bills');
    return platform;
  }

  it.each(['From: Safe', 'To: Envelope'])('disables Save after "%s" is changed', async label => {
    suspendStatements(await renderTransferToEnvelope(), /FROM containers/);

    await pressButton(label);
    await pressControl('radio', /^Wallet,/);

    expect(getSaveButton()).toBeDisabled();
  });
});
