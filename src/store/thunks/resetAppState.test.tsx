import {fireEvent, screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';

import {readFixtureFile} from '@test/backupFixture';
import {openPreview} from '@test/backupScreenHelpers';
import {suspendStatements} from '@test/databaseHelpers';
import {createLockFixture, PIN, sendToBackground, submitPin} from '@test/lockHelpers';
import {pressButton, renderApp} from '@test/renderApp';

async function renderImportPreview() {
  const {platform, settingsService} = await createLockFixture('pin');
  await settingsService.updateSettings({appearance: 'dark'});
  await renderApp(platform);
  await submitPin(PIN);
  await openPreview(platform, readFixtureFile('sample-backup.json'));
  await screen.findByRole('button', {name: 'Replace my records'});
  return platform;
}

it('returns to Containers, still unlocked, after an import', async () => {
  await renderImportPreview();

  await pressButton('Replace my records');

  expect(await screen.findByText('Dinars')).toBeVisible();
});

it('keeps the app locked when an import completes behind the lock screen', async () => {
  const platform = await renderImportPreview();
  let resumeStatements;
  const resumePromise = new Promise(resolve => (resumeStatements = resolve));
  platform.databaseDriver.onStatement = () => resumePromise;
  fireEvent.press(screen.getByRole('button', {name: 'Replace my records'}));
  await sendToBackground(platform, 61);

  resumeStatements();

  expect(await screen.findByText('Dinars', {includeHiddenElements: true})).not.toBeVisible();
});

it('keeps the dark theme while the settings reload', async () => {
  const platform = await renderImportPreview();
  suspendStatements(platform, /FROM settings/);

  await pressButton('Replace my records');

  await screen.findByLabelText('Loading');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});
