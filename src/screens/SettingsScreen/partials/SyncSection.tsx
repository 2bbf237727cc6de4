import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Toggle} from '@components/atoms/Toggle';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Section} from '@components/molecules/Section';
import {useSyncStatus} from '@hooks/useSyncStatus';
import {useSyncToggle} from '@hooks/useSyncToggle';
import {useGetSyncOverviewQuery} from '@store/endpoints/syncEndpoints';

function SyncRows({isLoading}: {isLoading: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {connection, status, icon, summary, lastSyncText} = useSyncStatus();
  const {isEnabling, toggleSync} = useSyncToggle();
  const statusText = status === 'idle' ? `${summary} · ${lastSyncText}` : summary;

  return (
    <ListCard>
      <ListRow
        icon={icon}
        tint={status === 'error' ? 'amber' : 'teal'}
        title={t('sync.toggle')}
        subtitle={isEnabling ? t('sync.connecting') : statusText}
        subtitleColor={status === 'error' ? 'warning' : 'textSecondary'}
        accessory={
          <Toggle
            label={t('sync.toggle')}
            isOn={status !== 'off' || isEnabling}
            disabled={isLoading || isEnabling}
            onChange={connection ? toggleSync : () => navigation.navigate('SyncIntro')}
          />
        }
      />
      {connection && (
        <ListRow
          icon="devices"
          tint="teal"
          title={t('sync.addDevice')}
          onPress={() => navigation.navigate('SyncCode', {purpose: 'addDevice'})}
        />
      )}
      {connection && (
        <ListRow
          icon="cloud-cog-outline"
          tint="teal"
          title={t('sync.manage')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </ListCard>
  );
}

export function SyncSection() {
  const {t} = useTranslation();
  const {isError, isLoading, refetch} = useGetSyncOverviewQuery();
  return (
    <Section title={t('sync.title')}>
      {isError ? (
        <ErrorNotice
          message={t('sync.loadFailed')}
          actions={[{label: t('common.retry'), onPress: () => refetch()}]}
        />
      ) : (
        <SyncRows isLoading={isLoading} />
      )}
    </Section>
  );
}
