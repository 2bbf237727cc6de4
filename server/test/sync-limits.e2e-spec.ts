import {buildCiphertext, buildRecord, buildRecords} from './support/builders';
import {setUpTestApp} from './support/test-app';

describe('request limits', () => {
  const {registerDevice} = setUpTestApp();

  it.each([
    ['500 records', 500, 64],
    ['a record of 65,536 bytes', 1, 65_536],
    ['a body just below 8 MiB', 95, 65_536],
  ])('accepts %s', async (_description, recordCount, byteCount) => {
    const device = await registerDevice();

    await device.pushRecords(buildRecords(recordCount, byteCount)).expect(200);

    expect((await device.pullPage()).body.records).toHaveLength(recordCount);
  });

  it.each([
    ['501 records', 400, 'tooManyRecords', buildRecords(501)],
    ['a repeated id', 400, 'duplicateRecordId', Array(2).fill(buildRecord())],
    [
      'a record of 65,537 bytes',
      413,
      'recordTooLarge',
      [buildRecord(), ...buildRecords(1, 65_537)],
    ],
    ['a body above 8 MiB', 413, 'requestTooLarge', buildRecords(96, 65_536)],
  ])('rejects %s with %i %s and stores nothing', async (_description, status, code, records) => {
    const device = await registerDevice();

    const response = await device.pushRecords(records);

    expect(response).toMatchObject({status, body: {code}});
    expect((await device.pullPage()).body.records).toEqual([]);
  });

  it('checks the batch length before validating its records', async () => {
    const device = await registerDevice();

    const {body} = await device.pushRecords(Array(100_000).fill({}));

    expect(body).toEqual({code: 'tooManyRecords', message: 'records: length 100000 exceeds 500'});
  });

  it.each([
    ['id', 'not-a-uuid'],
    ['id', '7D6A781C-BF8D-4444-9F73-72E2892ABDFC'],
    ['updatedAt', '2026-12-02T11:00:00Z'],
    ['updatedAt', '2026-12-02T11:00:00.000+01:00'],
    ['updatedAt', '2026-02-30T11:00:00.000Z'],
    ['state', 'archived'],
    ['ciphertext', ''],
    ['ciphertext', 'AAA'],
    ['ciphertext', 'AA==AAAA'],
    ['ciphertext', 'AA\nA'],
    ['ciphertext', '-_-_'],
    ['ciphertext', undefined],
  ])('names the field when %s is %j', async (fieldName, value) => {
    const device = await registerDevice();

    const response = await device.pushRecords([buildRecord(), buildRecord({[fieldName]: value})]);

    expect(response).toMatchObject({
      status: 400,
      body: {code: 'invalidRequest', message: expect.stringContaining(`records.1.${fieldName}: `)},
    });
  });

  it.each([[undefined], [null], ['text'], [[null]]])('rejects %j as records', async records => {
    const device = await registerDevice();

    const response = await device.pushRecords(records);

    expect(response).toMatchObject({status: 400, body: {code: 'invalidRequest'}});
  });
});

describe('account quota of 1,000 bytes', () => {
  const {registerDevice} = setUpTestApp({ACCOUNT_QUOTA_BYTES: '1000'});

  it('accepts records that fill the quota exactly', async () => {
    const device = await registerDevice();

    const response = await device.pushRecords(buildRecords(2, 500));

    expect(response.status).toBe(200);
  });

  it('rejects a batch that exceeds the quota and stores none of it', async () => {
    const device = await registerDevice();
    const storedRecords = buildRecords(1, 801);
    await device.pushRecords(storedRecords);

    const response = await device.pushRecords(buildRecords(2, 100));

    expect(response).toMatchObject({status: 413, body: {code: 'accountQuotaExceeded'}});
    expect((await device.pullPage()).body.records).toEqual(storedRecords);
  });

  it('counts a repeated push once', async () => {
    const device = await registerDevice();
    const records = buildRecords(1, 500);
    await device.pushRecords(records);

    const response = await device.pushRecords([...records, ...buildRecords(1, 500)]);

    expect(response.status).toBe(200);
  });

  it('releases the bytes of a replaced version', async () => {
    const device = await registerDevice();
    const [record] = buildRecords(1, 1000);
    await device.pushRecords([record]);
    await device.pushRecords([{...record, state: 'deleted', ciphertext: buildCiphertext(100)}]);

    const response = await device.pushRecords(buildRecords(1, 900));

    expect(response.status).toBe(200);
  });

  it('holds under concurrent pushes', async () => {
    const device = await registerDevice();

    await Promise.all(buildRecords(8, 300).map(record => device.pushRecords([record])));

    expect((await device.pullPage()).body.records).toHaveLength(3);
  });
});
