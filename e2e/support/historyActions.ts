/** Without `seed`, loads the demo data. */
export async function launchHistory(app, seed = undefined) {
  await app.launchWithLedger(seed);
  await app.openTab('History');
  await app.getControl('heading', app.t('common.tabs.History')).waitFor();
  await app.waitUntilIdle();
}

/** An entry's label ends with its time. */
export function getEntries(app) {
  return app.page.getByRole('button', {name: /, \d+:\d\d(\s[AP]M)?$/});
}

/** `filterName` is a key of `history.filters`. */
export function openFilter(app, filterName) {
  return app.pressButton(new RegExp(`^${app.t(`history.filters.${filterName}.title`)}: `));
}

export async function selectType(app, type) {
  await openFilter(app, 'type');
  await app.pressControl('radio', app.t(`history.types.${type}`));
}

/** Starts and ends on History. */
export async function editNote(app, entryTitle, note) {
  await app.pressRow(entryTitle);
  await app.pressButton(app.t('common.note.edit'));
  await app.fillField(app.t('common.note.label'), note);
  await app.pressButton(app.t('common.save'));
  await app.getButton(app.t('common.note.edit')).waitFor();
  await app.pressButton(app.t('common.back'));
}
