import {act} from '@testing-library/react-native';

import {flushUpdates, pressButton, pressControl, renderApp} from '../renderApp';

export async function renderSettings({platform}) {
  await renderApp(platform);
  await pressControl('tab', 'Settings');
}

export function pressSyncToggle() {
  return pressControl('switch', 'Sync my devices');
}

/** `optionTitle` is "Start syncing" or "I have a sync code". */
export async function renderSetupForm(device, optionTitle) {
  await renderSettings(device);
  await pressSyncToggle();
  await pressButton(new RegExp(`^${optionTitle},`));
}

export async function bringToForeground({platform}) {
  await act(async () => platform.appLifecycle.emitEvent('active'));
  await flushUpdates();
}
