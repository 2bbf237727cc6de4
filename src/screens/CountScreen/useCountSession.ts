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

  // Unlike `currentData`, `data` outlasts a change of container, so the grid stays mounted.
  const container = containerQuery.data;
  const isContainerDeleted =
    container !== undefined && containerQuery.error?.code === 'containerNotFound';
  const targetContainer = targetQuery.currentData ?? null;
  const denominations = denominationsQuery.data;
  const session = useMemo<CountSession | undefined>(
    () =>
      containers &&
      container &&
      denominations && {
        initialDraft,
        containers,
        records: {container, isContainerDeleted, targetContainer, denominations},
      },
    [container, containers, denominations, initialDraft, isContainerDeleted, targetContainer],
  );

  // A deleted container blocks Save instead of failing the screen, which would lose the draft.
  const otherQueries = [containersQuery, targetQuery, denominationsQuery];
  return {session, queries: isContainerDeleted ? otherQueries : [containerQuery, ...otherQueries]};
}
