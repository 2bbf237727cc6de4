import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '@test/builders';
import {fillField, pressButton, pressControl, renderApp} from '@test/renderApp';
import {getContainerLabels} from '@test/screenHelpers';
import {buildUndecryptableRecord} from '@test/sync/foreignRecords';
import {createDevice, createSyncedDevice, getAccountInput} from '@test/sync/syncFixture';
import {renderSetupForm} from '@test/sync/syncScreenHelpers';

async function createJoinFixture() {
  const {server, device: connectedDevice} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
  return {
    server,
    device: await createDevice(server),
    input: await getAccountInput(connectedDevice),
  };
}

async function submitCredentials({syncCode, syncKey}) {
  await fillField('Sync code', syncCode.toLowerCase());
  await fillField('Sync key', syncKey);
  await pressButton('Connect');
}

describe('on first run', () => {
  async function renderForm() {
    const fixture = await createJoinFixture();
    await renderApp(fixture.device.platform);
    await pressButton('Restore from a backup or sync');
    await pressButton(/^I have a sync code,/);
    return fixture;
  }

  it('restores the records without a question', async () => {
    const {input} = await renderForm();

    await submitCredentials(input);

    expect(await screen.findByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
  });

  it('reports a wrong sync key', async () => {
    const {input} = await renderForm();

    await submitCredentials({...input, syncKey: 'another key'});

    expect(await screen.findByText(/^No synced copy on this server matches/)).toBeOnTheScreen();
  });

  it('reports an unreadable record', async () => {
    const {server, input} = await renderForm();
    server.storeRecord(buildUndecryptableRecord());

    await submitCredentials(input);

    expect(
      await screen.findByText(/^Some records in the synced copy are damaged/),
    ).toBeOnTheScreen();
  });
});

describe('on a device with containers', () => {
  async function renderChoice() {
    const {device, input} = await createJoinFixture();
    device.platform.clock.advanceTime(1000);
    await device.createContainer({name: 'Safe'});
    await renderSetupForm(device, 'I have a sync code');
    await submitCredentials(input);
  }

  it('warns of a duplicate name', async () => {
    await renderChoice();

    expect(await screen.findByText(/^“Safe” will appear twice/)).toBeOnTheScreen();
  });

  it('keeps both sets by default', async () => {
    await renderChoice();

    await pressButton('Continue');

    await screen.findByText('Synced just now');
    expect(getContainerLabels()).toEqual(['Safe, $61.00', 'Safe (2), $0.00']);
  });

  it('names what using only the synced records deletes', async () => {
    await renderChoice();

    await pressControl('radio', /^Use only the synced records/);

    expect(screen.getByText(/^“Safe” will be deleted/)).toBeOnTheScreen();
  });

  it('uses only the synced records after a confirmation', async () => {
    await renderChoice();
    await pressControl('radio', /^Use only the synced records/);

    await pressButton('Continue');
    await pressButton('Delete');

    await screen.findByText('Synced just now');
    expect(getContainerLabels()).toEqual(['Safe, $61.00']);
  });

  it('leaves sync off after cancelling', async () => {
    await renderChoice();

    await pressButton('Cancel');
    await pressButton('Leave');

    expect(await screen.findByRole('switch', {name: 'Sync my devices'})).not.toBeChecked();
  });
});
