import {pressButton, pressControl} from '../renderApp';
import {renderSettings} from '../screenHelpers';

export function pressSyncToggle() {
  return pressControl('switch', 'Sync my devices');
}

/** `optionTitle` is "Start syncing" or "I have a sync code". */
export async function renderSetupForm(device, optionTitle) {
  await renderSettings(device.platform);
  await pressSyncToggle();
  await pressButton(new RegExp(`^${optionTitle},`));
}
