import {buildRecord, buildRecords} from './support/builders';
import {setUpTestApp} from './support/test-app';

const TABLE_NAMES = ['accounts', 'devices', 'records'];

const {executeSql, registerDevice} = setUpTestApp();

async function dumpDatabase() {
  const dump = {};
  for (const tableName of TABLE_NAMES) {
    const [{json}] = await executeSql(
      `SELECT json_agg(${tableName})::text AS json FROM ${tableName}`,
    );
    dump[tableName] = json;
  }
  return dump;
}

async function restoreDatabase(dump) {
  await executeSql('TRUNCATE accounts CASCADE');
  for (const tableName of TABLE_NAMES) {
    await executeSql(
      `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [dump[tableName]],
    );
  }
}

describe('after a restore from an older dump', () => {
  const [dumpedRecord, lostRecord] = buildRecords(2);
  let device;
  let dumpedCursor;
  let lostCursor;

  beforeEach(async () => {
    device = await registerDevice();
    dumpedCursor = (await device.pushRecords([dumpedRecord])).body.cursor;
    const dump = await dumpDatabase();
    lostCursor = (await device.pushRecords([lostRecord], dumpedCursor)).body.cursor;
    await restoreDatabase(dump);
  });

  it('answers a later since with an empty page that requires a reset', async () => {
    const {body: page} = await device.pullPage(lostCursor).expect(200);

    expect(page).toEqual({
      records: [],
      cursor: dumpedCursor,
      hasMore: false,
      isResetRequired: true,
    });
  });

  it('stores no record of a push with a later since', async () => {
    const {body: page} = await device.pushRecords([buildRecord()], lostCursor);

    expect(page.isResetRequired).toBe(true);
    expect((await device.pullPage()).body.records).toEqual([dumpedRecord]);
  });

  it("requires a reset although another device advanced the account's latest cursor", async () => {
    const otherDevice = await registerDevice(device.authKey);
    await otherDevice.pushRecords([buildRecord()]);

    const {body: page} = await device.pullPage(lostCursor);

    expect(page).toMatchObject({records: [], isResetRequired: true});
  });

  it('requires the reset again when its first response was lost', async () => {
    const otherDevice = await registerDevice(device.authKey);
    await otherDevice.pushRecords([buildRecord()]);
    await device.pullPage(lostCursor);

    const {body: page} = await device.pullPage(lostCursor);

    expect(page.isResetRequired).toBe(true);
  });

  it('accepts a cursor that was issued before the dump', async () => {
    const {body: page} = await device.pullPage(dumpedCursor);

    expect(page.isResetRequired).toBe(false);
  });

  it('recovers the lost record from a full resync', async () => {
    const {cursor} = (await device.pullPage()).body;

    const {body: page} = await device.pushRecords([dumpedRecord, lostRecord], cursor);

    expect(page).toMatchObject({records: [lostRecord], isResetRequired: false});
  });
});

describe('highest issued cursor', () => {
  it("starts from the account's latest at registration", async () => {
    const device = await registerDevice();
    const {cursor} = (await device.pushRecords([buildRecord()])).body;
    const newDevice = await registerDevice(device.authKey);

    const {body: page} = await newDevice.pullPage(cursor);

    expect(page.isResetRequired).toBe(false);
  });

  it('does not decrease when the device pulls an earlier page', async () => {
    const device = await registerDevice();
    const {body: firstPage} = await device.pushRecords(buildRecords(500));
    const {body: lastPage} = await device.pushRecords([buildRecord()], firstPage.cursor);
    await device.pullPage();

    const {body: page} = await device.pullPage(lastPage.cursor);

    expect(page.isResetRequired).toBe(false);
  });
});
