import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Section} from '@components/molecules/Section';
import {QueryContent} from '@components/templates/QueryContent';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import {useSyncStatus} from '@hooks/useSyncStatus';
import type {ScreenProps} from '@navigation/types';
import {useGetSyncOverviewQuery} from '@store/endpoints/syncEndpoints';

import {type EndSyncAction, EndSyncDialog} from './partials/EndSyncDialog';
import {StatusCard} from './partials/StatusCard';

export function SyncStatusScreen({navigation}: ScreenProps<'SyncStatus'>) {
  const {t} = useTranslation();
  const overviewQuery = useGetSyncOverviewQuery();
  const isAccountMissing = useSyncStatus().error?.code === 'syncAccountMissing';
  const [dialogAction, setDialogAction] = useState<EndSyncAction | null>(null);

  return (
    <StackScreen title={t('sync.title')} onBack={navigation.goBack}>
      <QueryContent query={overviewQuery}>
        {({connection}) =>
          connection && (
            <ScrollContent>
              <StatusCard />
              <ListCard>
                {!isAccountMissing && (
                  <ListRow
                    icon="devices"
                    tint="teal"
                    title={t('sync.addDevice')}
                    subtitle={t('sync.addDeviceHint')}
                    onPress={() => navigation.navigate('SyncCode', {purpose: 'addDevice'})}
                  />
                )}
                <ListRow
                  icon="server-outline"
                  tint="teal"
                  title={t('sync.form.serverUrl')}
                  subtitle={connection.serverUrl}
                />
              </ListCard>
              <Section title={t('sync.stopSyncing')}>
                <ListCard>
                  <ListRow
                    icon="link-variant-off"
                    tint="amber"
                    title={t('sync.disconnect.open')}
                    subtitle={t('sync.disconnect.hint')}
                    onPress={() => setDialogAction('disconnect')}
                  />
                  <ListRow
                    icon="trash-can-outline"
                    tint="red"
                    title={t('sync.deleteAccount.open')}
                    titleColor="negative"
                    subtitle={t('sync.deleteAccount.hint')}
                    onPress={() => setDialogAction('deleteAccount')}
                  />
                </ListCard>
              </Section>
            </ScrollContent>
          )
        }
      </QueryContent>
      {dialogAction && (
        <EndSyncDialog
          action={dialogAction}
          onEnded={navigation.goBack}
          onClose={() => setDialogAction(null)}
        />
      )}
    </StackScreen>
  );
}
