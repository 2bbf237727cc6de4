import {createContainer, openMenuAction} from './support/containerActions';
import {enterAmount, fillQuantities, getFooter} from './support/countActions';
import {downloadText} from './support/downloadActions';
import {expect, test} from './support/test';

async function launchWithTillAndSafe(app, currencyCode) {
  await app.launch();
  await createContainer(app, 'Safe', currencyCode);
  await app.pressButton('Back');
  await createContainer(app, 'Till', currencyCode);
}

const CURRENCY_CASES = [
  {
    currencyCode: 'USD',
    bill: '$20',
    coin: '25¢',
    totalText: '$60.25',
    transferredText: '$20.00',
    remainingText: '$40.25',
  },
  {
    currencyCode: 'JPY',
    bill: '¥10,000',
    coin: '¥5',
    totalText: '¥30,005',
    transferredText: '¥10,000',
    remainingText: '¥20,005',
  },
  {
    currencyCode: 'KWD',
    bill: '0.250',
    coin: '0.005',
    totalText: 'KWD 0.755',
    transferredText: 'KWD 0.250',
    remainingText: 'KWD 0.505',
  },
];

for (const {
  currencyCode,
  bill,
  coin,
  totalText,
  transferredText,
  remainingText,
} of CURRENCY_CASES) {
  test(`a new user counts, moves and undoes ${currencyCode}`, async ({app}) => {
    await launchWithTillAndSafe(app, currencyCode);

    await test.step('count', async () => {
      await app.pressButton('Add');
      await fillQuantities(app, {[`${bill} bills`]: 3, [`${coin} coins`]: 1});
      await app.pressButton('Save');
      await expect(app.getText(`Added ${totalText} to Till`)).toBeVisible();
    });

    await test.step('move', async () => {
      await app.pressButton('Transfer');
      await app.pressButton(`Increase ${bill} bills`);
      await app.pressButton('Save');
      await app.pressButton('Back');
      await expect(app.getButton(`Till, ${remainingText}`)).toBeVisible();
      await expect(app.getButton(`Safe, ${transferredText}`)).toBeVisible();
    });

    await test.step('undo', async () => {
      await app.openTab('History');
      await app.pressButton('Undo: Transfer');
      await app.pressButton('Undo');
      await app.openTab('Containers');
      await expect(app.getButton(`Till, ${totalText}`)).toBeVisible();
    });
  });
}

test('a new user runs a market day', async ({app}) => {
  await launchWithTillAndSafe(app, 'USD');

  await test.step('open with a float', async () => {
    await app.pressButton('Add');
    await fillQuantities(app, {'$10 bills': 5, '$5 bills': 10, '$1 bills': 40, '25¢ coins': 40});
    await app.pressButton('Save');
    await expect(app.getText('Added $150.00 to Till')).toBeVisible();
  });

  await test.step('take sales with change', async () => {
    for (const {price, bill, change} of [
      {price: '12.50', bill: '$20', change: '$7.50'},
      {price: '34', bill: '$50', change: '$16.00'},
    ]) {
      await app.pressButton('Add');
      await enterAmount(app, price);
      await app.pressButton(`Increase ${bill} bills`);
      await expect(getFooter(app)).toContainText(`change ${change}`);
      await app.pressButton('Save');
    }
    await expect(app.getText('$196.50')).toBeVisible();
  });

  await test.step('recount', async () => {
    await app.pressButton('Recount');
    await app.pressButton('Decrease 25¢ coins');
    await app.pressButton('Save');
    await expect(app.getText('Recount saved: $0.25 short')).toBeVisible();
    await expect(app.getText('$196.25')).toBeVisible();
  });

  await test.step('leave the float and move the rest to the safe', async () => {
    await app.pressButton('Transfer');
    await enterAmount(app, '150', 'Leave behind');
    await app.pressButton('Save');
    await app.pressButton('Back');
    await expect(app.getButton('Till, $150.00')).toBeVisible();
    await expect(app.getButton('Safe, $46.25')).toBeVisible();
  });

  await test.step('share the sheet', async () => {
    await openMenuAction(app, 'Till', 'share');
    expect(await downloadText(app, 'Share as text')).toContain('$150.00');
  });
});
