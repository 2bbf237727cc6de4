import crypto from 'node:crypto';

import {millisecondsInDay} from 'date-fns/constants';

import {ExportTooLargeError} from '@domain/backup/errors';
import {
  createBackupFixture,
  exportFile,
  getTotalsByName,
  importFile,
  PASSPHRASE,
  readPayload,
} from '@test/backupFixture';
import {
  buildAddition,
  buildDenomination,
  buildTransfer,
  COUNTS_OF_61_USD,
  USD_20_BILL,
} from '@test/builders';
import {createLedgerFixture} from '@test/ledgerFixture';

describe('createBackup', () => {
  it('writes a file that node:crypto decrypts as documented', async () => {
    const fileBytes = await exportFile(await createLedgerFixture());

    const {kdf, cipher, ciphertext} = JSON.parse(Buffer.from(fileBytes).toString());
    const scryptOptions = {N: 65536, r: 8, p: 2, maxmem: 2 ** 28};
    const key = crypto.scryptSync(PASSPHRASE, Buffer.from(kdf.salt, 'base64'), 32, scryptOptions);
    const encrypted = Buffer.from(ciphertext, 'base64');
    const decipher = crypto
      .createDecipheriv('aes-256-gcm', key, Buffer.from(cipher.iv, 'base64'))
      .setAAD(Buffer.from('cashfold-backup:1'))
      .setAuthTag(encrypted.subarray(-16));
    const plaintext = Buffer.concat([
      decipher.update(encrypted.subarray(0, -16)),
      decipher.final(),
    ]);
    expect(JSON.parse(plaintext.toString())).toEqual({
      formatVersion: 1,
      exportedAt: '2027-01-08T09:41:00.000Z',
      containers: [expect.objectContaining({name: 'Safe'})],
      denominations: [],
      transactions: [],
      lines: [],
    });
  });

  it('uses a new salt and iv for each file', async () => {
    const fixture = await createBackupFixture();

    const files = [await exportFile(fixture), await exportFile(fixture)];

    const envelopes = files.map(bytes => JSON.parse(Buffer.from(bytes).toString()));
    expect(new Set(envelopes.flatMap(({kdf, cipher}) => [kdf.salt, cipher.iv])).size).toBe(4);
  });

  it('includes a deleted container only when a transfer refers to it', async () => {
    const fixture = await createBackupFixture();
    const safe = await fixture.createContainer({counts: COUNTS_OF_61_USD});
    const envelope = await fixture.createContainer({name: 'Envelope'});
    const till = await fixture.createContainer({name: 'Till', counts: COUNTS_OF_61_USD});
    await fixture.ledgerService.saveTransaction(buildTransfer(safe, envelope, COUNTS_OF_61_USD));
    await fixture.containerService.deleteContainer(envelope.id);
    await fixture.containerService.deleteContainer(till.id);

    const {containers} = await readPayload(await exportFile(fixture));

    expect(containers.map(({id}) => id)).toEqual([safe.id, envelope.id]);
  });

  it('keeps IDR 215 × 100,000 through a round trip', async () => {
    const fixture = await createBackupFixture();
    const bill = buildDenomination('IDR', 'bill', 10_000_000);
    await fixture.createContainer({currencyCode: 'IDR', counts: {[bill.id]: 215}});

    await importFile(fixture, await exportFile(fixture));

    expect(await getTotalsByName(fixture)).toEqual({Safe: 2150000000});
  });

  it('opens with the same passphrase in another Unicode form', async () => {
    const fixture = await createBackupFixture();
    const fileBytes = await exportFile(fixture, 'contrase\u00f1a 1');

    await expect(importFile(fixture, fileBytes, 'contrasen\u0303a １')).resolves.toBeUndefined();
  });

  it('refuses a file above 200 MB', async () => {
    const fixture = await createBackupFixture();
    fixture.platform.cryptography.encryptAesGcm = () => new Uint8Array(150_000_000);

    await expect(exportFile(fixture)).rejects.toThrow(ExportTooLargeError);
  });
});

describe('isReminderDue', () => {
  let fixture;

  function advanceDays(dayCount) {
    fixture.platform.clock.advanceTime(dayCount * millisecondsInDay);
  }

  function storeCurrentTime(settingName) {
    const timestamp = new Date(fixture.platform.clock.getWallTimeMs()).toISOString();
    return fixture.settingsService.updateSettings({[settingName]: timestamp});
  }

  function saveAddition() {
    return fixture.ledgerService.saveTransaction(
      buildAddition(fixture.container, {[USD_20_BILL.id]: 1}),
    );
  }

  beforeEach(async () => {
    fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  });

  it.each([
    {dayCount: 30, expected: false},
    {dayCount: 31, expected: true},
  ])('is $expected $dayCount days after the oldest change', async ({dayCount, expected}) => {
    advanceDays(dayCount);
    await saveAddition();

    expect(await fixture.backupExportService.isReminderDue()).toBe(expected);
  });

  it('is false when every change is exported', async () => {
    await storeCurrentTime('lastExportAt');
    advanceDays(90);

    expect(await fixture.backupExportService.isReminderDue()).toBe(false);
  });

  it('is true for an old change made after the last export', async () => {
    await storeCurrentTime('lastExportAt');
    await saveAddition();
    advanceDays(31);

    expect(await fixture.backupExportService.isReminderDue()).toBe(true);
  });

  it.each([
    {dayCount: 29, expected: false},
    {dayCount: 30, expected: true},
  ])('is $expected $dayCount days after a dismissal', async ({dayCount, expected}) => {
    advanceDays(31);
    await storeCurrentTime('backupReminderDismissedAt');
    advanceDays(dayCount);

    expect(await fixture.backupExportService.isReminderDue()).toBe(expected);
  });
});
