import {screen} from '@testing-library/react-native';

import {buildAddition, USD_20_BILL} from '@test/builders';
import {fillQuantity, getFooterText, getSaveButton, renderCount} from '@test/countHelpers';
import {flushUpdates, pressButton, pressControl} from '@test/renderApp';
import {emitLifecycleState} from '@test/screenHelpers';
import {createSyncedPair, syncDevices} from '@test/sync/syncFixture';

/** Device B runs the app. "Safe" holds $60, and "Envelope" and "Wallet" are empty. */
async function createFixture() {
  const fixture = await createSyncedPair({counts: {[USD_20_BILL.id]: 3}});
  const {deviceA, deviceB} = fixture;
  const envelope = await deviceA.createContainer({name: 'Envelope'});
  await deviceA.createContainer({name: 'Wallet'});
  await syncDevices(deviceA, deviceB);

  async function deleteOnOtherDevice({id}) {
    await deviceA.containerService.deleteContainer(id);
    await deviceA.syncService.syncNow();
    await emitLifecycleState(deviceB.platform, 'active');
  }

  return {...fixture, envelope, deleteOnOtherDevice};
}

it('pulls the entries of another device when it opens', async () => {
  const {deviceA, deviceB, container} = await createFixture();
  await renderCount(deviceB.platform, 'Add');
  await pressButton('Cancel');
  await deviceA.ledgerService.saveTransaction(buildAddition(container, {[USD_20_BILL.id]: 1}));
  await deviceA.syncService.syncNow();

  await pressButton('Add');

  expect(await screen.findByText('Safe holds $80.00')).toBeOnTheScreen();
});

it('sends no request while sync is turned off', async () => {
  const {server, deviceB} = await createFixture();
  await deviceB.syncService.disableSync();
  const requestCount = server.requests.length;

  await renderCount(deviceB.platform, 'Add');

  expect(server.requests).toHaveLength(requestCount);
});

it('does not retry a failed push after an edit', async () => {
  const {server, deviceB, container} = await createFixture();
  server.forcedResponse = {status: 503, body: {}};
  await deviceB.ledgerService.saveTransaction(buildAddition(container, {[USD_20_BILL.id]: 1}));
  await renderCount(deviceB.platform, 'Add');
  const requestCount = server.requests.length;

  await fillQuantity('$20 bills', 1);
  await flushUpdates();

  expect(server.requests).toHaveLength(requestCount);
});

it('does not replace a deleted transfer target with the remaining container', async () => {
  const {deviceB, envelope, deleteOnOtherDevice} = await createFixture();
  await renderCount(deviceB.platform, 'Transfer');
  await pressButton('To: Choose');
  await pressControl('radio', /^Envelope,/);
  await fillQuantity('$20 bills', 1);

  await deleteOnOtherDevice(envelope);

  expect(await screen.findByText('No destination yet')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

describe('when another device deletes the container', () => {
  async function renderDeletedContainer(actionLabel = 'Add') {
    const fixture = await createFixture();
    await renderCount(fixture.deviceB.platform, actionLabel);
    await fillQuantity('$20 bills', 17);
    await fixture.deleteOnOtherDevice(fixture.container);
    return fixture;
  }

  it.each(['Add', 'Recount'])('explains why %s cannot be saved', async actionLabel => {
    await renderDeletedContainer(actionLabel);

    expect(getFooterText('This container was deleted')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('saves the count to another container', async () => {
    const {deviceB, envelope} = await renderDeletedContainer();

    await pressButton('Choose another');
    await pressControl('radio', /^Envelope,/);
    await pressButton('Save');

    expect(await deviceB.getTotalMinor(envelope)).toBe(34000);
  });

  it('asks before discarding the count', async () => {
    await renderDeletedContainer();

    await pressButton('Cancel');

    expect(screen.getByText('Discard this count?')).toBeOnTheScreen();
  });

  it('returns from its detail screen to Containers', async () => {
    await renderDeletedContainer();
    await pressButton('Cancel');
    await pressButton('Discard');

    await pressButton('Back to Containers');

    expect(screen.getByRole('button', {name: 'Wallet, $0.00'})).toBeOnTheScreen();
  });
});
