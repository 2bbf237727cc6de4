import {screen} from '@testing-library/react-native';

import {COUNTS_OF_61_USD} from '@test/builders';
import {
  fillNote,
  fillQuantity,
  getFooterText,
  getQuantityField,
  renderCount,
} from '@test/countHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';
import {pressButton, renderApp} from '@test/renderApp';

async function renderRemoval(quantity) {
  const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  await renderCount(platform, 'Remove');
  await fillQuantity('$20 bills', quantity);
  return platform;
}

async function restartApp(platform) {
  screen.unmount();
  await renderApp(platform);
}

describe('after the app is killed', () => {
  it('resumes the count with its type, quantities and note', async () => {
    const platform = await renderRemoval(2);
    await fillNote('rent');

    await restartApp(platform);
    await pressButton('Continue counting');

    expect(getFooterText('Remove from Safe')).toBeOnTheScreen();
    expect(getQuantityField('$20 bills')).toHaveDisplayValue('2');
    expect(getFooterText('rent')).toBeOnTheScreen();
  });

  it('has not changed the total', async () => {
    await restartApp(await renderRemoval(2));

    expect(await screen.findByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
  });

  it('stops offering the count once it is saved', async () => {
    await restartApp(await renderRemoval(2));

    await pressButton('Continue counting');
    await pressButton('Save');

    await screen.findByRole('button', {name: 'Safe, $21.00'});
    expect(screen.queryByText('Unfinished count')).toBeNull();
  });

  it('discards the offered count after a confirmation', async () => {
    await restartApp(await renderRemoval(2));

    await pressButton('Discard count');
    await pressButton('Discard');

    expect(screen.queryByText('Unfinished count')).toBeNull();
  });

  it('does not offer a count that was cancelled', async () => {
    const platform = await renderRemoval(2);
    await pressButton('Cancel');
    await pressButton('Discard');

    await restartApp(platform);

    await screen.findByText('Safe');
    expect(screen.queryByText('Unfinished count')).toBeNull();
  });

  it('does not offer a count that was cleared', async () => {
    const platform = await renderRemoval(2);
    await fillQuantity('$20 bills', 0);

    await restartApp(platform);

    await screen.findByText('Safe');
    expect(screen.queryByText('Unfinished count')).toBeNull();
  });
});

describe('keep-awake', () => {
  it('is active on Count', async () => {
    const {keepAwake} = await renderRemoval(1);

    expect(keepAwake.isActive).toBe(true);
  });

  it('ends when Count closes', async () => {
    const {keepAwake} = await renderRemoval(1);

    await pressButton('Save');

    expect(keepAwake.isActive).toBe(false);
  });

  it('ends while another screen covers Count', async () => {
    const {platform} = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    await renderCount(platform, 'Transfer');

    await pressButton('New container');

    expect(platform.keepAwake.isActive).toBe(false);
  });

  it('is active on a recount above another count', async () => {
    const {keepAwake} = await renderRemoval(4);

    await pressButton('Recount');

    expect(keepAwake.isActive).toBe(true);
  });

  it('is active after that recount closes', async () => {
    const {keepAwake} = await renderRemoval(4);
    await pressButton('Recount');

    await pressButton('Cancel');

    expect(keepAwake.isActive).toBe(true);
  });
});
