import {createContext, useCallback, useContext} from 'react';
import {shallowEqual} from 'react-redux';

import type {CountRecords} from '@domain/count/countRecords';
import type {Draft} from '@domain/count/draft';
import type {ContainerSummary} from '@domain/ledger/container';
import {toTimestamp} from '@domain/timestamps';
import {usePlatform} from '@platform/PlatformContext';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {editDraft, selectDraft} from '@store/slices/draftSlice';

/** What stays the same while the user counts. The quantities are in the store. */
export interface CountSession {
  initialDraft: Draft;
  records: CountRecords;
  containers: ContainerSummary[];
}

export const CountContext = createContext<CountSession | null>(null);

export function useCountContext(): CountSession {
  const session = useContext(CountContext);
  if (session === null) {
    throw new Error('useCountContext requires a CountContext provider');
  }
  return session;
}

/** Re-renders the caller only when the selected value changes by shallow comparison. */
export function useDraftSelector<Value>(
  selectValue: (draft: Draft, records: CountRecords) => Value,
): Value {
  const {initialDraft, records} = useCountContext();
  return useAppSelector(
    state => selectValue(selectDraft(state, initialDraft), records),
    shallowEqual,
  );
}

export function useEditDraft() {
  const dispatch = useAppDispatch();
  const {clock} = usePlatform();
  const {initialDraft, records} = useCountContext();
  return useCallback(
    (update: (draft: Draft, records: CountRecords) => Draft) => {
      const editedAt = toTimestamp(clock.getWallTimeMs());
      dispatch(editDraft(initialDraft, draft => update(draft, records), editedAt));
    },
    [clock, dispatch, initialDraft, records],
  );
}
