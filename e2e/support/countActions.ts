import {SAFE_AND_ENVELOPE} from './ledgerSeeds';

/** `action` is a key of `containers.actions`, such as "add". */
export async function openCount(app, containerName, action) {
  await app.pressRow(containerName);
  await app.pressButton(app.t(`containers.actions.${action}`));
  await app.getButton(app.t('common.cancel')).waitFor();
  await app.waitUntilIdle();
}

/** Launches the app and opens a count of "Safe". */
export async function launchCount(app, action, seed = SAFE_AND_ENVELOPE) {
  await app.launchWithLedger(seed);
  await openCount(app, 'Safe', action);
}

/** `denomination` is a label such as "$20 bills". */
export function increaseQuantity(app, denomination) {
  return app.pressButton(app.t('count.cell.increase', {denomination}));
}

export function fillQuantity(app, denomination, quantity) {
  return app.fillField(app.t('count.cell.quantity', {denomination}), quantity);
}

export async function closeKeyboard(app) {
  await app.pressButton(app.t('common.done'));
  await app.getButton(app.t('common.done')).waitFor({state: 'hidden'});
}

/** Types quantities by denomination label, such as `{'$20 bills': 3}`, and closes the keyboard. */
export async function fillQuantities(app, quantitiesByLabel) {
  for (const [denomination, quantity] of Object.entries(quantitiesByLabel)) {
    await fillQuantity(app, denomination, quantity);
  }
  await closeKeyboard(app);
}

/** Leaves the keyboard open. */
export async function fillNote(app, note) {
  await app.pressButton(app.t('common.note.add'));
  await app.fillField(app.t('common.note.label'), note);
}

/** Leaves the picker open. `dateTime` has the form 2020-03-14T09:30. */
export async function fillDate(app, dateTime) {
  await app.pressButton(new RegExp(`^${app.t('count.date.title')}:`));
  await app.fillField(app.t('count.date.title'), dateTime);
}

export function openAmountSheet(app) {
  return app.pressButton(new RegExp(`${app.t('count.amount.title')}$`));
}

export async function submitAmount(app, amount) {
  await app.fillField(app.t('count.amount.label'), amount);
  await app.pressButton(app.t('count.amount.submit'));
}

/** `modeLabel` selects a segment of the sheet, such as "Leave behind". */
export async function enterAmount(app, amount, modeLabel = undefined) {
  await openAmountSheet(app);
  if (modeLabel) {
    await app.pressControl('radio', modeLabel);
  }
  await submitAmount(app, amount);
}

export function openChange(app) {
  return app.pressButton(app.t('count.change.open'));
}

export function getFooter(app) {
  return app.getControl('group', app.t('count.footer.title'));
}
