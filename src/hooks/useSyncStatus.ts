import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';

import type {SyncStatus} from '@domain/sync/syncState';
import type {Timestamp} from '@domain/timestamps';
import {useFormatter} from '@i18n/FormatterContext';
import {usePlatform} from '@platform/PlatformContext';
import {useGetSyncOverviewQuery} from '@store/endpoints/syncEndpoints';
import {useAppSelector} from '@store/hooks';

const STATUS_ICONS = {
  off: 'cloud-off-outline',
  idle: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  error: 'cloud-alert-outline',
} as const;

export function useSyncStatus() {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormatter();
  const {clock} = usePlatform();
  const connection = useGetSyncOverviewQuery().data?.connection ?? null;
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const latestError = useAppSelector(state => state.sync.error);
  const error = connection?.isEnabled ? latestError : null;

  function getStatus(): SyncStatus {
    if (!connection?.isEnabled) {
      return 'off';
    }
    if (error !== null && !isSyncing) {
      return 'error';
    }
    return isSyncing || connection.lastSyncAt === null ? 'syncing' : 'idle';
  }

  function formatSyncTime(timestamp: Timestamp): string {
    const isToday = isSameDay(timestamp, clock.getWallTimeMs());
    return `${isToday ? t('sync.today') : formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
  }

  const status = getStatus();
  const errorReason =
    error && t(`sync.reasons.${error.code}`, {defaultValue: t('sync.status.error')});
  const title = status === 'error' && errorReason ? errorReason : t(`sync.status.${status}`);
  return {
    connection,
    status,
    icon: STATUS_ICONS[status],
    /** For example "Up to date", or the reason of an error. */
    title,
    /** Like `title`, but an error reads "Not synced · Offline". */
    summary: status === 'error' ? `${t('sync.notSynced')} · ${title}` : title,
    error,
    errorReason,
    /** For example "today, 9:39 AM". */
    lastSyncText: connection?.lastSyncAt ? formatSyncTime(connection.lastSyncAt) : null,
  };
}
