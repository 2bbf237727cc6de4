import {fireEvent, screen, within} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '@test/builders';
import {createTestPlatform} from '@test/createTestPlatform';
import {failStatements, suspendStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {createDeviceLocale} from '@test/platform/createNodePlatform';
import {flushUpdates, pressButton, renderApp} from '@test/renderApp';
import {getContainerLabels} from '@test/screenHelpers';

it('lists each container with its total', async () => {
  const {platform, createContainer} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await createContainer({name: 'Envelope'});

  await renderApp(platform);

  await screen.findByText('Safe');
  expect(getContainerLabels()).toEqual(['Safe, $61.00', 'Envelope, $0.00']);
});

it('sums the containers of one currency', async () => {
  const {platform, createContainer} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await createContainer({name: 'Envelope', counts: COUNTS_OF_61_USD});

  await renderApp(platform);

  const card = await screen.findByLabelText('Combined total');
  expect(within(card).getByText('$122.00')).toBeOnTheScreen();
});

it.each([
  {goalMinor: 6101, expected: 'USD · 99% of $61.01'},
  {goalMinor: 5000, expected: 'USD · $50 goal reached'},
])('shows a goal of $goalMinor as "$expected"', async ({goalMinor, expected}) => {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD, goalMinor});

  await renderApp(platform);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('reorders through the screen reader action', async () => {
  const {platform, createContainer} = await createLedgerFixture();
  await createContainer({name: 'Envelope'});
  await renderApp(platform);

  fireEvent(await screen.findByRole('button', {name: /^Safe,/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'moveDown'},
  });
  await flushUpdates();

  expect(getContainerLabels()).toEqual(['Envelope, $0.00', 'Safe, $0.00']);
});

it('shows a spinner while loading', async () => {
  const {platform} = await createLedgerFixture();
  suspendStatements(platform, /FROM holdings/);

  await renderApp(platform);

  await screen.findByRole('heading', {name: 'Containers'});
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the list on retry after a failed read', async () => {
  const {platform} = await createLedgerFixture();
  const stopFailing = failStatements(platform, /FROM holdings/);
  await renderApp(platform);
  await screen.findByText('This didn’t load');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('Safe')).toBeOnTheScreen();
});

it('uses Spanish on a Spanish device', async () => {
  await renderApp(createTestPlatform({deviceLocale: createDeviceLocale('es-MX', 'MXN')}));

  expect(await screen.findByText('Aún no hay cajas')).toBeOnTheScreen();
});

describe('Hide amounts', () => {
  async function renderWithHiddenAmounts() {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD, goalMinor: 10000});
    const app = await renderApp(platform);
    await pressButton('Hide amounts');
    await screen.findByRole('button', {name: 'Show amounts'});
    return {app, platform};
  }

  it('masks the visible text', async () => {
    await renderWithHiddenAmounts();

    expect(screen.queryByText(/61/, {includeHiddenElements: true})).toBeNull();
  });

  it('masks the screen reader labels', async () => {
    await renderWithHiddenAmounts();

    expect(screen.queryByLabelText(/61/)).toBeNull();
  });

  it('persists across a restart', async () => {
    const {app, platform} = await renderWithHiddenAmounts();

    app.unmount();
    await renderApp(platform);

    expect(await screen.findByRole('button', {name: 'Safe, Amount hidden'})).toBeOnTheScreen();
  });
});
