import {screen} from '@testing-library/react-native';

import {failStatements, simulateFullDisk} from '@test/databaseHelpers';
import {
  createLockFixture,
  PIN,
  sendToBackground,
  submitPin,
  typePin,
  WRONG_PIN,
} from '@test/lockHelpers';
import {fillField, flushUpdates, pressButton, renderApp} from '@test/renderApp';
import {emitLifecycleState} from '@test/screenHelpers';

describe('in PIN mode', () => {
  async function renderLockScreen() {
    const fixture = await createLockFixture('pin');
    await renderApp(fixture.platform);
    return fixture;
  }

  it('unlocks with the correct PIN', async () => {
    await renderLockScreen();

    await submitPin(PIN);

    expect(screen.getByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
  });

  it('rejects and clears a wrong PIN', async () => {
    await renderLockScreen();

    await submitPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  it('does not submit three digits', async () => {
    await renderLockScreen();

    await typePin('246');

    expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  });

  it('ignores a ninth digit', async () => {
    await renderLockScreen();

    await typePin('123456789');

    expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
  });

  it('deletes the last digit', async () => {
    await renderLockScreen();
    await typePin('12');

    await pressButton('Delete last digit');

    expect(screen.getByLabelText('1 digit entered')).toBeOnTheScreen();
  });

  it('explains that a full disk prevents the check', async () => {
    const {platform} = await renderLockScreen();
    simulateFullDisk(platform);

    await submitPin(PIN);

    expect(screen.getByText(/too full to check your PIN/)).toBeOnTheScreen();
  });

  it('does not erase before the confirmation word is typed', async () => {
    await renderLockScreen();

    await pressButton('Forgot PIN?');

    expect(screen.getByRole('button', {name: 'Erase'})).toBeDisabled();
  });

  it('offers to restore after erasing for a forgotten PIN', async () => {
    await renderLockScreen();
    await pressButton('Forgot PIN?');
    await fillField('Type “ERASE” to confirm', 'erase');

    await pressButton('Erase');

    expect(await screen.findByText('Restore from a backup or sync')).toBeOnTheScreen();
    expect(screen.queryByText('Safe', {includeHiddenElements: true})).toBeNull();
  });

  it('stays locked when erasing fails', async () => {
    const {platform} = await renderLockScreen();
    await pressButton('Forgot PIN?');
    await fillField('Type “ERASE” to confirm', 'erase');
    failStatements(platform, /COMMIT/);

    await pressButton('Erase');

    expect(screen.getByText(/couldn’t finish erasing/)).toBeOnTheScreen();
    expect(screen.queryByText('Safe')).toBeNull();
  });
});

describe('in biometric mode', () => {
  async function renderLockScreen(answerPrompt) {
    const fixture = await createLockFixture('biometric');
    const promptBiometrics = jest.fn(answerPrompt);
    fixture.platform.deviceAuthenticator.promptBiometrics = promptBiometrics;
    await renderApp(fixture.platform);
    await flushUpdates();
    return {...fixture, promptBiometrics};
  }

  it('unlocks when the prompt at launch succeeds', async () => {
    await renderLockScreen(async () => 'success');

    expect(await screen.findByText('Safe')).toBeOnTheScreen();
  });

  it.each([
    ['fails repeatedly', async () => 'failed'],
    ['is cancelled', async () => 'cancelled'],
    ['throws', () => Promise.reject(new Error('biometric_error'))],
  ])('stays locked and offers the passcode when the prompt %s', async (_title, answerPrompt) => {
    const {settingsService} = await renderLockScreen(answerPrompt);

    await pressButton('Use biometrics');
    await pressButton('Use biometrics');

    expect(screen.queryByText('Safe')).toBeNull();
    expect(screen.getByRole('button', {name: 'Use device passcode'})).toBeEnabled();
    expect(await settingsService.getSettings()).toMatchObject({lockMode: 'biometric'});
  });

  it('unlocks with the device passcode', async () => {
    await renderLockScreen(async () => 'failed');

    await pressButton('Use device passcode');

    expect(await screen.findByText('Safe')).toBeOnTheScreen();
  });

  it('does not prompt again when the app becomes active after a prompt', async () => {
    const {platform, promptBiometrics} = await renderLockScreen(async () => 'cancelled');

    await emitLifecycleState(platform, 'inactive');
    await emitLifecycleState(platform, 'active');

    expect(promptBiometrics).toHaveBeenCalledTimes(1);
  });

  it('ignores the success of a prompt that started before the latest relock', async () => {
    const resolvers = [];
    const {platform} = await renderLockScreen(
      () => new Promise(resolve => resolvers.push(resolve)),
    );
    await sendToBackground(platform, 61);

    resolvers[0]('success');
    await flushUpdates();

    expect(screen.queryByText('Safe')).toBeNull();
  });

  it('stays locked and says so when the device passcode was removed', async () => {
    await renderLockScreen(async () => 'passcodeNotSet');

    expect(await screen.findByText('Your phone’s passcode was removed')).toBeOnTheScreen();
    expect(screen.queryByText('Safe')).toBeNull();
  });

  it('unlocks once a PIN replaces the removed device passcode', async () => {
    const {settingsService} = await renderLockScreen(async () => 'passcodeNotSet');

    await pressButton('Set PIN');
    await submitPin(PIN);
    await submitPin(PIN);

    expect(screen.getByText('Safe')).toBeOnTheScreen();
    expect(await settingsService.getSettings()).toMatchObject({lockMode: 'pin'});
  });
});
