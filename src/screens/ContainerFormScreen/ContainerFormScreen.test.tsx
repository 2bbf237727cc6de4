import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD, EUR_50_BILL} from '@test/builders';
import {createTestPlatform} from '@test/createTestPlatform';
import {simulateFullDisk} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {createDeviceLocale} from '@test/platform/createNodePlatform';
import {fillField, openContainer, pressButton, pressControl, renderApp} from '@test/renderApp';

async function openNewForm(platform = createTestPlatform()) {
  const fixture = await createLedgerFixture({platform});
  await renderApp(platform);
  await screen.findByText('Safe');
  await pressButton('New container');
  return fixture;
}

async function openEditForm(containerInput = {}) {
  const fixture = await createLedgerFixture(containerInput);
  await renderApp(fixture.platform);
  await openContainer('Safe');
  await pressButton('Edit');
  return fixture;
}

describe('New container', () => {
  it('stores the entered fields', async () => {
    const {containerService} = await openNewForm();
    await fillField('Name', 'Tokyo');
    await pressButton('Currency, US Dollar');
    await fillField('Search by name or code', 'yen');
    await pressControl('radio', /^Japanese Yen/);
    await fillField('Goal (optional)', '150,000');
    await pressControl('radio', 'Airplane');
    await pressControl('radio', 'Rose');

    await pressButton('Create');

    expect((await containerService.listContainers())[1]).toMatchObject({
      name: 'Tokyo',
      currencyCode: 'JPY',
      goalMinor: 150000,
      icon: 'airplane',
      color: 'rose',
    });
  });

  it('opens the created container', async () => {
    await openNewForm();
    await fillField('Name', 'Envelope');

    await pressButton('Create');

    expect(await screen.findByText('Count your cash to begin')).toBeOnTheScreen();
  });

  it('returns to the transfer that had no target', async () => {
    const {platform} = await createLedgerFixture({
      currencyCode: 'EUR',
      counts: {[EUR_50_BILL.id]: 1},
    });
    await renderApp(platform);
    await openContainer('Safe');
    await pressButton('Transfer');
    await pressButton('New container');
    await fillField('Name', 'Envelope');

    await pressButton('Create');

    expect(await screen.findByText('Transfer to Envelope')).toBeOnTheScreen();
  });

  it('defaults to the currency of the device', async () => {
    await openNewForm(createTestPlatform({deviceLocale: createDeviceLocale('en-GB', 'GBP')}));

    expect(await screen.findByText('British Pound')).toBeOnTheScreen();
  });

  it('says when no currency matches the search', async () => {
    await openNewForm();
    await pressButton('Currency, US Dollar');

    await fillField('Search by name or code', 'doubloon');

    expect(screen.getByText(/^No currency matches/)).toBeOnTheScreen();
  });

  it.each([
    ['Name', ' ', 'Give the container a name.'],
    ['Name', 'safe', 'You already have a container with this name.'],
    ['Goal (optional)', '1.505', 'That has more decimals than this currency uses.'],
  ])('explains why %s cannot be "%s"', async (label, text, expected) => {
    await openNewForm();
    await fillField(label, text);

    await pressButton('Create');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await openNewForm();
    await fillField('Name', 'Envelope');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows why saving failed', async () => {
    const {platform} = await openNewForm();
    await fillField('Name', 'Envelope');
    simulateFullDisk(platform);

    await pressButton('Create');

    expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('Edit container', () => {
  it('shows the new name after saving', async () => {
    await openEditForm();
    await fillField('Name', 'Vault');

    await pressButton('Save');

    expect(await screen.findByRole('heading', {name: 'Vault'})).toBeOnTheScreen();
  });

  it('removes the goal when its field is cleared', async () => {
    const {containerService} = await openEditForm({goalMinor: 50000});
    await fillField('Goal (optional)', '');

    await pressButton('Save');

    expect(await containerService.listContainers()).toMatchObject([{goalMinor: null}]);
  });

  it('locks the currency after a transaction', async () => {
    await openEditForm({counts: COUNTS_OF_61_USD});

    expect(await screen.findByRole('button', {name: 'Currency, US Dollar'})).toBeDisabled();
  });

  it('deletes an empty container without typed confirmation', async () => {
    await openEditForm();
    await pressButton('Delete container');

    await pressButton('Delete');

    expect(await screen.findByText('No containers yet')).toBeOnTheScreen();
  });

  it('disables Delete for a container with cash until the word is typed', async () => {
    await openEditForm({counts: COUNTS_OF_61_USD});

    await pressButton('Delete container');

    expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
  });

  it('deletes a container with cash after typed confirmation', async () => {
    await openEditForm({counts: COUNTS_OF_61_USD});
    await pressButton('Delete container');
    await fillField('Type “DELETE” to confirm', 'delete ');

    await pressButton('Delete');

    expect(await screen.findByText('No containers yet')).toBeOnTheScreen();
  });
});
