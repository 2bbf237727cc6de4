import {DenominationNotRemovableError, DuplicateDenominationError} from '@domain/ledger/errors';
import {
  buildAddition,
  buildDenomination,
  USD_2_BILL,
  USD_5_COIN,
  USD_20_BILL,
} from '@test/builders';
import {createLedgerFixture, createServicesFixture} from '@test/ledgerFixture';

async function findListItem(denominationService, {id}) {
  const denominations = await denominationService.listDenominations('USD');
  return denominations.find(denomination => denomination.id === id);
}

it('lists the common values, bills before coins and largest first', async () => {
  const {denominationService} = await createServicesFixture();

  const denominations = await denominationService.listDenominations('USD');

  const labels = denominations.filter(({hidden}) => !hidden).map(({label}) => label);
  expect(labels).toEqual(['$100', '$50', '$20', '$10', '$5', '$1', '25¢', '10¢', '5¢', '1¢']);
});

it('gives a custom value the id that every device derives', async () => {
  const {denominationService} = await createServicesFixture();

  const {id} = await denominationService.addDenomination(USD_5_COIN);

  expect(id).toBe('5fe7e8cd-7428-5adc-a54e-b47a443f7a9b');
});

it('shows an uncommon catalog value that the user adds', async () => {
  const {denominationService} = await createServicesFixture();

  await denominationService.addDenomination(USD_2_BILL);

  expect(await findListItem(denominationService, USD_2_BILL)).toMatchObject({
    hidden: false,
    isCustom: false,
  });
});

it('rejects a value that is already visible', async () => {
  const {denominationService} = await createServicesFixture();

  await expect(denominationService.addDenomination(USD_20_BILL)).rejects.toThrow(
    DuplicateDenominationError,
  );
});

it.each([
  {valueMinor: 0, code: 'amountNotPositive'},
  {valueMinor: 10 ** 10 + 1, code: 'amountTooLarge'},
])('rejects valueMinor $valueMinor with $code', async ({valueMinor, code}) => {
  const {denominationService} = await createServicesFixture();

  const addPromise = denominationService.addDenomination(
    buildDenomination('USD', 'bill', valueMinor),
  );

  await expect(addPromise).rejects.toMatchObject({payload: {code}});
});

it('hides a catalog value', async () => {
  const {denominationService} = await createServicesFixture();

  await denominationService.setDenominationHidden(USD_20_BILL, true);

  expect(await findListItem(denominationService, USD_20_BILL)).toMatchObject({hidden: true});
});

it('removes an unused custom value', async () => {
  const {denominationService} = await createServicesFixture();
  await denominationService.addDenomination(USD_5_COIN);

  await denominationService.removeDenomination(USD_5_COIN);

  expect(await findListItem(denominationService, USD_5_COIN)).toBeUndefined();
});

it('adds a removed value again', async () => {
  const {denominationService} = await createServicesFixture();
  await denominationService.addDenomination(USD_5_COIN);
  await denominationService.removeDenomination(USD_5_COIN);

  await denominationService.addDenomination(USD_5_COIN);

  expect(await findListItem(denominationService, USD_5_COIN)).toMatchObject({hidden: false});
});

it('rejects the removal of a custom value that a line uses', async () => {
  const {denominationService, ledgerService, container} = await createLedgerFixture();
  await denominationService.addDenomination(USD_5_COIN);
  await ledgerService.saveTransaction(buildAddition(container, {[USD_5_COIN.id]: 1}));

  await expect(denominationService.removeDenomination(USD_5_COIN)).rejects.toThrow(
    DenominationNotRemovableError,
  );
});
