import fc from 'fast-check';

import {AppError} from '@domain/AppError';
import {
  buildBackupFile,
  createBackupFixture,
  describeLedger,
  editEnvelope,
  exportFile,
  importFile,
  PASSPHRASE,
  readFixtureFile,
  readPayload,
} from '@test/backupFixture';
import {COUNTS_OF_61_USD} from '@test/builders';
import {createTestPlatform} from '@test/createTestPlatform';
import {dumpTables} from '@test/databaseHelpers';
import {applyOperation, operationArbitrary} from '@test/randomOperations';

import {BackupCodec} from './BackupCodec';

const SEED = 20270108;
const ID_FIELDS = ['id', 'transactionId', 'sourceContainerId', 'targetContainerId'];

const byteEditArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.constantFrom(0, 1, 1, 20, Infinity),
  insertedBytes: fc.uint8Array({maxLength: 2}),
});

const jsonEditArbitrary = fc.record({
  action: fc.constantFrom('delete', 'replace', 'copy', 'copy'),
  nodeIndex: fc.nat(),
  sourceIndex: fc.nat(),
  value: fc.oneof(fc.jsonValue({maxDepth: 1}), fc.maxSafeInteger(), fc.nat(9), fc.uuid()),
});

function applyByteEdit(bytes, {offset, deleteCount, insertedBytes}) {
  const start = offset % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, start),
    insertedBytes,
    bytes.subarray(start + deleteCount),
  ]);
}

function listNodes(parent) {
  return typeof parent === 'object' && parent !== null
    ? Object.keys(parent).flatMap(key => [{parent, key}, ...listNodes(parent[key])])
    : [];
}

/** `copy` takes the value of another node with the same key, which often passes the schema. */
function applyJsonEdit(root, {action, nodeIndex, sourceIndex, value}) {
  const nodes = listNodes(root);
  const {parent, key} = nodes[nodeIndex % nodes.length];
  const sources = nodes.filter(node => node.key === key);
  const copiedValue = sources[sourceIndex % sources.length].parent[key];
  parent[key] = {delete: undefined, replace: value, copy: copiedValue}[action];
}

/** The payload's rows as sorted text, without the ids that import replaces. */
function describeRows({containers, denominations, transactions, lines}) {
  return [...containers, ...denominations, ...transactions, ...lines]
    .map(row =>
      JSON.stringify(
        row,
        Object.keys(row)
          .filter(key => !ID_FIELDS.includes(key))
          .sort(),
      ),
    )
    .sort();
}

describe('a damaged backup imports whole, or gives a named error and changes nothing', () => {
  let fixture;
  let payloadText;

  async function expectWholeOrUnchanged(fileBytes, payload) {
    const tablesBefore = await dumpTables(fixture.database);

    const error = await importFile(fixture, fileBytes).catch(importError => importError);

    if (error === undefined) {
      const storedPayload = await readPayload(await exportFile(fixture));
      expect(describeRows(storedPayload)).toEqual(describeRows(payload));
      // The next import must again have something to replace.
      await fixture.createContainer({name: 'Wallet', counts: COUNTS_OF_61_USD});
    } else {
      expect(error).toBeInstanceOf(AppError);
      expect(await dumpTables(fixture.database)).toEqual(tablesBefore);
    }
  }

  beforeAll(async () => {
    const codec = new BackupCodec(createTestPlatform().cryptography);
    const encryptedPayload = codec.decodeFile(readFixtureFile('sample-backup.json'));
    payloadText = await codec.decryptPayload(encryptedPayload, PASSPHRASE);
  });

  beforeEach(async () => {
    fixture = await createBackupFixture();
    await fixture.createContainer({name: 'Wallet', counts: COUNTS_OF_61_USD});
  });

  it('holds for damaged bytes of the envelope', async () => {
    const fileBytes = await buildBackupFile(payloadText);

    await fc.assert(
      fc.asyncProperty(byteEditArbitrary, edit =>
        expectWholeOrUnchanged(applyByteEdit(fileBytes, edit), JSON.parse(payloadText)),
      ),
      {seed: SEED, numRuns: 100},
    );
  });

  it('holds for damaged fields of the envelope', async () => {
    const fileBytes = await buildBackupFile(payloadText);

    await fc.assert(
      fc.asyncProperty(jsonEditArbitrary, edit => {
        const damagedBytes = editEnvelope(fileBytes, envelope => applyJsonEdit(envelope, edit));
        return expectWholeOrUnchanged(damagedBytes, JSON.parse(payloadText));
      }),
      {seed: SEED, numRuns: 100},
    );
  });

  it('holds for a payload damaged before encryption', async () => {
    await fc.assert(
      fc.asyncProperty(jsonEditArbitrary, async edit => {
        const payload = JSON.parse(payloadText);
        applyJsonEdit(payload, edit);
        await expectWholeOrUnchanged(await buildBackupFile(payload), payload);
      }),
      {seed: SEED, numRuns: 250},
    );
  });
});

it('restores every ledger that random operations reach', async () => {
  const source = await createBackupFixture();
  const target = await createBackupFixture();

  for (const operation of fc.sample(operationArbitrary, {seed: SEED, numRuns: 120})) {
    await applyOperation(source, operation);

    await importFile(target, await exportFile(source));

    expect(await describeLedger(target)).toEqual(await describeLedger(source));
  }
});
