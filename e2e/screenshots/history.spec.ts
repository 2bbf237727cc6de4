import {openMenuAction} from '../support/containerActions';
import {failDownloads} from '../support/downloadActions';
import {launchHistory, openFilter, selectType} from '../support/historyActions';
import {
  AFTER_RENT_TRANSFER,
  LONGEST_NAME,
  LONGEST_VALUES,
  SAFE_AND_ENVELOPE,
  SECOND_LONG_NAME,
} from '../support/ledgerSeeds';
import {DISK_FULL_MESSAGE, QUERY_STATES} from '../support/queryStates';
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

test('history', async ({app, t, captureScreen}) => {
  await launchHistory(app);
  await captureScreen('history');
  await app.pressButton(t('history.undo.rowAction', {title: 'Bakery'}));
  await captureScreen('history-undo');
  await app.callControl('failStatements', 'INSERT', DISK_FULL_MESSAGE);
  await app.pressButton(t('history.undo.action'));
  await captureScreen('history-undo-failed', {subject: app.getText(t('errors.storageFull'))});
  await app.pressButton(t('history.undo.keep'));
  await app.pressButton(t('history.export.title'));
  await captureScreen('history-export');
  await app.callControl('suspendStatements', 'occurred_at, id\\) <');
  await app.pressButton(t('common.share'));
  await captureScreen('history-export-progress', {isBusy: true});
});

test('history filters', async ({app, t, captureScreen}) => {
  await launchHistory(app);
  await openFilter(app, 'container');
  await captureScreen('history-filter-container');
  await app.pressButton(t('common.close'));
  await openFilter(app, 'type');
  await captureScreen('history-filter-type');
  await app.pressButton(t('common.close'));
  await openFilter(app, 'period');
  await captureScreen('history-filter-period');
  await app.pressButton(t('history.customRange.title'));
  await captureScreen('history-filter-range');
  await app.pressButton(t('history.customRange.apply'));
  await app.getButton(t('history.filters.clear')).waitFor();
  await captureScreen('history-filtered');
  await app.pressButton(t('history.search.open'));
  await app.fillField(t('history.search.field'), 'holiday');
  await app.getText(t('history.noMatch.title')).waitFor();
  await captureScreen('history-no-match');
});

test('container history', async ({app, t, captureScreen}) => {
  await app.launchWithLedger();
  await openMenuAction(app, 'Home safe', 'share');
  await captureScreen('container-count-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('containers.actions.history'));
  await captureScreen('history-container');
});

test('empty history', async ({app, captureScreen}) => {
  await launchHistory(app, {containers: SAFE_AND_ENVELOPE.containers});
  await captureScreen('history-empty');
});

test('failed totals', async ({app, t, captureScreen}) => {
  await launchHistory(app, AFTER_RENT_TRANSFER);
  await app.callControl('failStatements', 'AS transactionCount');
  await selectType(app, 'add');
  await captureScreen('history-totals-error', {subject: app.getText(t('history.totals.failed'))});
});

test('failed export', async ({app, t, captureScreen}) => {
  await launchHistory(app, AFTER_RENT_TRANSFER);
  await failDownloads(app);
  await app.pressButton(t('history.export.title'));
  await app.pressButton(t('common.share'));
  await app.getText(t('history.export.failed')).waitFor();
  await captureScreen('history-export-failed');
});

for (const {state, controlName, isBusy} of QUERY_STATES) {
  test(`history in the ${state} state`, async ({app, captureScreen}) => {
    await app.launchWithLedger(SAFE_AND_ENVELOPE);
    await app.callControl(controlName, 'ORDER BY occurred_at');
    await app.openTab('History');
    await captureScreen(`history-${state}`, {isBusy});
  });
}

test('history with the longest names and amounts', async ({app, t, captureScreen}) => {
  await launchHistory(app, LONGEST_TRANSFER);
  await captureScreen('history-longest');
  await openFilter(app, 'container');
  await app.pressControl('radio', LONGEST_NAME);
  await app.getButton(t('history.filters.clear')).waitFor();
  await captureScreen('history-filtered-longest');
  await app.pressButton(/^Moved everything/);
  await captureScreen('transaction-detail-longest');
  await app.pressButton(t('history.undo.detailAction'));
  await captureScreen('history-undo-longest');
});
