import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  buildAddition,
  buildRemoval,
  EUR_50_BILL,
  USD_20_BILL,
  USD_25_CENT_COIN,
} from '@test/builders';
import {createTestPlatform} from '@test/createTestPlatform';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {fillField, openContainer, pressButton, pressControl, renderApp} from '@test/renderApp';

const FLOW_STATEMENT = /AS flowJson/;
const FLOW_CHART_LABEL = 'Cash in and out by month';
const CHART_WIDTH = 300;

/** "Safe" received $100 in October and paid $40 in December. */
async function createFixture() {
  const fixture = await createLedgerFixture();
  const {container, ledgerService} = fixture;
  await ledgerService.saveTransaction(
    buildAddition(container, {[USD_20_BILL.id]: 5}, {occurredAt: '2026-10-05T12:00:00.000Z'}),
  );
  await ledgerService.saveTransaction(
    buildRemoval(container, {[USD_20_BILL.id]: 2}, {occurredAt: '2026-12-20T12:00:00.000Z'}),
  );
  return fixture;
}

async function renderInsights({platform}) {
  await renderApp(platform);
  await pressControl('tab', 'Insights');
}

async function touchChart(label, widthFraction) {
  const chart = await screen.findByRole('adjustable', {name: label});
  const locationX = CHART_WIDTH * widthFraction;
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: CHART_WIDTH}}});
  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX, pageX: locationX + 32}});
}

async function renameSafe(name) {
  await pressControl('tab', 'Containers');
  await openContainer('Safe');
  await pressButton('Edit');
  await fillField('Name', name);
  await pressButton('Save');
  await pressButton('Back');
}

describe('content', () => {
  it('shows the cash on hand and its change over six months', async () => {
    await renderInsights(await createFixture());

    expect(await screen.findByLabelText('Cash on hand')).toHaveTextContent(
      /\$60\.00\+\$60\.00 since Aug/,
    );
  });

  it('totals In and Out for the selected period', async () => {
    await renderInsights(await createFixture());

    await pressControl('radio', 'Month');

    expect(await screen.findByLabelText('In, $0.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Out, $40.00')).toBeOnTheScreen();
  });

  it('switches to another currency', async () => {
    const fixture = await createFixture();
    await fixture.createContainer({
      name: 'Wallet',
      currencyCode: 'EUR',
      counts: {[EUR_50_BILL.id]: 1},
    });
    await renderInsights(fixture);

    await pressButton('Currency, USD');
    await pressControl('radio', 'Euro, EUR');

    expect(await screen.findByLabelText('Wallet, €50.00, 100%')).toBeOnTheScreen();
  });

  it('rounds no share to 0% or 100%', async () => {
    const fixture = await createFixture();
    await fixture.createContainer({name: 'Jar', counts: {[USD_25_CENT_COIN.id]: 1}});

    await renderInsights(fixture);

    expect(await screen.findByLabelText('Safe, $60.00, >99%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Jar, $0.25, <1%')).toBeOnTheScreen();
  });

  it('opens a container from the list of shares', async () => {
    await renderInsights(await createFixture());
    await pressButton('See all');

    await pressButton('Safe, 100%, $60.00');

    expect(await screen.findByRole('heading', {name: 'Safe'})).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('shows the values of a touched bucket', async () => {
    await renderInsights(await createFixture());

    await touchChart(FLOW_CHART_LABEL, 0.4);

    expect(
      screen.getByText('In $100.00 · Out $0.00', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('selects the touched point of the balance line', async () => {
    await renderInsights(await createFixture());

    await touchChart(/^Cash on hand over time/, 0.5);

    expect(screen.getByLabelText(/^Cash on hand over time/)).toHaveAccessibilityValue({
      text: 'Wed, Oct 21, 2026: $100.00',
    });
  });

  it('moves to the previous bucket on the screen reader action', async () => {
    await renderInsights(await createFixture());
    const chart = await screen.findByLabelText(FLOW_CHART_LABEL);

    fireEvent(chart, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

    expect(chart).toHaveAccessibilityValue({text: 'December 2026: In $0.00 · Out $40.00'});
  });

  it.each([
    {role: 'radio', name: 'Year'},
    {role: 'tab', name: 'Containers'},
  ])('is cleared by pressing the $name $role', async ({role, name}) => {
    await renderInsights(await createFixture());
    await touchChart(FLOW_CHART_LABEL, 0.4);

    await pressControl(role, name);

    expect(screen.queryByText(/· Out/, {includeHiddenElements: true})).toBeNull();
  });
});

describe('states', () => {
  it('shows a spinner while loading', async () => {
    const fixture = await createFixture();
    suspendStatements(fixture.platform, FLOW_STATEMENT);

    await renderInsights(fixture);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads on retry after a failed read', async () => {
    const fixture = await createFixture();
    const stopFailing = failStatements(fixture.platform, FLOW_STATEMENT);
    await renderInsights(fixture);
    await screen.findByText('This didn’t load');

    stopFailing();
    await pressButton('Try again');

    expect(await screen.findByLabelText('Cash on hand')).toBeOnTheScreen();
  });

  it('shows the empty state before the first transaction', async () => {
    await renderInsights({platform: createTestPlatform()});

    expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
  });

  it('shows the empty state of each chart for a period without cash', async () => {
    const fixture = await createFixture();
    await fixture.ledgerService.saveTransaction(
      buildRemoval(fixture.container, {[USD_20_BILL.id]: 3}),
    );
    fixture.platform.clock.setWallTime('2028-01-08T09:41:00.000Z');

    await renderInsights(fixture);

    expect(await screen.findByText('No cash on hand in this period.')).toBeOnTheScreen();
    expect(screen.getByText('No cash came in or went out in this period.')).toBeOnTheScreen();
    expect(screen.getByText(/^These containers are empty/)).toBeOnTheScreen();
  });

  it.each(['Cash on hand', 'In and out', 'Where it is'])(
    'masks "%s" while amounts are hidden',
    async title => {
      const fixture = await createFixture();
      await fixture.settingsService.updateSettings({areAmountsHidden: true});

      await renderInsights(fixture);

      const card = within(await screen.findByLabelText(title));
      expect(card.getByText(/^Chart hidden/)).toBeOnTheScreen();
      expect(card.queryByText(/\d/, {includeHiddenElements: true})).toBeNull();
      expect(card.queryByLabelText(/\d/)).toBeNull();
      expect(card.queryByRole('adjustable')).toBeNull();
    },
  );

  it('draws the charts again on "Show amounts"', async () => {
    const fixture = await createFixture();
    await fixture.settingsService.updateSettings({areAmountsHidden: true});
    await renderInsights(fixture);

    await pressButton('Show amounts');

    expect(await screen.findByLabelText(FLOW_CHART_LABEL)).toBeOnTheScreen();
  });
});

describe('after a write in another tab', () => {
  it('does not refetch while unfocused', async () => {
    const fixture = await createFixture();
    await renderInsights(fixture);
    const onStatement = jest.spyOn(fixture.platform.databaseDriver, 'onStatement');

    await renameSafe('Vault');

    expect(onStatement).not.toHaveBeenCalledWith(expect.stringMatching(FLOW_STATEMENT));
  });

  it('shows the change when focused again', async () => {
    await renderInsights(await createFixture());
    await renameSafe('Vault');

    await pressControl('tab', 'Insights');

    expect(await screen.findByLabelText('Vault, $60.00, 100%')).toBeOnTheScreen();
  });
});
