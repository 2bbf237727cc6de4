export async function openDenominations(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('settings.denominations.title'));
}

/** Submits the open "Add denomination" sheet. */
export async function submitFaceValue(app, value) {
  await app.fillField(app.t('common.addDenomination.value'), value);
  await app.pressButton(app.t('common.addDenomination.submit'));
}

/** `kind` is "bill" or "coin", and `value` is in major units. */
export async function addDenomination(app, kind, value) {
  await app.pressButton(app.t('common.addDenomination.title'));
  await app.pressControl('radio', app.t(`common.addDenomination.${kind}`));
  await submitFaceValue(app, value);
  await app.getField(app.t('common.addDenomination.value')).waitFor({state: 'hidden'});
}

/** `denomination` is a label such as "$20 bills". */
export async function removeDenomination(app, denomination) {
  const removeButton = app.getField(app.t('settings.denominations.remove.open', {denomination}));
  await removeButton.click();
  await app.pressButton(app.t('settings.denominations.remove.confirm'));
  await removeButton.waitFor({state: 'hidden'});
}
