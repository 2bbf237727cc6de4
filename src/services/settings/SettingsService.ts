import type {Database} from '@db/Database';
import {selectSettings, upsertSettings} from '@db/queries/settingsQueries';
import type {Settings} from '@domain/settings';

export class SettingsService {
  constructor(private readonly database: Database) {}

  getSettings(): Promise<Settings> {
    return this.database.read(selectSettings);
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.database.write(executor => upsertSettings(executor, changes));
  }
}
