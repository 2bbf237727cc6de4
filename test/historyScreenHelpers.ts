import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates, pressButton, pressControl, renderApp} from './renderApp';

export async function renderHistory(platform) {
  await renderApp(platform);
  await pressControl('tab', 'History');
}

/** Launches the app and opens the entry whose History row has `title`. */
export async function renderTransactionDetail(platform, title) {
  await renderHistory(platform);
  await pressButton(new RegExp(`^${title},`));
}

/** A query by role and name would also match the text of the rows' Undo buttons. */
export async function confirmUndo() {
  await act(async () => fireEvent.press(screen.getByLabelText('Undo')));
  await flushUpdates();
}

function getLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(element => element.props.accessibilityLabel ?? element.props['aria-label']);
}

/** The accessibility labels of the History rows, each of which ends with a time. */
export function getEntryLabels() {
  return getLabels(/, \d+:\d\d [AP]M$/);
}

export function getEntryTitles() {
  return getEntryLabels().map(label => label.split(',')[0]);
}

export function getUndoLabels() {
  return getLabels(/^Undo: /);
}

export function getFlowLabels() {
  return getLabels(/^(In|Out|Net): /);
}

export function getBreakdownLabels() {
  return getLabels(/, quantity /);
}
