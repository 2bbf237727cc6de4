import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {findTransferTargetId} from '@domain/count/countRecords';
import type {Draft} from '@domain/count/draft';
import {useGetContainerQuery, useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {useListDenominationsQuery} from '@store/endpoints/denominationEndpoints';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {closeDraft, selectDraft} from '@store/slices/draftSlice';

import type {CountSession} from './CountContext';

/** Loads the records of the containers and the currency that the draft currently names. */
export function useCountSession(initialDraft: Draft) {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(closeDraft(initialDraft.id)), [dispatch, initialDraft]);

  const containersQuery = useListContainersQuery();
  const containers = containersQuery.data;
  const {containerId, currencyCode, targetId} = useAppSelector(state => {
    const draft = selectDraft(state, initialDraft);
    return {
      containerId: draft.containerId,
      currencyCode: draft.currencyCode,
      targetId: findTransferTargetId(draft, containers ?? []),
    };
  }, shallowEqual);
  const containerQuery = useGetContainerQuery(containerId);
  const targetQuery = useGetContainerQuery(targetId ?? skipToken);
  const denominationsQuery = useListDenominationsQuery(currencyCode);

  const container = containerQuery.data;
  const targetContainer = targetId === null ? null : (targetQuery.data ?? null);
  const denominations = denominationsQuery.data;
  const session = useMemo<CountSession | undefined>(
    () =>
      containers &&
      container &&
      denominations && {
        initialDraft,
        containers,
        records: {container, targetContainer, denominations},
      },
    [container, containers, denominations, initialDraft, targetContainer],
  );

  return {session, queries: [containersQuery, containerQuery, targetQuery, denominationsQuery]};
}
