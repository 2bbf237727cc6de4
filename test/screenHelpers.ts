import {act, screen} from '@testing-library/react-native';

import {createTestPlatform} from './createTestPlatform';
import {
  fillField,
  flushUpdates,
  openContainer,
  pressButton,
  pressControl,
  renderApp,
} from './renderApp';

export async function renderSettings(platform = createTestPlatform()) {
  const app = await renderApp(platform);
  await pressControl('tab', 'Settings');
  return {app, platform};
}

/** Deletes a container that holds cash, starting from any tab. */
export async function deleteContainer(name) {
  await pressControl('tab', 'Containers');
  await openContainer(name);
  await pressButton('Edit');
  await pressButton('Delete container');
  await fillField('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Delete');
}

export function getContainerLabels() {
  return screen.getAllByRole('button', {name: /, \$/}).map(row => row.props.accessibilityLabel);
}

export async function emitLifecycleState(platform, state) {
  await act(async () => platform.appLifecycle.emitEvent(state));
  await flushUpdates();
}
