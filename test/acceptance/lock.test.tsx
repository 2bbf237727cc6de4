import {screen, waitFor} from '@testing-library/react-native';

import {createLockFixture, PIN, submitPin, submitWrongPins} from '../lockHelpers';
import {renderApp} from '../renderApp';

it('acceptance 9: five wrong PINs disable input for 30 s with a countdown', async () => {
  const {platform} = await createLockFixture('pin');
  await renderApp(platform);

  await submitWrongPins(5);
  expect(await screen.findByText('Too many tries. Try again in 0:30')).toBeOnTheScreen();

  platform.clock.advanceTime(29_000);
  expect(await screen.findByText('Too many tries. Try again in 0:01')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /^\d$/, disabled: true})).toHaveLength(10);

  platform.clock.advanceTime(1000);
  await waitFor(() => expect(screen.queryByText(/Try again/)).toBeNull());
  await submitPin(PIN);
  expect(screen.getByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
});
