import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '@components/molecules/ErrorState';
import {LoadingState} from '@components/molecules/LoadingState';
import {StackScreen} from '@components/templates/StackScreen';

interface PendingCountProps {
  queries: {error?: unknown; refetch(): unknown}[];
}

/** The screen while its records are loading, or after they failed to load. */
export function PendingCount({queries}: PendingCountProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const failedQueries = queries.filter(({error}) => error !== undefined);
  const error = failedQueries[0]?.error;
  return (
    <StackScreen backKind="cancel" title={t('common.countCash')} onBack={navigation.goBack}>
      {error === undefined ? (
        <LoadingState />
      ) : (
        <ErrorState error={error} onRetry={() => failedQueries.forEach(query => query.refetch())} />
      )}
    </StackScreen>
  );
}
