import {buildRecord} from './support/builders';
import {setUpTestApp} from './support/test-app';

const TIMES = {
  earlier: '2026-12-02T10:59:59.999Z',
  equal: '2026-12-02T11:00:00.000Z',
  later: '2026-12-02T11:00:00.001Z',
};

const {registerDevice} = setUpTestApp();

async function createStoredRecord(state) {
  const device = await registerDevice();
  const storedRecord = buildRecord({state, updatedAt: TIMES.equal});
  await device.pushRecords([storedRecord]).expect(200);
  return {device, storedRecord};
}

describe('merge', () => {
  it.each([
    ['active', 'active', 'later'],
    ['undone', 'undone', 'later'],
    ['deleted', 'deleted', 'later'],
    ['active', 'undone', 'earlier'],
    ['active', 'deleted', 'earlier'],
    ['undone', 'deleted', 'earlier'],
  ])(
    'replaces a stored %s record with a pushed %s one whose updatedAt is %s',
    async (storedState, state, time) => {
      const {device, storedRecord} = await createStoredRecord(storedState);
      const pushedRecord = buildRecord({id: storedRecord.id, state, updatedAt: TIMES[time]});

      await device.pushRecords([pushedRecord]).expect(200);

      expect((await device.pullPage()).body.records).toEqual([pushedRecord]);
    },
  );

  it.each([
    ['active', 'active', 'earlier'],
    ['active', 'active', 'equal'],
    ['undone', 'undone', 'earlier'],
    ['deleted', 'deleted', 'equal'],
    ['undone', 'active', 'later'],
    ['deleted', 'active', 'later'],
    ['deleted', 'undone', 'later'],
  ])(
    'keeps a stored %s record over a pushed %s one whose updatedAt is %s',
    async (storedState, state, time) => {
      const {device, storedRecord} = await createStoredRecord(storedState);
      const pushedRecord = buildRecord({id: storedRecord.id, state, updatedAt: TIMES[time]});

      await device.pushRecords([pushedRecord]).expect(200);

      expect((await device.pullPage()).body.records).toEqual([storedRecord]);
    },
  );

  it('stores the new records of a batch that also holds a stale one', async () => {
    const {device, storedRecord} = await createStoredRecord('deleted');
    const newRecord = buildRecord();

    const {body: page} = await device.pushRecords([{...storedRecord, state: 'active'}, newRecord]);

    expect(page).toMatchObject({records: [storedRecord, newRecord], hasMore: false});
  });

  it('keeps the latest of concurrently pushed versions', async () => {
    const {device, storedRecord} = await createStoredRecord('active');
    const versions = [9, 8, 7, 6, 5, 4, 3, 2].map(day =>
      buildRecord({id: storedRecord.id, updatedAt: `2027-01-0${day}T00:00:00.000Z`}),
    );

    await Promise.all(versions.map(version => device.pushRecords([version]).expect(200)));

    expect((await device.pullPage()).body.records).toEqual([versions[0]]);
  });
});
