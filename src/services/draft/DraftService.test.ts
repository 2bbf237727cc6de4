import {buildAddition, COUNTS_OF_61_USD} from '@test/builders';
import {dumpTables, failStatements} from '@test/databaseHelpers';
import {buildDraft} from '@test/draftBuilders';
import {createLedgerFixture} from '@test/ledgerFixture';

async function createDraftFixture() {
  const fixture = await createLedgerFixture();
  return {
    ...fixture,
    draft: buildDraft('add', {containerId: fixture.container.id, quantities: COUNTS_OF_61_USD}),
  };
}

it('lists a stored draft', async () => {
  const {draftService, draft} = await createDraftFixture();

  await draftService.storeDraft(draft);

  expect(await draftService.listDrafts()).toEqual([draft]);
});

it('keeps the last of several rapid versions', async () => {
  const {draftService, draft} = await createDraftFixture();

  await Promise.all(['r', 're', 'rent'].map(note => draftService.storeDraft({...draft, note})));

  expect(await draftService.listDrafts()).toMatchObject([{note: 'rent'}]);
});

it('writes only the first and the last of several rapid versions', async () => {
  const {draftService, draft, platform} = await createDraftFixture();
  const statements = [];
  platform.databaseDriver.onStatement = sql => statements.push(sql);

  await Promise.all(
    ['r', 're', 'ren', 'rent'].map(note => draftService.storeDraft({...draft, note})),
  );

  expect(statements.filter(sql => sql === 'COMMIT')).toHaveLength(2);
});

it('does not restore a deleted draft from a pending version', async () => {
  const {draftService, draft} = await createDraftFixture();

  await Promise.all([
    draftService.storeDraft(draft),
    draftService.storeDraft({...draft, note: 'rent'}),
    draftService.deleteDraft(draft.id),
  ]);

  expect(await draftService.listDrafts()).toEqual([]);
});

it('stores the next version after a failed write', async () => {
  const {draftService, draft, platform} = await createDraftFixture();
  const stopFailing = failStatements(platform, /INTO drafts/);
  await expect(draftService.storeDraft(draft)).rejects.toThrow('disk I/O error');
  stopFailing();

  await draftService.storeDraft(draft);

  expect(await draftService.listDrafts()).toEqual([draft]);
});

it('drops a draft whose transaction is saved', async () => {
  const {draftService, ledgerService, draft, container} = await createDraftFixture();
  await draftService.storeDraft(draft);

  await ledgerService.saveTransaction(buildAddition(container, COUNTS_OF_61_USD, {id: draft.id}));

  expect(await draftService.listDrafts()).toEqual([]);
});

it('deletes a draft whose container is gone', async () => {
  const {draftService, containerService, database, draft, container} = await createDraftFixture();
  await draftService.storeDraft(draft);

  await containerService.deleteContainer(container.id);

  expect(await draftService.listDrafts()).toEqual([]);
  expect((await dumpTables(database)).drafts).toEqual([]);
});
