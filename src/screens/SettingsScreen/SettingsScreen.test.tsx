import {screen} from '@testing-library/react-native';

import {failStatements} from '@test/databaseHelpers';
import {pressButton, pressControl} from '@test/renderApp';
import {renderSettings} from '@test/screenHelpers';

async function selectDarkAppearance() {
  await pressButton('Appearance, System');
  await pressControl('radio', 'Dark');
}

it('applies the dark appearance', async () => {
  await renderSettings();

  await selectDarkAppearance();

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: '#F2F2FA'});
});

it('passes the appearance on to the system’s views', async () => {
  const {platform} = await renderSettings();

  await selectDarkAppearance();

  expect(platform.systemAppearance.appearance).toBe('dark');
});

it('keeps the appearance across a restart', async () => {
  const {app, platform} = await renderSettings();
  await selectDarkAppearance();

  app.unmount();
  await renderSettings(platform);

  expect(await screen.findByRole('button', {name: 'Appearance, Dark'})).toBeOnTheScreen();
});

it('applies the language without leaving Settings', async () => {
  await renderSettings();

  await pressButton('Language, System');
  await pressControl('radio', 'Español');

  expect(await screen.findByRole('button', {name: 'Idioma, Español'})).toBeOnTheScreen();
});

it('reports a setting that could not be stored', async () => {
  const {platform} = await renderSettings();
  failStatements(platform, /INTO settings/);

  await selectDarkAppearance();

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});
