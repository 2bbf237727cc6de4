import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '@test/builders';
import {createLedgerFixture} from '@test/ledgerFixture';
import {openContainer, pressButton, renderApp} from '@test/renderApp';

async function openCountSheet(settings = {}) {
  const {platform, settingsService} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await settingsService.updateSettings(settings);
  await renderApp(platform);
  await openContainer('Safe');
  await pressButton('More');
  await pressButton(/^Share count sheet,/);
  return platform;
}

it.each([false, true])(
  'shares every subtotal when areAmountsHidden is %s',
  async areAmountsHidden => {
    const {fileAccess} = await openCountSheet({areAmountsHidden});

    await pressButton('Share as text');

    expect(fileAccess.sharedTexts[0].split('\n\n')).toEqual([
      'Safe\nFriday, January 8, 2027 · 9:41\u00a0AM',
      'Bills: $60.00\n$20 × 3 = $60.00',
      'Coins: $1.00\n25¢ × 4 = $1.00',
      'Total (USD): $61.00',
    ]);
  },
);

it('says that the text is not encrypted', async () => {
  await openCountSheet();

  expect(screen.getByText(/This text is not encrypted/)).toBeOnTheScreen();
});

it('shows a failure in the sheet', async () => {
  const {fileAccess} = await openCountSheet();
  jest.spyOn(fileAccess, 'shareText').mockRejectedValue(new Error('no activity found'));

  await pressButton('Share as text');

  expect(screen.getByText(/The count sheet couldn’t be shared/)).toBeOnTheScreen();
});
