import {hasPendingRecords} from '@db/queries/pendingRecordQueries';
import {NewerRecordError, ServerUnreachableError, UnreadableRecordError} from '@domain/sync/errors';
import {buildAddition, buildContainerInput, COUNTS_OF_61_USD, USD_20_BILL} from '@test/builders';
import {failStatements} from '@test/databaseHelpers';
import {readLedger} from '@test/readLedger';
import {buildEncryptedRecord, buildUndecryptableRecord} from '@test/sync/foreignRecords';
import {createSyncedDevice, createSyncedPair, syncDevices} from '@test/sync/syncFixture';

function addBill(device, container) {
  return device.ledgerService.saveTransaction(buildAddition(container, {[USD_20_BILL.id]: 1}));
}

function collectEvents(device, type) {
  const events = [];
  device.syncEvents.subscribe(event => event.type === type && events.push(event));
  return events;
}

describe('pushing', () => {
  it('sends only the record that changed', async () => {
    const {server, device, container} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
    const {id} = await addBill(device, container);

    await device.syncService.syncNow();

    expect(server.requests.at(-1).body.records).toMatchObject([{id}]);
  });

  it('reports no ledger change for the echo', async () => {
    const {device, container} = await createSyncedDevice();
    await addBill(device, container);
    const events = collectEvents(device, 'ledgerChanged');

    await device.syncService.syncNow();

    expect(events).toEqual([]);
  });

  it('keeps an edit that is made while the request is in flight', async () => {
    const {server, deviceA, deviceB, container} = await createSyncedPair({
      counts: COUNTS_OF_61_USD,
    });
    const {id} = await addBill(deviceA, container);
    server.onRequestHandled = async ({route}) => {
      if (route === 'POST /sync') {
        server.onRequestHandled = async () => {};
        await deviceA.ledgerService.updateNote(id, 'tips');
      }
    };

    await syncDevices(deviceA, deviceB);

    expect((await readLedger(deviceB)).transactions.at(-1).note).toBe('tips');
  });

  it('takes the next pull as the acknowledgement of a lost response', async () => {
    const {server, device, container} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
    await addBill(device, container);
    server.shouldLoseResponse = ({route}) => route === 'POST /sync';
    await expect(device.syncService.syncNow()).rejects.toThrow(ServerUnreachableError);

    await device.syncService.syncNow();

    expect(await device.database.read(hasPendingRecords)).toBe(false);
  });

  it('reports progress for each batch of 500', async () => {
    const {device, container} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
    for (let index = 0; index < 501; index += 1) {
      await addBill(device, container);
    }
    const events = collectEvents(device, 'progressed');

    await device.syncService.syncNow();

    expect(events.map(event => event.progress)).toEqual([
      {phase: 'push', completedCount: 0, totalCount: 501},
      {phase: 'push', completedCount: 500, totalCount: 501},
    ]);
  });
});

describe('pulling', () => {
  async function createInterruptedPull() {
    const pair = await createSyncedPair({counts: COUNTS_OF_61_USD});
    const {server, deviceA, deviceB, container} = pair;
    await addBill(deviceA, container);
    await addBill(deviceA, container);
    await deviceA.syncService.syncNow();
    server.pageSize = 1;
    server.shouldLoseResponse = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);
    await expect(deviceB.syncService.syncNow()).rejects.toThrow(ServerUnreachableError);
    return pair;
  }

  it('merges nothing before the last page', async () => {
    const {deviceB, container} = await createInterruptedPull();

    expect(await deviceB.getTotalMinor(container)).toBe(6100);
  });

  it('resumes with the page that was lost', async () => {
    const {server, deviceB, container} = await createInterruptedPull();
    server.requests.length = 0;

    await deviceB.syncService.syncNow();

    expect(server.requests).toHaveLength(1);
    expect(await deviceB.getTotalMinor(container)).toBe(10_100);
  });

  it('rolls the whole merge back when a write fails', async () => {
    const {deviceA, deviceB, container} = await createSyncedPair();
    await deviceA.containerService.updateContainer(
      container.id,
      buildContainerInput({name: 'Vault'}),
    );
    await addBill(deviceA, container);
    await deviceA.syncService.syncNow();
    const expectedLedger = await readLedger(deviceB);
    failStatements(deviceB.platform, /INSERT INTO holdings/);

    await expect(deviceB.syncService.syncNow()).rejects.toThrow('disk I/O error');

    expect(await readLedger(deviceB)).toEqual(expectedLedger);
  });

  it('keeps a transaction staged until its container arrives', async () => {
    const {server, deviceA, deviceB} = await createSyncedPair({counts: COUNTS_OF_61_USD});
    const envelope = await deviceA.createContainer({name: 'Envelope'});
    const addition = await addBill(deviceA, envelope);
    const storeEntity = async (type, data) =>
      server.storeRecord(await buildEncryptedRecord(deviceA, {schemaVersion: 1, type, data}));
    await storeEntity('transaction', addition);
    await deviceB.syncService.syncNow();

    await storeEntity('container', envelope);
    await deviceB.syncService.syncNow();

    expect(await deviceB.getTotalMinor(envelope)).toBe(2000);
  });
});

describe.each([
  {
    problem: 'fails to decrypt',
    buildRecord: buildUndecryptableRecord,
    expected: UnreadableRecordError,
  },
  {
    problem: 'has a newer schemaVersion',
    buildRecord: device => buildEncryptedRecord(device, {schemaVersion: 2, type: 'budget'}),
    expected: NewerRecordError,
  },
  {
    problem: 'has a total that differs from its lines',
    buildRecord: async device => {
      const [transaction] = (await readLedger(device)).transactions;
      const data = {...transaction, totalMinor: 1};
      return buildEncryptedRecord(device, {schemaVersion: 1, type: 'transaction', data});
    },
    expected: UnreadableRecordError,
  },
])('a record that $problem', ({buildRecord, expected}) => {
  it('fails every sync with its cause', async () => {
    const {server, device} = await createSyncedDevice({counts: COUNTS_OF_61_USD});
    server.storeRecord(await buildRecord(device));

    await expect(device.syncService.syncNow()).rejects.toThrow(expected);
    await expect(device.syncService.syncNow()).rejects.toThrow(expected);
  });

  it('blocks no other record', async () => {
    const {server, deviceA, deviceB, container} = await createSyncedPair({
      counts: COUNTS_OF_61_USD,
    });
    server.storeRecord(await buildRecord(deviceA));
    await addBill(deviceA, container);

    await expect(deviceA.syncService.syncNow()).rejects.toThrow(expected);
    await expect(deviceB.syncService.syncNow()).rejects.toThrow(expected);

    expect(await deviceB.getTotalMinor(container)).toBe(8100);
  });
});

it('uploads again what a server lost by restoring an older dump', async () => {
  const {server, deviceA, deviceB, container} = await createSyncedPair();
  const dump = server.createDump();
  await addBill(deviceA, container);
  await deviceA.syncService.syncNow();
  server.restoreDump(dump);

  await deviceA.syncService.syncNow();
  await deviceB.syncService.syncNow();

  expect(await deviceB.getTotalMinor(container)).toBe(2000);
});
