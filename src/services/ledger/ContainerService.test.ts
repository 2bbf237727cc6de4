import {rebuildAllHoldings} from '@db/queries/holdingQueries';
import {CurrencyLockedError} from '@domain/ledger/errors';
import {buildContainerInput, buildTransfer, COUNTS_OF_61_USD, USD_20_BILL} from '@test/builders';
import {dumpTables} from '@test/databaseHelpers';
import {createLedgerFixture} from '@test/ledgerFixture';

describe('createContainer', () => {
  it('trims the name', async () => {
    const {container} = await createLedgerFixture({name: '  Safe '});

    expect(container.name).toBe('Safe');
  });

  it.each([
    {name: '   ', code: 'nameEmpty'},
    {name: 'a'.repeat(41), code: 'nameTooLong'},
    {name: ' CAFÉ ', code: 'nameTaken'},
    {name: 'Cafe\u0301', code: 'nameTaken'},
  ])('rejects "$name" with $code', async ({name, code}) => {
    const {createContainer} = await createLedgerFixture({name: 'Café'});

    await expect(createContainer({name})).rejects.toMatchObject({payload: {code}});
  });

  it('accepts the name of a deleted container', async () => {
    const {containerService, container, createContainer} = await createLedgerFixture();
    await containerService.deleteContainer(container.id);

    await expect(createContainer({name: 'Safe'})).resolves.toMatchObject({name: 'Safe'});
  });
});

describe('updateContainer', () => {
  it('changes the currency of a container without transactions', async () => {
    const {containerService, container} = await createLedgerFixture();

    await containerService.updateContainer(
      container.id,
      buildContainerInput({currencyCode: 'EUR'}),
    );

    expect(await containerService.getContainer(container.id)).toMatchObject({currencyCode: 'EUR'});
  });

  it('rejects a currency change after a transaction', async () => {
    const {containerService, container} = await createLedgerFixture({counts: COUNTS_OF_61_USD});

    const updatePromise = containerService.updateContainer(
      container.id,
      buildContainerInput({currencyCode: 'EUR'}),
    );

    await expect(updatePromise).rejects.toThrow(CurrencyLockedError);
  });
});

describe('reorderContainers', () => {
  it('puts unlisted containers after the listed ones', async () => {
    const {containerService, container, createContainer} = await createLedgerFixture();
    await createContainer({name: 'Envelope'});
    const till = await createContainer({name: 'Till'});

    await containerService.reorderContainers([till.id, container.id]);

    const containers = await containerService.listContainers();
    expect(containers.map(({name}) => name)).toEqual(['Till', 'Safe', 'Envelope']);
  });
});

describe('deleteContainer', () => {
  async function createFixtureWithDeletedTarget() {
    const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
    const envelope = await fixture.createContainer({
      name: 'Envelope',
      counts: {[USD_20_BILL.id]: 5},
    });
    await fixture.ledgerService.saveTransaction(
      buildTransfer(fixture.container, envelope, {[USD_20_BILL.id]: 1}),
    );
    await fixture.containerService.deleteContainer(envelope.id);
    return fixture;
  }

  it('keeps only the transactions that involve a live container', async () => {
    const {database} = await createFixtureWithDeletedTarget();

    const {transactions} = await dumpTables(database);

    expect(transactions.map(row => row.total_minor)).toEqual([6100, 2000]);
  });

  it('keeps the other side of a transfer unchanged by a rebuild', async () => {
    const {database, container, getTotalMinor} = await createFixtureWithDeletedTarget();

    await database.write(rebuildAllHoldings);

    expect(await getTotalMinor(container)).toBe(4100);
  });

  it('removes a transfer when both sides are deleted', async () => {
    const {containerService, database, container} = await createFixtureWithDeletedTarget();

    await containerService.deleteContainer(container.id);

    expect(await dumpTables(database)).toMatchObject({transactions: [], transaction_lines: []});
  });
});
