import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {Settings} from '@domain/settings';
import {toTimestamp} from '@domain/timestamps';
import {useUpdateSettings} from '@hooks/useSettings';
import {usePlatform} from '@platform/PlatformContext';
import {useIsBackupReminderDueQuery} from '@store/endpoints/backupEndpoints';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {useGetSettingsQuery, useUpdateSettingsMutation} from '@store/endpoints/settingsEndpoints';

function BackupReminder() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = usePlatform();
  const updateSettings = useUpdateSettings();

  function dismissReminder() {
    return updateSettings({
      backupReminderDismissedAt: toTimestamp(clock.getWallTimeMs()),
      // The offer would otherwise take the reminder's place with the same request.
      isProtectionOfferDismissed: true,
    });
  }

  return (
    <Notice
      tone="warning"
      icon="backup-restore"
      title={t('backup.reminder.title')}
      message={t('backup.reminder.message')}
      actions={[
        {label: t('backup.backUpNow'), onPress: () => navigation.navigate('ExportBackup')},
        {label: t('backup.reminder.dismiss'), onPress: dismissReminder},
      ]}
    />
  );
}

/** Offers whichever of a lock and a backup is missing. */
function ProtectionOffer({settings}: {settings: Settings}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const [updateSettingsSilently] = useUpdateSettingsMutation();
  const hasLock = settings.lockMode !== 'none';
  const hasBackup = settings.lastExportAt !== null;
  const isProtected = hasLock && hasBackup;

  // The offer is made once, so removing the lock later must not bring it back.
  useEffect(() => {
    if (isProtected) {
      void updateSettingsSilently({isProtectionOfferDismissed: true});
    }
  }, [isProtected, updateSettingsSilently]);

  if (isProtected) {
    return null;
  }

  const lockOffer = {
    message: t('backup.offer.lockMessage'),
    action: {label: t('backup.offer.setLock'), onPress: () => navigation.navigate('LockMode')},
  };
  const backupOffer = {
    message: t('backup.offer.backupMessage'),
    action: {label: t('backup.backUpNow'), onPress: () => navigation.navigate('ExportBackup')},
  };
  const offers = [...(hasLock ? [] : [lockOffer]), ...(hasBackup ? [] : [backupOffer])];
  return (
    <Notice
      tone="positive"
      icon="shield-lock-outline"
      title={t('backup.offer.title')}
      message={offers.map(offer => offer.message).join(' ')}
      actions={[
        ...offers.map(offer => offer.action),
        {
          label: t('backup.offer.dismiss'),
          onPress: () => updateSettings({isProtectionOfferDismissed: true}),
        },
      ]}
    />
  );
}

export function BackupNotices() {
  const {data: settings} = useGetSettingsQuery();
  const {data: containers = []} = useListContainersQuery();
  const {data: isReminderDue} = useIsBackupReminderDueQuery();

  const hasTransactions = containers.some(container => container.hasTransactions);
  if (settings === undefined || isReminderDue === undefined || !hasTransactions) {
    return null;
  }
  if (isReminderDue) {
    return <BackupReminder />;
  }
  return !settings.isProtectionOfferDismissed && <ProtectionOffer settings={settings} />;
}
