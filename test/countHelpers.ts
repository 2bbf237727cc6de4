import {screen, within} from '@testing-library/react-native';

import {fillField, openContainer, pressButton, renderApp} from './renderApp';

/** Launches the app and opens Count with a button of the container's detail screen. */
export async function renderCount(platform, actionLabel, containerName = 'Safe') {
  const app = await renderApp(platform);
  await openContainer(containerName);
  await pressButton(actionLabel);
  return app;
}

/** `denominationLabel` is, for example, "$20 bills". */
export function fillQuantity(denominationLabel, quantity) {
  return fillField(`${denominationLabel}, quantity`, String(quantity));
}

export function getQuantityField(denominationLabel) {
  return screen.getByLabelText(`${denominationLabel}, quantity`);
}

export function getGridLabels() {
  return screen
    .queryAllByLabelText(/, quantity$/)
    .map(field => field.props['aria-label'].replace(', quantity', ''));
}

export function getFooterText(text) {
  return within(screen.getByLabelText('Running amount')).getByText(text);
}

export function getSaveButton() {
  return screen.getByRole('button', {name: 'Save'});
}

export async function fillNote(note) {
  await pressButton('Add a note');
  await fillField('Note', note);
  await pressButton('Done');
}

export async function enterAmount(text) {
  await pressButton(/Enter amount$/);
  await fillField('Amount', text);
  await pressButton('Choose bills and coins');
}
