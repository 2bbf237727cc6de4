import {
  BackupReadError,
  BackupTooLargeError,
  CorruptBackupError,
  InvalidBackupContentsError,
  NewerBackupError,
  UnrecognizedBackupError,
  WrongPassphraseError,
} from '@domain/backup/errors';
import {
  buildBackupFile,
  createBackupFixture,
  editEnvelope,
  getTotalsByName,
  importFile,
} from '@test/backupFixture';
import {buildId, buildPayload} from '@test/backupPayloadBuilder';

const UNKNOWN_ID = buildId(9, 0);

let fixture;
let fileBytes;

beforeEach(async () => {
  fixture = await createBackupFixture();
  fileBytes = await buildBackupFile(buildPayload());
});

describe('file checks', () => {
  it('rejects a file above 200 MB without reading it', async () => {
    const readBytes = jest.fn();
    fixture.platform.fileAccess.pickFile = async () => ({sizeBytes: 200_000_001, readBytes});

    await expect(fixture.backupImportService.pickBackup()).rejects.toThrow(BackupTooLargeError);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that the system cannot read', async () => {
    const readBytes = () => Promise.reject(new Error('keepLocalCopy failed'));
    fixture.platform.fileAccess.pickFile = async () => ({sizeBytes: 200_000_000, readBytes});

    await expect(fixture.backupImportService.pickBackup()).rejects.toThrow(BackupReadError);
  });

  it.each([
    ['an empty file', () => ''],
    ['CSV', () => 'date,amount\n'],
    ['JSON null', () => 'null'],
    ['another format', text => text.replace('cashfold-backup', 'other-backup')],
    ['a truncated backup', text => text.slice(0, -10)],
  ])('does not recognize %s', async (_, editText) => {
    const bytes = Buffer.from(editText(Buffer.from(fileBytes).toString()));

    await expect(importFile(fixture, bytes)).rejects.toThrow(UnrecognizedBackupError);
  });

  it.each([
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['escaped slashes', text => text.replaceAll('/', '\\/')],
    ['an upper-case checksum', text => text.replace(/[0-9a-f]{64}/, hex => hex.toUpperCase())],
  ])('accepts %s', async (_, editText) => {
    await importFile(fixture, Buffer.from(editText(Buffer.from(fileBytes).toString())));

    expect(await getTotalsByName(fixture)).toEqual({Till: 4000});
  });

  it('reports a newer formatVersion before checking the header', async () => {
    const bytes = Buffer.from('{"format": "cashfold-backup", "formatVersion": 2}');

    await expect(importFile(fixture, bytes)).rejects.toThrow(NewerBackupError);
  });

  it.each([
    ['a formatVersion of 0', envelope => (envelope.formatVersion = 0)],
    ['another scrypt cost', envelope => (envelope.kdf.cost = 2 ** 30)],
    ['a short salt', envelope => (envelope.kdf.salt = 'AAAA')],
    ['another cipher', envelope => (envelope.cipher.name = 'aes-256-cbc')],
    ['no iv', envelope => delete envelope.cipher.iv],
    ['a wrong checksum', envelope => (envelope.checksum = '0'.repeat(64))],
    ['a shortened ciphertext', envelope => (envelope.ciphertext = envelope.ciphertext.slice(4))],
  ])('reports %s as corrupt', async (_, mutateEnvelope) => {
    const bytes = editEnvelope(fileBytes, mutateEnvelope);

    await expect(importFile(fixture, bytes)).rejects.toThrow(CorruptBackupError);
  });

  it('rejects a wrong passphrase', async () => {
    const importPromise = importFile(fixture, fileBytes, 'Sample passphrase');

    await expect(importPromise).rejects.toThrow(WrongPassphraseError);
  });
});

describe('payload checks', () => {
  it('rejects a payload that is not JSON', async () => {
    const bytes = await buildBackupFile('{');

    await expect(importFile(fixture, bytes)).rejects.toThrow(InvalidBackupContentsError);
  });

  it.each([
    ['a missing array', payload => delete payload.lines],
    ['an unknown currency', ({containers}) => (containers[0].currencyCode = 'ZZZ')],
    ['a live container without a name', ({containers}) => (containers[0].name = '')],
    ['a time without milliseconds', payload => (payload.exportedAt = '2027-01-02T18:30:00Z')],
    ['a fractional quantity', ({lines}) => (lines[0].quantity = 1.5)],
    ['a repeated container id', ({containers}) => containers.push(containers[0])],
    ['a repeated denomination id', ({denominations}) => denominations.push(denominations[0])],
    ['a repeated transaction id', ({transactions}) => transactions.push(transactions[0])],
    ['a repeated line id', ({lines}) => (lines[1].id = lines[0].id)],
    ['an id of another denomination', ({denominations}) => (denominations[0].kind = 'coin')],
    ['a missing container', ({transactions}) => (transactions[0].targetContainerId = UNKNOWN_ID)],
    ['a missing denomination', ({lines}) => (lines[0].denominationId = UNKNOWN_ID)],
    ['a missing transaction', ({transactions}) => transactions.pop()],
    ['a transaction without lines', ({lines}) => lines.pop()],
    ['a totalMinor unequal to its lines', ({transactions}) => (transactions[0].totalMinor = 2001)],
    ['a line in another currency', ({transactions}) => (transactions[0].currencyCode = 'EUR')],
    [
      'a transaction without a live container',
      ({containers, exportedAt}) => (containers[0].deletedAt = exportedAt),
    ],
    [
      'a container total above 2^53',
      ({transactions, lines}) => {
        transactions.forEach(transaction => (transaction.totalMinor = 8e15));
        lines.forEach(line => (line.quantity = 4e12));
      },
    ],
  ])('rejects %s', async (_, mutatePayload) => {
    const payload = buildPayload();
    mutatePayload(payload);

    const importPromise = importFile(fixture, await buildBackupFile(payload));

    await expect(importPromise).rejects.toThrow(InvalidBackupContentsError);
  });
});
