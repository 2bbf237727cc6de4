import {
  CombinedTotalLimitError,
  ContainerNotFoundError,
  CurrencyMismatchError,
  DenominationNotFoundError,
  EmptyTransactionError,
  InsufficientHoldingError,
  InvalidEndpointsError,
  InvalidQuantityError,
  InvalidTotalError,
  NoteTooLongError,
} from '@domain/ledger/errors';
import {
  buildAddition,
  buildDenomination,
  buildExchange,
  buildRemoval,
  buildTransfer,
  COUNTS_OF_61_USD,
  EUR_50_BILL,
  ONE_20_BILL,
  USD_10_BILL,
  USD_20_BILL,
} from '@test/builders';
import {createLedgerFixture} from '@test/ledgerFixture';

const ONE_10_BILL = {[USD_10_BILL.id]: 1};

it.each([
  {
    title: 'only zero quantities',
    buildInput: safe => buildAddition(safe, {[USD_20_BILL.id]: 0}),
    expected: EmptyTransactionError,
  },
  {
    title: 'a removal above the held count',
    buildInput: safe => buildRemoval(safe, {[USD_20_BILL.id]: 4}),
    expected: InsufficientHoldingError,
  },
  {
    title: 'change that the container does not hold',
    buildInput: safe => buildAddition(safe, ONE_20_BILL, {returnedQuantities: ONE_10_BILL}),
    expected: InsufficientHoldingError,
  },
  {
    title: 'change equal to the payment',
    buildInput: safe => buildRemoval(safe, ONE_20_BILL, {returnedQuantities: ONE_20_BILL}),
    expected: InvalidTotalError,
  },
  {
    title: 'an exchange of unequal values',
    buildInput: safe => buildExchange(safe, ONE_20_BILL, ONE_10_BILL),
    expected: InvalidTotalError,
  },
  {
    title: 'a transfer to its own source',
    buildInput: safe => buildTransfer(safe, safe, ONE_20_BILL),
    expected: InvalidEndpointsError,
  },
  {
    title: 'a denomination of another currency',
    buildInput: safe => buildAddition(safe, {[EUR_50_BILL.id]: 1}),
    expected: DenominationNotFoundError,
  },
  {
    title: 'a note of 501 characters',
    buildInput: safe => buildAddition(safe, ONE_20_BILL, {note: 'a'.repeat(501)}),
    expected: NoteTooLongError,
  },
])('rejects $title', async ({buildInput, expected}) => {
  const {ledgerService, container} = await createLedgerFixture({counts: COUNTS_OF_61_USD});

  await expect(ledgerService.saveTransaction(buildInput(container))).rejects.toThrow(expected);
});

it.each([-1, 1.5, 100_000, NaN])('rejects the quantity %d', async quantity => {
  const {ledgerService, container} = await createLedgerFixture();

  const savePromise = ledgerService.saveTransaction(
    buildAddition(container, {[USD_20_BILL.id]: quantity}),
  );

  await expect(savePromise).rejects.toThrow(InvalidQuantityError);
});

it('rejects a transfer to a container of another currency', async () => {
  const {ledgerService, container, createContainer} = await createLedgerFixture({
    counts: ONE_20_BILL,
  });
  const wallet = await createContainer({name: 'Wallet', currencyCode: 'EUR'});

  const savePromise = ledgerService.saveTransaction(buildTransfer(container, wallet, ONE_20_BILL));

  await expect(savePromise).rejects.toThrow(CurrencyMismatchError);
});

it('rejects an addition to a deleted container', async () => {
  const {containerService, ledgerService, container} = await createLedgerFixture();
  await containerService.deleteContainer(container.id);

  const savePromise = ledgerService.saveTransaction(buildAddition(container, ONE_20_BILL));

  await expect(savePromise).rejects.toThrow(ContainerNotFoundError);
});

it('rejects the second of two concurrent removals of the last bill', async () => {
  const {ledgerService, container} = await createLedgerFixture({counts: ONE_20_BILL});

  const results = await Promise.allSettled([
    ledgerService.saveTransaction(buildRemoval(container, ONE_20_BILL)),
    ledgerService.saveTransaction(buildRemoval(container, ONE_20_BILL)),
  ]);

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
});

it('rejects an addition that takes the combined total past 10^15 minor units', async () => {
  const {denominationService, ledgerService, container, createContainer} =
    await createLedgerFixture();
  const largestBill = await denominationService.addDenomination(
    buildDenomination('USD', 'bill', 10 ** 10),
  );
  await createContainer({name: 'Vault', counts: {[largestBill.id]: 99_999}});

  const savePromise = ledgerService.saveTransaction(
    buildAddition(container, {[largestBill.id]: 2}),
  );

  await expect(savePromise).rejects.toThrow(CombinedTotalLimitError);
});
