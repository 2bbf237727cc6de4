import {LONGEST_NAME, LONGEST_VALUES} from '../support/ledgerSeeds';
import {test} from '../support/syncTest';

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

async function openDenominations(app, t) {
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressButton(t('settings.denominations.title'));
}

/** Each action starts and ends on Containers. */
function createLedgerActions(app, t) {
  const goBack = () => app.pressButton(t('common.back'));

  async function openEditForm(containerName) {
    await app.openContainer(containerName);
    await app.pressButton(t('common.edit'));
  }

  async function editDenominations(applyEdit) {
    await openDenominations(app, t);
    await applyEdit();
    await goBack();
    await app.pressControl('tab', t('common.tabs.Containers'));
  }

  return {
    addCustomBill: valueText =>
      editDenominations(async () => {
        await app.pressButton(t('common.addDenomination.title'));
        await app.fillField(t('common.addDenomination.value'), valueText);
        await app.pressButton(t('common.addDenomination.submit'));
      }),
    removeCustomBill: value =>
      editDenominations(async () => {
        const denomination = t('common.denomination.bill', {value});
        await app.pressButton(t('settings.denominations.remove.open', {denomination}));
        await app.pressButton(t('settings.denominations.remove.confirm'));
      }),
    async saveOneBill(containerName, action, value) {
      const denomination = t('common.denomination.bill', {value});
      await app.openContainer(containerName);
      await app.pressButton(t(`containers.actions.${action}`));
      await app.pressButton(t('count.cell.increase', {denomination}));
      await app.pressButton(t('common.save'));
      await goBack();
    },
    async createContainer(containerName) {
      await app.pressButton(t('containers.new'));
      await app.fillField(t('containers.form.name'), containerName);
      await app.pressButton(t('containers.create'));
      await goBack();
    },
    async changeCurrency(containerName, currencyCode) {
      await openEditForm(containerName);
      await app.pressButton(new RegExp(`^${t('common.currencyPicker.title')},`));
      await app.fillField(t('common.currencyPicker.search'), currencyCode);
      await app.pressControl('radio', new RegExp(`, ${currencyCode}`));
      await app.pressButton(t('common.save'));
      await goBack();
    },
    async deleteContainer(containerName) {
      const word = t('containers.delete.confirmationWord');
      await openEditForm(containerName);
      await app.pressButton(t('containers.delete.open'));
      await app.fillField(t('common.typeToConfirm', {word}), word);
      await app.pressButton(t('common.delete'));
    },
  };
}

test('conflicts', async ({app, secondApp, sync, t, captureScreen}) => {
  const firstDevice = createLedgerActions(app, t);
  const secondDevice = createLedgerActions(secondApp, t);
  await app.launchWithLedger(SEED);
  await firstDevice.addCustomBill('500');
  await sync.restoreFromSync(secondApp, await sync.startSync(app));
  await app.callControl('setAirplaneMode', true);

  await firstDevice.createContainer('Wallet');
  await firstDevice.saveOneBill('Safe', 'remove', '$20');
  await firstDevice.saveOneBill('Envelope', 'add', '$20');
  await firstDevice.saveOneBill('Wallet', 'add', '$500');
  await firstDevice.saveOneBill('Till', 'recount', '$10');
  await secondDevice.saveOneBill('Till', 'recount', '$50');
  await secondDevice.removeCustomBill('$500');
  await secondDevice.createContainer('Wallet');
  await secondDevice.changeCurrency('Envelope', 'EUR');
  await secondDevice.deleteContainer(LONGEST_NAME);
  await secondDevice.saveOneBill('Envelope', 'add', '€50');
  await secondDevice.saveOneBill('Safe', 'remove', '$20');
  await sync.waitUntilSynced(secondApp);

  await app.launch();
  await app.getText(t('sync.deleted.title', {count: 1})).waitFor();
  await captureScreen('sync-conflict-deleted');
  await app.pressButton(t('sync.deleted.dismiss'));
  await captureScreen('sync-conflict-home');
  await app.openContainer('Safe');
  await captureScreen('sync-conflict-shortfall');
  await app.pressButton(t('common.back'));
  await app.openContainer('Envelope');
  await captureScreen('sync-conflict-currency');
  await app.pressButton(t('common.back'));
  await app.openContainer('Till');
  await app.pressButton(t('containers.actions.history'));
  await captureScreen('sync-conflict-recounts');
  await app.launch();
  await openDenominations(app, t);
  await app.getText(t('settings.denominations.customInUse')).scrollIntoViewIfNeeded();
  await captureScreen('sync-conflict-denomination');
});
