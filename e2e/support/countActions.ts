import {SAFE_AND_ENVELOPE} from './ledgerSeeds';

/** Launches the app and presses a button on the detail screen of "Safe". */
export async function openCount(app, actionLabel, seed = SAFE_AND_ENVELOPE) {
  await app.launchWithLedger(seed);
  await app.openContainer('Safe');
  await app.pressButton(actionLabel);
}

/** Types quantities by denomination label, such as `{'$20 bills': 3}`, and closes the keyboard. */
export async function fillQuantities(app, quantitiesByLabel) {
  for (const [label, quantity] of Object.entries(quantitiesByLabel)) {
    await app.fillField(`${label}, quantity`, String(quantity));
  }
  await app.pressButton('Done');
}

export async function fillNote(app, note) {
  await app.pressButton('Add a note');
  await app.fillField('Note', note);
  await app.pressButton('Done');
}

/** `modeLabel` selects a segment of the sheet, such as "Leave behind". */
export async function enterAmount(app, text, modeLabel = undefined) {
  await app.pressButton(/Enter amount$/);
  if (modeLabel) {
    await app.pressControl('radio', modeLabel);
  }
  await app.fillField('Amount', text);
  await app.pressButton('Choose bills and coins');
}

export function getFooter(app) {
  return app.getControl('group', 'Running amount');
}
