import {deleteContainer} from '../support/containerActions';
import {failDownloads} from '../support/downloadActions';
import {launchHistory, selectType} from '../support/historyActions';
import {AFTER_RENT_TRANSFER} from '../support/ledgerSeeds';
import {QUERY_STATES} from '../support/queryStates';
import {test} from '../support/test';

const ENTRIES_OF_FOUR_TYPES = {
  ...AFTER_RENT_TRANSFER,
  transactions: [
    ...AFTER_RENT_TRANSFER.transactions,
    {
      type: 'exchange',
      sourceName: 'Safe',
      cash: {bill: {2000: 1}},
      returnedCash: {bill: {1000: 2}},
    },
    {type: 'recount', targetName: 'Safe', cash: {bill: {2000: 1, 1000: 2}, coin: {25: 3}}},
  ],
};

test('transaction detail', async ({app, t, captureScreen}) => {
  await launchHistory(app);
  await app.pressRow('Bakery');
  await captureScreen('transaction-detail');
  await captureScreen('transaction-detail-actions', {
    subject: app.getButton(t('history.detail.repeat')),
  });
  await app.pressButton(t('containers.actions.share'));
  await captureScreen('transaction-count-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.note.edit'));
  await captureScreen('transaction-detail-note');
  await app.fillField(t('common.note.label'), 'Bakery on Main Street');
  await app.pressButton(t('common.back'));
  await captureScreen('transaction-detail-note-discard');
  await app.pressButton(t('common.discard.confirm'));
  await selectType(app, 'remove');
  await app.pressButton(new RegExp(`^Stall fee,.*${t('history.undone')}`));
  await captureScreen('transaction-detail-undone');
  await app.pressButton(t('common.back'));
  await selectType(app, 'recount');
  await app.pressRow(t('history.types.recount'));
  await captureScreen('transaction-detail-recount');
  await failDownloads(app);
  await app.pressButton(t('containers.actions.share'));
  await app.pressButton(t('history.countSheet.share'));
  await app.getText(t('history.countSheet.failed')).waitFor();
  await captureScreen('transaction-count-sheet-failed');
});

test('other entry types and a deleted container', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(ENTRIES_OF_FOUR_TYPES);
  await deleteContainer(app, 'Envelope');
  await app.launch();
  await app.openTab('History');
  await captureScreen('history-entry-types');
  for (const [screenName, entryTitle] of [
    ['transaction-detail-exchange', t('history.types.exchange')],
    ['transaction-detail-deleted-container', 'rent'],
    ['transaction-detail-add', t('history.types.add')],
  ]) {
    await app.pressRow(entryTitle);
    await captureScreen(screenName);
    await app.pressButton(t('common.back'));
  }
  await app.pressButton(t('history.undo.rowAction', {title: t('history.types.recount')}));
  await captureScreen('history-undo-recount');
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`transaction detail in the ${state} state`, async ({app, captureScreen}) => {
    await launchHistory(app, AFTER_RENT_TRANSFER);
    await app.callControl(controlName, 'FROM transaction_lines');
    await app.pressRow('rent');
    await captureScreen(`transaction-detail-${state}`, {isBusy});
  });
}
