import fs from 'node:fs';
import path from 'node:path';

import {sortById} from '@domain/backup/IdRemapper';
import {isContainerLive} from '@domain/ledger/container';
import {BackupCodec} from '@services/backup/BackupCodec';

import {createTestPlatform} from './createTestPlatform';
import {createServicesFixture} from './ledgerFixture';
import {LowCostCryptography} from './platform/LowCostCryptography';
import {readLedger} from './readLedger';

export const PASSPHRASE = 'sample passphrase';

const codec = new BackupCodec(new LowCostCryptography());

export function createFastKeyPlatform(overrides = {}) {
  return createTestPlatform({cryptography: new LowCostCryptography(), ...overrides});
}

export function readFixtureFile(fileName) {
  return fs.readFileSync(path.join(__dirname, 'fixtures', fileName));
}

/** The bytes of a backup file with any payload, for a platform of `createFastKeyPlatform`. */
export async function buildBackupFile(payload) {
  const payloadText = typeof payload === 'string' ? payload : JSON.stringify(payload);
  return codec.encodeFile(await codec.encryptPayload(payloadText, PASSPHRASE));
}

export async function readPayload(fileBytes) {
  return JSON.parse(await codec.decryptPayload(codec.decodeFile(fileBytes), PASSPHRASE));
}

/** `mutateEnvelope` changes the parsed envelope in place. */
export function editEnvelope(fileBytes, mutateEnvelope) {
  const envelope = JSON.parse(Buffer.from(fileBytes).toString());
  mutateEnvelope(envelope);
  return Buffer.from(JSON.stringify(envelope));
}

export function createBackupFixture() {
  return createServicesFixture(createFastKeyPlatform());
}

export async function exportFile({backupExportService}, passphrase = PASSPHRASE) {
  return (await backupExportService.createBackup(passphrase)).bytes;
}

export async function importFile({backupImportService, platform}, bytes, passphrase = PASSPHRASE) {
  platform.fileAccess.fileToPick = {name: 'backup.json', bytes};
  const backup = await backupImportService.pickBackup();
  await backupImportService.importBackup(
    await backupImportService.decryptBackup(backup, passphrase),
  );
}

export async function getTotalsByName({containerService}) {
  const containers = await containerService.listContainers();
  return Object.fromEntries(containers.map(({name, totalMinor}) => [name, totalMinor]));
}

/** Every record and derived view, with each id replaced by its index in id order. */
export async function describeLedger({containerService, database}) {
  const {containers, denominations, transactions} = await readLedger({database});
  const liveContainers = containers.filter(isContainerLive);
  const details = await Promise.all(
    liveContainers.map(({id}) => containerService.getContainer(id)),
  );

  const replacementsById = new Map([
    ...containers.map(({id}) => [id, 'deleted container']),
    ...sortById(liveContainers).map(({id}, index) => [id, `container ${index}`]),
    ...sortById(transactions).map(({id}, index) => [id, `transaction ${index}`]),
    ...transactions.flatMap(({lines}) => lines.map(({id}, index) => [id, `line ${index}`])),
  ]);
  const ledger = {liveContainers, denominations, transactions, details};
  return JSON.parse(JSON.stringify(ledger, (_, value) => replacementsById.get(value) ?? value));
}
