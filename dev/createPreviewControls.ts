import {Database} from '@db/Database';
import {createServices} from '@services/createServices';

import {DEMO_LEDGER} from './demoLedger';
import type {PreviewPlatform} from './platform/createPreviewPlatform';
import type {SimulatedAuthenticator} from './platform/SimulatedAuthenticator';
import {type LedgerSeed, seedLedger} from './seedLedger';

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

  /** Replaces all records. Takes effect after a reload. */
  async function loadLedger(seed: LedgerSeed = DEMO_LEDGER) {
    await resetDevice();
    const database = new Database();
    const services = createServices(platform, database);
    await services.storageService.openDatabase();
    await seedLedger(services, seed);
    await database.close();
  }

  /** Takes effect after a reload. */
  function loseDatabaseKey() {
    return platform.secretStore.deleteSecret('databaseKey');
  }

  function sendToBackground(durationSeconds: number) {
    platform.appLifecycle.emitEvent('background');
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

  return {
    resetDevice,
    loadLedger,
    loseDatabaseKey,
    sendToBackground,
    setAirplaneMode,
    configureAuthenticator,
    failStatements,
    suspendStatements,
  };
}
