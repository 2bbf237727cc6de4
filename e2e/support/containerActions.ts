import {expect} from './test';

export async function selectCurrency(app, currencyCode) {
  await app.pressRow(app.t('common.currencyPicker.title'));
  await app.fillField(app.t('common.currencyPicker.search'), currencyCode);
  await app.pressControl('radio', new RegExp(`, ${currencyCode}`));
}

/** Ends on the new container's detail screen. */
export async function createContainer(app, name, currencyCode) {
  await app.pressButton(new RegExp(`^(${app.t('containers.create')}|${app.t('containers.new')})$`));
  await app.fillField(app.t('containers.form.name'), name);
  await selectCurrency(app, currencyCode);
  await app.pressButton(app.t('containers.create'));
  await app.getText(app.t('containers.detail.emptyTitle')).waitFor();
}

export async function openEditForm(app, name) {
  await app.pressRow(name);
  await app.pressButton(app.t('common.edit'));
}

/** Types the confirmation word into the open dialog, and waits until the deletion closes it. */
export async function confirmDeletion(app) {
  const word = app.t('common.deleteConfirmationWord');
  const field = app.getField(app.t('common.typeToConfirm', {word}));
  await field.fill(word);
  await app.pressButton(app.t('common.delete'));
  await field.waitFor({state: 'hidden'});
}

export async function deleteContainer(app, name) {
  await openEditForm(app, name);
  await app.pressButton(app.t('containers.delete.open'));
  await confirmDeletion(app);
}

/** `action` is a key of `containers.actions` that the More menu offers. */
export async function openMenuAction(app, name, action) {
  await app.pressRow(name);
  await app.pressButton(app.t('common.more'));
  await app.pressRow(app.t(`containers.actions.${action}`));
}

/** Leaves the pointer down. */
export async function dragFirstRow(app, deltaY) {
  const handle = app.page.getByTestId('drag-handle').first();
  await app.waitUntilStable();
  const bounds = await handle.boundingBox();
  const x = bounds.x + bounds.width / 2;
  const y = bounds.y + bounds.height / 2;
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  // The list scales the row when the drag starts.
  await expect.poll(() => handle.boundingBox()).not.toEqual(bounds);
  await app.page.mouse.move(x, y + deltaY, {steps: 20});
  await app.waitUntilStable();
}
