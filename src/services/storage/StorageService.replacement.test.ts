import fs from 'node:fs';

import {ContainerService} from '@services/ledger/ContainerService';
import {buildContainerInput} from '@test/builders';
import {createLedgerFixture, createServicesFixture} from '@test/ledgerFixture';

const ORIGINAL_STATE = {
  containerNames: ['Safe'],
  lockMode: 'pin',
  credentialNames: ['pinHash', 'syncCredentials'],
  fileNames: ['cashfold.db'],
};
const REPLACED_STATE = {
  containerNames: ['Restored'],
  lockMode: 'none',
  credentialNames: [],
  fileNames: ['cashfold.db'],
};

async function createReplacementFixture() {
  const fixture = await createLedgerFixture();
  const {lockService, platform} = fixture;
  await lockService.setPin('2468');
  await platform.secretStore.setSecret('syncCredentials', '{}');

  async function populateDatabase(database) {
    const containerService = new ContainerService(database, platform.clock);
    await containerService.createContainer(buildContainerInput({name: 'Restored'}));
  }
  return {...fixture, populateDatabase};
}

async function getStateAfterRestart(platform) {
  platform.databaseDriver.closeConnections();
  const {containerService, settingsService, database} = await createServicesFixture(platform);
  const containers = await containerService.listContainers();
  const {lockMode} = await settingsService.getSettings();
  await database.close();
  return {
    containerNames: containers.map(container => container.name),
    lockMode,
    credentialNames: [...platform.secretStore.secrets.keys()].filter(name => !name.endsWith('Key')),
    fileNames: fs.readdirSync(platform.databaseDriver.directoryPath),
  };
}

/**
 * Runs `operation` until it has made `writeCount` writes to the files and the secret store. The
 * next write never returns, as after a process kill. Resolves with whether `operation` completed.
 */
async function runUntilKilled({databaseDriver, secretStore}, writeCount, operation) {
  let remainingWriteCount = writeCount;
  const isCompleted = await new Promise((resolve, reject) => {
    async function countWrite() {
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0) {
        resolve(false);
        await new Promise(() => {});
      }
    }

    function interceptMethod(object, methodName) {
      const method = object[methodName].bind(object);
      jest.spyOn(object, methodName).mockImplementation(async (...methodArguments) => {
        await countWrite();
        return method(...methodArguments);
      });
    }

    databaseDriver.onStatement = sql => (sql === 'COMMIT' ? countWrite() : undefined);
    interceptMethod(databaseDriver, 'deleteDatabase');
    interceptMethod(databaseDriver, 'renameDatabase');
    interceptMethod(secretStore, 'deleteSecret');
    interceptMethod(secretStore, 'setSecret');
    operation().then(() => resolve(true), reject);
  });
  remainingWriteCount = Infinity;
  return isCompleted;
}

it('replaces a database whose key is lost', async () => {
  const {platform, populateDatabase, storageService} = await createReplacementFixture();
  await storageService.closeDatabase();
  await platform.secretStore.deleteSecret('databaseKey');

  await storageService.replaceDatabase(populateDatabase);

  expect(await getStateAfterRestart(platform)).toEqual(REPLACED_STATE);
});

it('encrypts the replacement with a new key', async () => {
  const {platform, populateDatabase, storageService} = await createReplacementFixture();
  const previousKeyHex = await platform.secretStore.getSecret('databaseKey');

  await storageService.replaceDatabase(populateDatabase);

  expect([...platform.secretStore.secrets.values()]).not.toContain(previousKeyHex);
});

it('changes nothing when populate rejects', async () => {
  const {platform, storageService} = await createReplacementFixture();

  const replacePromise = storageService.replaceDatabase(() => Promise.reject(new Error('invalid')));

  await expect(replacePromise).rejects.toThrow('invalid');
  expect(await getStateAfterRestart(platform)).toEqual(ORIGINAL_STATE);
});

it('leaves the original or the complete replacement after a kill at each write', async () => {
  const states = [];
  let isCompleted = false;

  for (let writeCount = 0; !isCompleted; writeCount += 1) {
    const {platform, populateDatabase, storageService} = await createReplacementFixture();
    isCompleted = await runUntilKilled(platform, writeCount, () =>
      storageService.replaceDatabase(populateDatabase),
    );
    states.push(await getStateAfterRestart(platform));
  }

  const commitIndex = states.findIndex(state => state.lockMode === 'none');
  expect(commitIndex).toBeGreaterThan(0);
  expect(states).toEqual(
    states.map((_, index) => (index < commitIndex ? ORIGINAL_STATE : REPLACED_STATE)),
  );
});

describe('eraseRecords', () => {
  it('leaves an empty database without a lock or credentials', async () => {
    const {platform, storageService} = await createReplacementFixture();

    await storageService.eraseRecords();

    expect(await getStateAfterRestart(platform)).toEqual({...REPLACED_STATE, containerNames: []});
  });

  it('deletes the cached copies of shared files', async () => {
    const {platform, storageService} = await createReplacementFixture();
    await platform.fileAccess.shareFile({name: 'history.csv'});

    await storageService.eraseRecords();

    expect(platform.fileAccess.sharedFiles).toEqual([]);
  });
});
