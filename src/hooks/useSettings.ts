import {DEFAULT_SETTINGS, type Settings} from '@domain/settings';
import {useGetSettingsQuery, useUpdateSettingsMutation} from '@store/endpoints/settingsEndpoints';
import {useOpenDatabaseQuery} from '@store/endpoints/storageEndpoints';

import {useErrorToast} from './useErrorToast';

/** Stays uninitialized until the database is open. */
export function useSettingsQuery() {
  const {isSuccess: isDatabaseOpen} = useOpenDatabaseQuery();
  return useGetSettingsQuery(undefined, {skip: !isDatabaseOpen});
}

/** The stored settings, or the defaults until they have been read. */
export function useSettings(): Settings {
  const {data: settings} = useSettingsQuery();
  return settings ?? DEFAULT_SETTINGS;
}

/** Returns a function that stores changed settings, and shows a toast when that fails. */
export function useUpdateSettings() {
  const showError = useErrorToast();
  const [updateSettings] = useUpdateSettingsMutation();
  return async (changes: Partial<Settings>) => {
    const {error} = await updateSettings(changes);
    if (error) {
      showError(error);
    }
  };
}
