import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {DeletionNotice} from '@domain/sync/syncState';
import {useErrorToast} from '@hooks/useErrorToast';
import {useSyncStatus} from '@hooks/useSyncStatus';
import {useFormatter} from '@i18n/FormatterContext';
import {translateError} from '@i18n/translateError';
import {
  useDismissDeletionNoticesMutation,
  useGetSyncOverviewQuery,
} from '@store/endpoints/syncEndpoints';

function DeletedContainersNotice({notices}: {notices: DeletionNotice[]}) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const {formatTotals} = useFormatter();
  const [dismissDeletionNotices] = useDismissDeletionNoticesMutation();

  async function dismissNotices() {
    const {error} = await dismissDeletionNotices(notices.map(notice => notice.containerId));
    if (error) {
      showError(error);
    }
  }

  const lines = notices.map(({containerName, totals}) =>
    t('sync.deleted.line', {
      name: containerName,
      amount: formatTotals(totals),
    }),
  );
  return (
    <Notice
      tone="warning"
      icon="trash-can-outline"
      title={t('sync.deleted.title', {count: notices.length})}
      message={lines.join('\n')}
      actions={[{label: t('sync.deleted.dismiss'), onPress: dismissNotices}]}
    />
  );
}

export function SyncNotices() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {connection, error, errorReason} = useSyncStatus();
  const deletionNotices = useGetSyncOverviewQuery().data?.deletionNotices ?? [];
  // Being offline needs no action, so only the status line reports it.
  const hasErrorNotice = errorReason !== null && error?.code !== 'syncOffline';

  return (
    <>
      {hasErrorNotice && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          title={errorReason}
          message={translateError(error, t)}
          actions={[{label: t('sync.manage'), onPress: () => navigation.navigate('SyncStatus')}]}
        />
      )}
      {deletionNotices.length > 0 && <DeletedContainersNotice notices={deletionNotices} />}
      {connection?.isCodeSaved === false && (
        <Notice
          tone="warning"
          icon="key-outline"
          title={t('sync.code.saveTitle')}
          message={t('sync.code.reminder')}
          actions={[
            {
              label: t('sync.code.show'),
              onPress: () => navigation.navigate('SyncCode', {purpose: 'save'}),
            },
          ]}
        />
      )}
    </>
  );
}
