import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';

import {showSuccessToast} from '@components/toast';
import {fillQuantity, getFooterText} from '@test/countHelpers';
import {suspendStatements} from '@test/databaseHelpers';
import {
  createLockFixture,
  PIN,
  renderUnlockedApp,
  sendToBackground,
  submitPin,
} from '@test/lockHelpers';
import {flushUpdates, openContainer, pressButton, renderApp} from '@test/renderApp';
import {emitLifecycleState} from '@test/screenHelpers';

import {PrivacyCover} from './PrivacyCover';

// The Jest preset resolves iOS modules, whose BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

it('mounts no screen until the lock mode is known', async () => {
  const {platform} = await createLockFixture('pin');
  suspendStatements(platform, /FROM settings/);

  await renderApp(platform);

  expect(screen.queryAllByText(/./, {includeHiddenElements: true})).toEqual([]);
});

it('hides every record from sight and from screen readers at launch', async () => {
  const {platform} = await createLockFixture('pin');

  await renderApp(platform);

  expect(await screen.findByText('Safe', {includeHiddenElements: true})).not.toBeVisible();
  expect(screen.queryByLabelText(/\$61/)).toBeNull();
});

it('stays unlocked after 60 seconds in the background', async () => {
  const {platform} = await renderUnlockedApp('pin');

  await sendToBackground(platform, 60);

  expect(screen.getByText('Safe')).toBeVisible();
});

it('stays unlocked after 61 seconds without a lock', async () => {
  const {platform} = await renderUnlockedApp('none');

  await sendToBackground(platform, 61);

  expect(screen.getByText('Safe')).toBeVisible();
});

it('covers the screen and an open sheet in the background', async () => {
  const {platform} = await renderUnlockedApp('pin');
  await openContainer('Safe');
  await pressButton('More');

  await emitLifecycleState(platform, 'background');

  expect(screen.UNSAFE_queryByType(PrivacyCover)).not.toBeNull();
  expect(screen.getByLabelText('Close', {includeHiddenElements: true})).not.toBeVisible();
});

describe('after 61 seconds in the background', () => {
  it('stays locked on Android Back', async () => {
    const {platform} = await renderUnlockedApp('pin');
    await sendToBackground(platform, 61);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText(/\$61/)).toBeNull();
  });

  it('keeps Android Back from the navigator', async () => {
    const {platform} = await renderUnlockedApp('pin');
    await openContainer('Safe');
    await sendToBackground(platform, 61);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    await submitPin(PIN);
    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  });

  it('resumes an unfinished count after unlocking', async () => {
    const {platform} = await renderUnlockedApp('pin');
    await openContainer('Safe');
    await pressButton('Add');
    await fillQuantity('$20 bills', 7);

    await sendToBackground(platform, 61);
    await submitPin(PIN);

    expect(getFooterText(/\$140\.00/)).toBeVisible();
  });

  it('closes an open sheet', async () => {
    const {platform} = await renderUnlockedApp('pin');
    await openContainer('Safe');
    await pressButton('More');

    await sendToBackground(platform, 61);

    expect(screen.queryByLabelText('Close', {includeHiddenElements: true})).toBeNull();
  });

  it('dismisses the toast', async () => {
    const {platform} = await renderUnlockedApp('pin');
    act(() => showSuccessToast('Added $20.00'));
    await flushUpdates();
    const toast = screen.getByText('Added $20.00');

    await sendToBackground(platform, 61);

    expect(toast).not.toBeOnTheScreen();
  });

  it('dismisses the keyboard', async () => {
    const {platform} = await renderUnlockedApp('pin');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await sendToBackground(platform, 61);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
