import {CREATE_LEDGER} from '@db/migrations/001_createLedger';
import {upsertStagedRecords} from '@db/queries/stagedRecordQueries';
import {runInTransaction} from '@db/runInTransaction';
import {serializeEntity, type SyncEntity} from '@domain/sync/syncEntity';
import {insertBackupContents} from '@services/backup/insertBackupContents';
import {DATABASE_FILE_NAME} from '@services/storage/StorageService';
import {mergeStagedRecords} from '@services/sync/merge/mergeStagedRecords';

import {buildTransactionInput} from '../bench/device/buildTransactionInput';
import {type Device, generateDeviceLedger, getFirstContainerId} from '../bench/device/device';
import type {LedgerOptions} from '../bench/ledger/generateLedger';

const SAVE_COUNT = 20;
const LOCAL_LEDGER: LedgerOptions = {transactionCount: 500, seed: 1, shape: 'balanced'};
// Larger than the local ledger, so that an import grows the file, and larger than a merge batch.
const INCOMING_LEDGER: LedgerOptions = {transactionCount: 800, seed: 2, shape: 'balanced'};

/** An operation that must take effect completely or not at all. */
type Step = () => Promise<unknown>;

interface Scenario {
  /** Stores the state from before the first step. */
  prepareDevice: (device: Device) => Promise<void>;
  createSteps: (device: Device) => Promise<Step[]>;
}

async function storeLocalLedger(device: Device): Promise<void> {
  await device.storageService.openDatabase();
  await device.backupImportService.importBackup(generateDeviceLedger(device, LOCAL_LEDGER));
  await device.platform.secretStore.setSecret('pinHash', 'hash of the local PIN');
}

async function storeStagedRecords(device: Device): Promise<void> {
  await storeLocalLedger(device);
  const {containers, transactions} = generateDeviceLedger(device, INCOMING_LEDGER);
  const entities: SyncEntity[] = [
    ...containers.map(data => ({type: 'container' as const, data})),
    ...transactions.map(data => ({type: 'transaction' as const, data})),
  ];
  const records = entities.map(entity => ({
    recordId: entity.data.id,
    plaintext: serializeEntity(entity),
  }));
  await device.database.write(executor => upsertStagedRecords(executor, records));
}

async function storeVersion1Database(device: Device): Promise<void> {
  const {cryptography, databaseDriver, secretStore} = device.platform;
  const keyHex = cryptography.convertBytesToText(cryptography.generateRandomBytes(32), 'hex');
  await secretStore.setSecret('databaseKey', keyHex);
  const connection = await databaseDriver.openDatabase(DATABASE_FILE_NAME, keyHex);
  await connection.execute('PRAGMA journal_mode = WAL');
  await runInTransaction(connection, async executor => {
    for (const statement of CREATE_LEDGER) {
      await executor.execute(statement);
    }
    await executor.execute('PRAGMA user_version = 1');
    await insertBackupContents(
      executor,
      generateDeviceLedger(device, LOCAL_LEDGER),
      device.platform,
    );
  });
  await connection.close();
}

function createImportStep(device: Device): Step {
  const contents = generateDeviceLedger(device, INCOMING_LEDGER);
  return () => device.backupImportService.importBackup(contents);
}

export const SCENARIOS = {
  save: {
    prepareDevice: storeLocalLedger,
    async createSteps(device) {
      await device.storageService.openDatabase();
      const containerId = await getFirstContainerId(device);
      const saveTransaction = () =>
        device.ledgerService.saveTransaction(buildTransactionInput('add', containerId));
      return Array.from({length: SAVE_COUNT}, () => saveTransaction);
    },
  },
  import: {
    prepareDevice: storeLocalLedger,
    async createSteps(device) {
      await device.storageService.openDatabase();
      return [createImportStep(device)];
    },
  },
  merge: {
    prepareDevice: storeStagedRecords,
    async createSteps({database, storageService}) {
      await storageService.openDatabase();
      return [() => database.write(executor => mergeStagedRecords(executor, () => undefined))];
    },
  },
  migration: {
    prepareDevice: storeVersion1Database,
    createSteps: async ({storageService}) => [() => storageService.openDatabase()],
  },
  // While the database is not open, an import replaces its file and key and deletes the PIN.
  replacement: {
    prepareDevice: storeLocalLedger,
    createSteps: async device => [createImportStep(device)],
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
