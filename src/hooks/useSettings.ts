import {useTranslation} from 'react-i18next';

import {showErrorToast} from '@components/organisms/ToastHost';
import {DEFAULT_SETTINGS, type Settings} from '@domain/settings';
import {translateError} from '@i18n/translateError';
import {useGetSettingsQuery, useUpdateSettingsMutation} from '@store/endpoints/settingsEndpoints';
import {useOpenDatabaseQuery} from '@store/endpoints/storageEndpoints';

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
  const {t} = useTranslation();
  const [updateSettings] = useUpdateSettingsMutation();
  return async (changes: Partial<Settings>) => {
    const {error} = await updateSettings(changes);
    if (error) {
      showErrorToast(translateError(error, t));
    }
  };
}
