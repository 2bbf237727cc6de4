import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';

import {hideToast} from '@components/toast';
import {createDraft, type Draft} from '@domain/count/draft';
import type {ScreenProps} from '@navigation/types';
import {useGetContainerQuery} from '@store/endpoints/containerEndpoints';

import {CountContext} from './CountContext';
import {CountEditor} from './partials/CountEditor';
import {PendingCount} from './partials/PendingCount';
import {useCountSession} from './useCountSession';
import {useKeepAwake} from './useKeepAwake';
import {useSyncOnMount} from './useSyncOnMount';

function DraftScreen({initialDraft}: {initialDraft: Draft}) {
  const {session, queries} = useCountSession(initialDraft);
  if (session === undefined || queries.some(query => query.isError)) {
    return <PendingCount queries={queries} />;
  }
  return (
    <CountContext value={session}>
      <CountEditor />
    </CountContext>
  );
}

export function CountScreen({route}: ScreenProps<'Count'>) {
  const {containerId, type, prefill, storedDraft} = route.params;
  const [initialDraft, setInitialDraft] = useState(storedDraft);
  const containerQuery = useGetContainerQuery(initialDraft ? skipToken : containerId);
  useKeepAwake();
  useSyncOnMount();
  // The toast of the previous save would cover the footer.
  useEffect(() => {
    hideToast();
  }, []);

  if (initialDraft) {
    return <DraftScreen initialDraft={initialDraft} />;
  }
  if (containerQuery.data && !containerQuery.isFetching) {
    const currencyCode = route.params.currencyCode ?? containerQuery.data.currencyCode;
    setInitialDraft(createDraft({containerId, type, currencyCode, ...prefill}));
  }
  return <PendingCount queries={[containerQuery]} />;
}
