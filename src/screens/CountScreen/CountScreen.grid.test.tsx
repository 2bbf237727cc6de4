import {act, fireEvent, screen} from '@testing-library/react-native';

import * as appTextModule from '@components/atoms/AppText';
import {COUNTS_OF_61_USD} from '@test/builders';
import {
  fillQuantity,
  getFooterText,
  getGridLabels,
  getQuantityField,
  renderCount,
} from '@test/countHelpers';
import {createTestPlatform} from '@test/createTestPlatform';
import {createLedgerFixture} from '@test/ledgerFixture';
import {createDeviceLocale} from '@test/platform/createNodePlatform';
import {fillField, flushUpdates, pressButton, pressControl} from '@test/renderApp';

const REPEAT_INTERVAL_MS = 90;

async function renderGrid(actionLabel = 'Add') {
  const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(fixture.platform, actionLabel);
}

async function holdButton(name, repeatCount) {
  fireEvent(screen.getByRole('button', {name}), 'longPress');
  for (let index = 0; index < repeatCount; index++) {
    await act(() => jest.advanceTimersByTimeAsync(REPEAT_INTERVAL_MS));
  }
  fireEvent(screen.getByRole('button', {name}), 'pressOut');
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

it('re-renders only the tapped cell and the footer', async () => {
  // Every part of the screen renders its text through AppText.
  const renderText = jest.spyOn(appTextModule, 'AppText');
  await renderGrid();
  renderText.mockClear();

  await pressButton('Increase $20 bills');

  const renderedTexts = renderText.mock.calls.map(([{children}]) => [children].flat()[0]);
  const cellTexts = ['$20', '$20.00'];
  const footerTexts = ['Now', 'Add a note', 'Change', 'Add to Safe', 'Save', 'New total $81.00'];
  expect(new Set(renderedTexts)).toEqual(new Set([...cellTexts, ...footerTexts]));
});

describe('a held stepper', () => {
  it('repeats until it is released', async () => {
    await renderGrid();

    await holdButton('Increase $20 bills', 5);

    expect(getQuantityField('$20 bills')).toHaveDisplayValue('6');
  });

  it('stops at the available count', async () => {
    await renderGrid('Remove');

    await holdButton('Increase $20 bills', 5);

    expect(getQuantityField('$20 bills')).toHaveDisplayValue('3');
  });

  it('stops at 0', async () => {
    await renderGrid();
    await fillQuantity('$20 bills', 2);

    await holdButton('Decrease $20 bills', 5);

    expect(getFooterText('$0.00')).toBeOnTheScreen();
  });
});

describe('a typed quantity', () => {
  it('accepts Arabic digits', async () => {
    await renderGrid();

    await fillQuantity('$1 bills', '٥٥');

    expect(getFooterText('$55.00')).toBeOnTheScreen();
  });

  it.each([
    {text: '1.5', message: 'Whole numbers only'},
    {text: '100000', message: 'Up to 99,999'},
  ])('answers $text with "$message" and does not count it', async ({text, message}) => {
    await renderGrid();

    await fillQuantity('$1 bills', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getFooterText('$0.00')).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  it('keeps the running amount in the footer', async () => {
    await renderGrid();

    fireEvent(getQuantityField('$20 bills'), 'focus');
    await fillQuantity('$20 bills', 37);

    expect(getFooterText('Adding')).toBeOnTheScreen();
    expect(getFooterText('$740.00')).toBeOnTheScreen();
  });

  it('moves from the last coin to the note', async () => {
    await renderGrid();
    fireEvent(getQuantityField('1¢ coins'), 'focus');

    await pressButton('Next');

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });
});

describe('denominations', () => {
  async function renderCustomCoin(languageTag, currencyCode, valueText) {
    const platform = createTestPlatform({deviceLocale: createDeviceLocale(languageTag)});
    const {denominationService} = await createLedgerFixture({platform, currencyCode});
    await renderCount(platform, 'Add');
    await pressButton('Add denomination');
    await pressControl('radio', 'Coin');
    await fillField('Value', valueText);
    await pressButton('Save denomination');
    const denominations = await denominationService.listDenominations(currencyCode);
    return denominations.filter(({isCustom}) => isCustom).map(({valueMinor}) => valueMinor);
  }

  it('reveals the uncommon values', async () => {
    await renderGrid();

    await pressButton('Show uncommon');

    expect(getGridLabels()).toEqual(expect.arrayContaining(['$2 bills', '$1 coins', '50¢ coins']));
  });

  it('keeps a counted uncommon value when the others are hidden again', async () => {
    await renderGrid();
    await pressButton('Show uncommon');
    await fillQuantity('$2 bills', 1);

    await pressButton('Hide uncommon');

    expect(getGridLabels()).toContain('$2 bills');
    expect(getGridLabels()).not.toContain('50¢ coins');
  });

  it('shows a custom value in the grid', async () => {
    await renderCustomCoin('en-US', 'USD', '0.03');

    expect(getGridLabels()).toContain('3¢ coins');
  });

  it.each([
    {languageTag: 'de-DE', currencyCode: 'EUR', text: '2,50', expected: 250},
    {languageTag: 'en-US', currencyCode: 'KWD', text: '1.005', expected: 1005},
  ])(
    'stores $currencyCode $text as $expected',
    async ({languageTag, currencyCode, text, expected}) => {
      expect(await renderCustomCoin(languageTag, currencyCode, text)).toEqual([expected]);
    },
  );

  it('rejects EUR 2,505 instead of rounding it', async () => {
    expect(await renderCustomCoin('de-DE', 'EUR', '2,505')).toEqual([]);
    expect(screen.getByText('That has more decimals than this currency uses.')).toBeOnTheScreen();
  });
});
