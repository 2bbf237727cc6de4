import {screen} from '@testing-library/react-native';

import {renderUnlockedApp, sendToBackground} from '@test/lockHelpers';
import {openContainer, pressButton} from '@test/renderApp';

jest.mock('../ContainerDetailScreen/ContainerDetailScreen', () => ({
  ContainerDetailScreen() {
    throw new Error('render failed');
  },
}));

beforeAll(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('replaces the app after a render error', async () => {
  await renderUnlockedApp('none');

  await openContainer('Safe');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to Containers on retry', async () => {
  await renderUnlockedApp('none');
  await openContainer('Safe');

  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
});

it('asks for the PIN on retry after 61 seconds in the background', async () => {
  const {platform} = await renderUnlockedApp('pin');
  await openContainer('Safe');
  await sendToBackground(platform, 61);

  await pressButton('Try again');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});
