import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {COUNTS_OF_61_USD} from '@test/builders';
import {failStatements} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {flushUpdates, pressButton, renderApp} from '@test/renderApp';

const OFFER_TITLE = 'Protect your records';
const REMINDER_TITLE = 'Time for a backup';
const LAST_EXPORT_AT = '2027-01-08T09:41:00.000Z';

async function renderContainers(platform) {
  const app = await renderApp(platform);
  await screen.findByText('Safe');
  await flushUpdates();
  return app;
}

describe('protection offer', () => {
  it('is absent before the first count', async () => {
    const {platform} = await createLedgerFixture();

    await renderContainers(platform);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it.each([
    {action: 'Set a lock', expected: 'Lock mode'},
    {action: 'Back up now', expected: 'Export backup'},
  ])('opens "$expected" after the first count', async ({action, expected}) => {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    await renderContainers(platform);

    await pressButton(action);

    expect(screen.getByRole('heading', {name: expected})).toBeOnTheScreen();
  });

  it('offers only the lock once a backup exists', async () => {
    const {platform, settingsService} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    await settingsService.updateSettings({lastExportAt: LAST_EXPORT_AT});

    await renderContainers(platform);

    expect(screen.getByText('A lock keeps other people out.')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    const app = await renderContainers(platform);
    await pressButton('No thanks');

    app.unmount();
    await renderContainers(platform);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('reports a dismissal that could not be stored', async () => {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    await renderContainers(platform);
    failStatements(platform, /INTO settings/);

    await pressButton('No thanks');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  it('does not return when the user later removes the lock', async () => {
    const {platform, settingsService} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    await settingsService.updateSettings({lastExportAt: LAST_EXPORT_AT, lockMode: 'biometric'});
    (await renderContainers(platform)).unmount();

    await settingsService.updateSettings({lockMode: 'none'});
    await renderContainers(platform);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('backup reminder', () => {
  async function renderContainersAfter31Days() {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    platform.clock.advanceTime(31 * millisecondsInDay);
    await renderContainers(platform);
  }

  it('shows when a change is over 30 days old', async () => {
    await renderContainersAfter31Days();

    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });

  it('leaves no notice once dismissed', async () => {
    await renderContainersAfter31Days();

    await pressButton('Later');

    expect(screen.queryByText('Back up now')).toBeNull();
  });
});
