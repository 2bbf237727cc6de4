import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../src/App';

// Animations, toasts and cache expiry advance only while a test waits, so load cannot affect them.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

// Longer than an overlay's animation.
const FLUSH_DURATION_MS = 200;

/** Lets pending database operations and the renders that follow them finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

/** Launches the whole app on `platform`. Unmount the result and call it again for a restart. */
export async function renderApp(platform) {
  const result = render(<App platform={platform} />);
  await flushUpdates();
  return result;
}

/** Waits for the control, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  // The handler's promise is not awaited, because it can depend on a fake timer.
  await act(async () => {
    fireEvent.press(control);
  });
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Waits for the field, then replaces its text. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function openContainer(name) {
  return pressButton(new RegExp(`^${name},`));
}
