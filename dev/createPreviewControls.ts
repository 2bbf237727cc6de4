import {Database} from '@db/Database';
import {createServices} from '@services/createServices';
import {DATABASE_FILE_NAME} from '@services/storage/StorageService';

import {DEMO_LEDGER} from './demoLedger';
import type {PreviewPlatform} from './platform/createPreviewPlatform';
import type {SimulatedAuthenticator} from './platform/SimulatedAuthenticator';
import {type LedgerSeed, seedLedger} from './seedLedger';

const LOADED_FILE_KEY_HEX = '00'.repeat(32);

declare global {
  interface Window {
    previewControls: ReturnType<typeof createPreviewControls>;
  }
}

/** What the control panel and the browser tests can do to the simulated phone. */
export function createPreviewControls(platform: PreviewPlatform) {
  /** Takes effect after a reload. */
  async function resetDevice() {
    await platform.databaseDriver.deleteAllDatabases();
    await platform.secretStore.deleteAllSecrets();
  }

  async function openServices() {
    const database = new Database();
    const services = createServices(platform, database);
    await services.storageService.openDatabase();
    return {database, services};
  }

  /** Replaces all records. Takes effect after a reload. */
  async function loadLedger(seed: LedgerSeed = DEMO_LEDGER) {
    await resetDevice();
    const {database, services} = await openServices();
    await seedLedger(services, seed);
    await database.close();
  }

  /** Replaces all records with the unencrypted SQLite file at `url`. Takes effect after a reload. */
  async function loadDatabaseFile(url: string) {
    const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
    await resetDevice();
    await platform.secretStore.setSecret('databaseKey', LOADED_FILE_KEY_HEX);
    await platform.databaseDriver.writeDatabase(DATABASE_FILE_NAME, LOADED_FILE_KEY_HEX, bytes);
  }

  /** Takes effect after a reload. */
  function loseDatabaseKey() {
    return platform.secretStore.deleteSecret('databaseKey');
  }

  /** Takes effect after a reload. */
  async function setSchemaVersion(version: number) {
    const {database} = await openServices();
    await database.write(executor => executor.execute(`PRAGMA user_version = ${version}`));
    await database.close();
  }

  /** Crashes the next screen that formats a date, by making the clock throw. */
  function failRendering() {
    platform.clock.getWallTimeMs = () => {
      throw new Error('simulated render error');
    };
  }

  function enterBackground() {
    platform.appLifecycle.emitEvent('background');
  }

  /** Returns to the foreground with the clock advanced. */
  function sendToBackground(durationSeconds: number) {
    enterBackground();
    platform.clock.advanceTime(durationSeconds * 1000);
    platform.appLifecycle.emitEvent('active');
  }

  function setAirplaneMode(isEnabled: boolean) {
    platform.connectivity.setConnected(!isEnabled);
  }

  function configureAuthenticator(behavior: Partial<SimulatedAuthenticator['behavior']>) {
    platform.deviceAuthenticator.configure(behavior);
  }

  /** Makes the statements that match `pattern` fail with `message`, to show error states. */
  function failStatements(pattern: string, message = 'disk I/O error') {
    platform.databaseDriver.onStatement = async sql => {
      if (new RegExp(pattern).test(sql)) {
        throw new Error(message);
      }
    };
  }

  /** Leaves the statements that match `pattern` pending until a reload, to show loading states. */
  function suspendStatements(pattern: string) {
    platform.databaseDriver.onStatement = async sql => {
      if (new RegExp(pattern).test(sql)) {
        await new Promise(() => {});
      }
    };
  }

  /** Reports every share as cancelled, as Android can do for a completed one. */
  function disableShareConfirmation() {
    platform.fileAccess.shareFile = async () => false;
  }

  /** Picks a file whose read stops halfway until a reload. */
  function suspendFileRead() {
    platform.fileAccess.pickFile = async () => ({
      name: 'backup.json',
      sizeBytes: 1,
      readBytes: onProgress => new Promise(() => onProgress?.(0.5)),
    });
  }

  return {
    resetDevice,
    loadLedger,
    loadDatabaseFile,
    loseDatabaseKey,
    setSchemaVersion,
    failRendering,
    enterBackground,
    sendToBackground,
    setAirplaneMode,
    configureAuthenticator,
    failStatements,
    suspendStatements,
    disableShareConfirmation,
    suspendFileRead,
  };
}
