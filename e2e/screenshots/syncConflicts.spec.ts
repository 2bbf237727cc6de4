import {
  createContainer,
  deleteContainer,
  openEditForm,
  selectCurrency,
} from '../support/containerActions';
import {increaseQuantity, openCount} from '../support/countActions';
import {
  addDenomination,
  openDenominations,
  removeDenomination,
} from '../support/denominationActions';
import {LONGEST_NAME, LONGEST_VALUES} from '../support/ledgerSeeds';
import {pullUntilVisible, restoreFromSync, startSync} from '../support/syncActions';
import {test} from '../support/test';

const SEED = {
  containers: [
    {name: 'Safe'},
    {name: 'Envelope', icon: 'email-outline', color: 'green'},
    {name: 'Till', icon: 'cash-register', color: 'amber'},
    LONGEST_VALUES.containers[0],
  ],
  transactions: [
    {type: 'add', targetName: 'Safe', cash: {bill: {2000: 1, 500: 3}}},
    {type: 'add', targetName: 'Till', cash: {bill: {2000: 1}}},
    ...LONGEST_VALUES.transactions,
  ],
};

// Each of these functions starts and ends on Containers.

async function editDenominations(app, applyEdit) {
  await openDenominations(app);
  await applyEdit();
  await app.pressButton(app.t('common.back'));
  await app.openTab('Containers');
}

async function saveOneBill(app, containerName, action, denomination) {
  await openCount(app, containerName, action);
  await increaseQuantity(app, denomination);
  await app.pressButton(app.t('common.save'));
  await app.pressButton(app.t('common.back'));
}

async function createWallet(app) {
  await createContainer(app, 'Wallet', 'USD');
  await app.pressButton(app.t('common.back'));
}

async function changeCurrency(app, containerName, currencyCode) {
  await openEditForm(app, containerName);
  await selectCurrency(app, currencyCode);
  await app.pressButton(app.t('common.save'));
  await app.pressButton(app.t('common.back'));
}

test('conflicts', async ({app, secondApp, t, captureScreen}) => {
  test.slow();
  await app.launchWithLedger(SEED);
  await editDenominations(app, () => addDenomination(app, 'bill', 500));
  await restoreFromSync(secondApp, await startSync(app));
  await app.callControl('setAirplaneMode', true);

  await createWallet(app);
  await saveOneBill(app, 'Safe', 'remove', app.describeBill(2000));
  await saveOneBill(app, 'Envelope', 'add', app.describeBill(2000));
  await saveOneBill(app, 'Wallet', 'add', app.describeBill(50000));
  await saveOneBill(app, 'Till', 'recount', app.describeBill(1000));
  await saveOneBill(secondApp, 'Till', 'recount', app.describeBill(5000));
  await editDenominations(secondApp, () => removeDenomination(secondApp, app.describeBill(50000)));
  await createWallet(secondApp);
  await changeCurrency(secondApp, 'Envelope', 'EUR');
  await deleteContainer(secondApp, LONGEST_NAME);
  await saveOneBill(secondApp, 'Envelope', 'add', app.describeBill(5000, 'EUR'));
  await saveOneBill(secondApp, 'Safe', 'remove', app.describeBill(2000));

  await app.launch();
  // The shortfall results from the second device's last change.
  await pullUntilVisible(app, app.getRow('Safe').filter({hasText: t('containers.needsRecount')}));
  await app.getText(t('sync.deleted.title', {count: 1})).waitFor();
  await captureScreen('sync-conflict-deleted');
  await app.pressButton(t('sync.deleted.dismiss'));
  await app.getButton(t('sync.deleted.dismiss')).waitFor({state: 'hidden'});
  await captureScreen('sync-conflict-home');
  await app.pressRow('Safe');
  await captureScreen('sync-conflict-shortfall');
  await app.pressButton(t('containers.actions.remove'));
  await captureScreen('count-shortfall');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));
  await app.pressRow('Envelope');
  await captureScreen('sync-conflict-currency');
  await app.pressButton(t('common.back'));
  await app.pressRow('Till');
  await app.pressButton(t('containers.actions.history'));
  await captureScreen('sync-conflict-recounts');
  await app.launch();
  await openDenominations(app);
  await captureScreen('sync-conflict-denomination', {
    subject: app.getText(t('settings.denominations.customInUse')),
  });
});
