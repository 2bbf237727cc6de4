import {Database} from '@db/Database';
import type {PlatformServices} from '@platform/PlatformServices';

import {ContainerService} from './ledger/ContainerService';
import {DenominationService} from './ledger/DenominationService';
import {LedgerService} from './ledger/LedgerService';
import {SettingsService} from './settings/SettingsService';
import {StorageService} from './storage/StorageService';

export function createServices(platform: PlatformServices, database = new Database()) {
  return {
    containerService: new ContainerService(database, platform.clock),
    denominationService: new DenominationService(database, platform.clock),
    ledgerService: new LedgerService(database, platform.clock),
    settingsService: new SettingsService(database),
    storageService: new StorageService(database, platform),
  };
}

export type Services = ReturnType<typeof createServices>;
