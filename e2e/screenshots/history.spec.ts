import {
  LONGEST_NAME,
  LONGEST_VALUES,
  SAFE_AND_ENVELOPE,
  SECOND_LONG_NAME,
} from '../support/ledgerSeeds';
import {test} from '../support/test';

const LONGEST_TRANSFER = {
  ...LONGEST_VALUES,
  transactions: [
    ...LONGEST_VALUES.transactions,
    {
      type: 'transfer',
      sourceName: LONGEST_NAME,
      targetName: SECOND_LONG_NAME,
      cash: {bill: {500000: 99_999}},
      note: 'Moved everything before the builders arrive on Monday morning',
    },
  ],
};

async function openHistory(app, t, seed = undefined) {
  await app.launchWithLedger(seed);
  await app.pressControl('tab', t('common.tabs.History'));
}

function openFilter(app, t, filterName) {
  return app.pressButton(new RegExp(`^${t(`history.filters.${filterName}.title`)}: `));
}

async function selectType(app, t, type) {
  await openFilter(app, t, 'type');
  await app.pressControl('radio', t(`history.types.${type}`));
}

test('history', async ({app, t, captureScreen}) => {
  await openHistory(app, t);
  await captureScreen('history');
  await app.pressButton(t('history.undo.rowAction', {title: 'Bakery'}));
  await captureScreen('history-undo');
  await app.pressButton(t('history.undo.keep'));
  await app.pressButton(t('history.export.title'));
  await captureScreen('history-export');
  await app.callControl('suspendStatements', 'occurred_at, id\\) <');
  await app.pressButton(t('history.export.share'));
  await captureScreen('history-export-progress');
});

test('history filters', async ({app, t, captureScreen}) => {
  await openHistory(app, t);
  await openFilter(app, t, 'container');
  await captureScreen('history-filter-container');
  await app.pressButton(t('common.close'));
  await openFilter(app, t, 'type');
  await captureScreen('history-filter-type');
  await app.pressButton(t('common.close'));
  await openFilter(app, t, 'period');
  await captureScreen('history-filter-period');
  await app.pressButton(t('history.customRange.title'));
  await captureScreen('history-filter-range');
  await app.pressButton(t('history.customRange.apply'));
  await captureScreen('history-filtered');
  await app.pressButton(t('history.search.open'));
  await app.fillField(t('history.search.field'), 'holiday');
  await app.getText(t('history.noMatch.title')).waitFor();
  await captureScreen('history-no-match');
});

test('container history', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await app.openContainer('Home safe');
  await app.pressButton(t('common.more'));
  await app.pressButton(new RegExp(`^${t('containers.actions.share')},`));
  await captureScreen('container-count-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('containers.actions.history'));
  await captureScreen('history-container');
});

test('empty history', async ({app, t, captureScreen}) => {
  await openHistory(app, t, {containers: SAFE_AND_ENVELOPE.containers});
  await captureScreen('history-empty');
});

test('history after a failed read, then while loading', async ({app, t, captureScreen}) => {
  await app.launchWithLedger(SAFE_AND_ENVELOPE);
  await app.callControl('failStatements', 'ORDER BY occurred_at');
  await app.pressControl('tab', t('common.tabs.History'));
  await captureScreen('history-error');
  await app.launch();
  await app.callControl('suspendStatements', 'ORDER BY occurred_at');
  await app.pressControl('tab', t('common.tabs.History'));
  await captureScreen('history-loading');
});

test('transaction detail', async ({app, t, captureScreen}) => {
  await openHistory(app, t);
  await app.pressButton(/^Bakery,/);
  await captureScreen('transaction-detail');
  await app.pressButton(t('containers.actions.share'));
  await captureScreen('transaction-count-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('history.note.edit'));
  await captureScreen('transaction-detail-note');
  await app.pressButton(t('common.back'));
  await selectType(app, t, 'remove');
  await app.pressButton(new RegExp(`^Stall fee,.*${t('history.undone')}`));
  await captureScreen('transaction-detail-undone');
  await app.pressButton(t('common.back'));
  await selectType(app, t, 'recount');
  await app.pressButton(new RegExp(`^${t('history.types.recount')},`));
  await captureScreen('transaction-detail-recount');
});

test('transaction detail after a failed read, then while loading', async ({
  app,
  t,
  captureScreen,
}) => {
  await openHistory(app, t);
  await app.getText('Bakery').waitFor();
  await app.callControl('failStatements', 'FROM transaction_lines');
  await app.pressButton(/^Bakery,/);
  await captureScreen('transaction-detail-error');
  await app.pressButton(t('common.back'));
  await app.callControl('suspendStatements', 'FROM transaction_lines');
  await app.pressButton(/^Weekly budget,/);
  await captureScreen('transaction-detail-loading');
});

test('history with the longest names and amounts', async ({app, t, captureScreen}) => {
  await openHistory(app, t, LONGEST_TRANSFER);
  await captureScreen('history-longest');
  await openFilter(app, t, 'container');
  await app.pressControl('radio', LONGEST_NAME);
  await captureScreen('history-filtered-longest');
  await app.pressButton(/^Moved everything/);
  await captureScreen('transaction-detail-longest');
  await app.pressButton(t('history.undo.detailAction'));
  await captureScreen('history-undo-longest');
});
