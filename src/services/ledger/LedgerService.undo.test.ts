import {UndoNotAllowedError} from '@domain/ledger/errors';
import {buildAddition, buildRecount, COUNTS_OF_61_USD, ONE_20_BILL} from '@test/builders';
import {createLedgerFixture, createTransferFixture} from '@test/ledgerFixture';

import {readTransaction} from './readTransaction';

it('restores both containers of a transfer', async () => {
  const {ledgerService, getTotalMinor, safe, envelope, transfer} = await createTransferFixture();

  await ledgerService.undoTransaction(transfer.id);

  expect([await getTotalMinor(safe), await getTotalMinor(envelope)]).toEqual([6100, 0]);
});

it('keeps the transaction with the time of the undo', async () => {
  const {ledgerService, database, platform, transfer} = await createTransferFixture();
  platform.clock.setWallTime('2027-02-01T12:00:00.000Z');

  await ledgerService.undoTransaction(transfer.id);

  expect(await database.read(executor => readTransaction(executor, transfer.id))).toMatchObject({
    undone: true,
    undoneAt: '2027-02-01T12:00:00.000Z',
  });
});

it('restores the counts from before a recount', async () => {
  const {ledgerService, container, getCounts} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  const recount = await ledgerService.saveTransaction(buildRecount(container, ONE_20_BILL));

  await ledgerService.undoTransaction(recount.id);

  expect(await getCounts(container)).toEqual(COUNTS_OF_61_USD);
});

it('undoes the last saved transaction even when it is backdated', async () => {
  const {ledgerService, container, getTotalMinor} = await createLedgerFixture({
    counts: COUNTS_OF_61_USD,
  });
  const addition = await ledgerService.saveTransaction(
    buildAddition(container, ONE_20_BILL, {occurredAt: '2020-01-01T00:00:00.000Z'}),
  );

  await ledgerService.undoTransaction(addition.id);

  expect(await getTotalMinor(container)).toBe(6100);
});

it.each(['safe', 'envelope'])('rejects a transfer after a later entry in the %s', async name => {
  const fixture = await createTransferFixture();
  const {ledgerService, transfer} = fixture;
  await ledgerService.saveTransaction(buildAddition(fixture[name], ONE_20_BILL));

  await expect(ledgerService.undoTransaction(transfer.id)).rejects.toThrow(UndoNotAllowedError);
});

it('rejects a transfer whose other side is deleted', async () => {
  const {containerService, ledgerService, envelope, transfer} = await createTransferFixture();
  await containerService.deleteContainer(envelope.id);

  await expect(ledgerService.undoTransaction(transfer.id)).rejects.toThrow(UndoNotAllowedError);
});

it('rejects a second undo of the same transaction', async () => {
  const {ledgerService, transfer} = await createTransferFixture();
  await ledgerService.undoTransaction(transfer.id);

  await expect(ledgerService.undoTransaction(transfer.id)).rejects.toThrow(UndoNotAllowedError);
});
