import {createTemporaryDatabase} from '../scripts/support/databases';
import {buildAuthKey, buildRecords} from './support/builders';
import {ServerProcess} from './support/server-process';
import {SyncClient} from './support/sync-client';

// Uneven sizes make the concurrent database transactions differ in duration.
const BATCH_SIZES = [1, 100, 3, 1, 40, 2, 1, 50, 1, 1];

let database;
let servers = [];

beforeAll(async () => {
  database = await createTemporaryDatabase();
  servers = [new ServerProcess(database.url), new ServerProcess(database.url)];
  await Promise.all(servers.map(server => server.start()));
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await database?.drop();
});

async function pushBatches(writer) {
  const batches = BATCH_SIZES.map(batchSize => buildRecords(batchSize));
  for (const batch of batches) {
    await writer.pushRecords(batch);
  }
  return batches.flat();
}

async function pullUntilSettled(reader, pendingWrites) {
  let isSettled = false;
  void Promise.allSettled([pendingWrites]).then(() => (isSettled = true));
  const records = [];
  while (!isSettled) {
    records.push(...(await reader.pullRecords()));
  }
  return [...records, ...(await reader.pullRecords())];
}

function getSortedIds(records) {
  return records.map(record => record.id).sort();
}

it('delivers each record of eight concurrent writers on two processes exactly once', async () => {
  const authKey = buildAuthKey();
  const [reader, ...writers] = await Promise.all(
    Array.from({length: 9}, (_, index) =>
      SyncClient.registerDevice(servers[index % 2].url, authKey),
    ),
  );

  const pendingWrites = Promise.all(writers.map(pushBatches));
  const receivedRecords = await pullUntilSettled(reader, pendingWrites);

  expect(getSortedIds(receivedRecords)).toEqual(getSortedIds((await pendingWrites).flat()));
  expect(receivedRecords).toHaveLength(1600);
});
