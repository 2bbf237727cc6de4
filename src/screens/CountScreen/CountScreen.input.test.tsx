import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter} from 'react-native';

import {MAX_NOTE_LENGTH} from '@domain/ledger/transaction';
import {COUNTS_OF_61_USD} from '@test/builders';
import {
  enterAmount,
  fillNote,
  fillQuantity,
  getQuantityField,
  renderCount,
} from '@test/countHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {fillField, flushUpdates, pressButton} from '@test/renderApp';

// The Jest preset resolves iOS modules, whose BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

async function renderRemoval() {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(platform, 'Remove');
  await pressButton('Increase $20 bills');
}

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

describe('Android Back', () => {
  it('asks before discarding the count', async () => {
    await renderRemoval();

    await pressAndroidBack();

    expect(screen.getByText('Discard this count?')).toBeOnTheScreen();
  });

  it('returns from the change to the first step', async () => {
    await renderRemoval();
    await pressButton('Change');

    await pressAndroidBack();

    expect(getQuantityField('$20 bills')).toHaveDisplayValue('1');
    expect(screen.queryByText('Discard this count?')).toBeNull();
  });
});

describe('a quantity field', () => {
  it('selects its text only until it is focused', async () => {
    await renderRemoval();
    expect(getQuantityField('$20 bills')).toHaveProp('selectTextOnFocus', true);

    fireEvent(getQuantityField('$20 bills'), 'focus');

    expect(getQuantityField('$20 bills')).toHaveProp('selectTextOnFocus', false);
  });

  it('announces its error', async () => {
    await renderRemoval();

    await fillQuantity('$20 bills', 4);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Only 3 available');
  });
});

describe('the amount field', () => {
  it('selects its text only until it is edited', async () => {
    await renderRemoval();
    await pressButton(/Enter amount$/);
    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', true);

    await fillField('Amount', '1');

    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', false);
  });

  it('announces its error', async () => {
    await renderRemoval();

    await enterAmount('500');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'That is more than the container holds.',
    );
  });
});

it('explains that a note is too long to save', async () => {
  await renderRemoval();
  await fillNote('n'.repeat(MAX_NOTE_LENGTH + 1));

  await pressButton('Save');

  expect(await screen.findByText('Keep the note to 500 characters or fewer.')).toBeOnTheScreen();
});
