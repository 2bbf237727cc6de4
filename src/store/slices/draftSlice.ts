import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {type Draft, hasUnsavedInput} from '@domain/count/draft';
import type {Timestamp} from '@domain/timestamps';

import {baseApi} from '../baseApi';
import type {AppThunk, RootState} from '../createStore';

/** The edited drafts of the open Count screens, by id. A recount can open above another count. */
const initialState: Record<string, Draft> = {};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftEdited(state, {payload: draft}: PayloadAction<Draft>) {
      state[draft.id] = draft;
    },
    draftClosed(state, {payload: draftId}: PayloadAction<string>) {
      delete state[draftId];
    },
  },
});

const {draftEdited, draftClosed} = draftSlice.actions;

/** The current version of the draft that a screen opened with. */
export function selectDraft(state: RootState, initialDraft: Draft): Draft {
  return state.draft[initialDraft.id] ?? initialDraft;
}

/**
 * Applies `update` at once, and copies the result to the database in the background. An undated
 * draft is stored with `editedAt` as its date, so that resuming it detects the transactions since.
 */
export function editDraft(
  initialDraft: Draft,
  update: (draft: Draft) => Draft,
  editedAt: Timestamp,
): AppThunk {
  return (dispatch, getState, {draftService}) => {
    const previousDraft = selectDraft(getState(), initialDraft);
    const draft = update(previousDraft);
    if (draft === previousDraft) {
      return;
    }
    dispatch(draftEdited(draft));
    const writePromise = hasUnsavedInput(draft)
      ? draftService.storeDraft({...draft, occurredAt: draft.occurredAt ?? editedAt})
      : draftService.deleteDraft(draft.id);
    // A failed copy must not interrupt counting. Save reports a storage failure that persists.
    writePromise.catch(() => undefined);
  };
}

/** Releases the draft's state. The Containers screen offers a copy that is still stored. */
export function closeDraft(draftId: string): AppThunk {
  return dispatch => {
    dispatch(draftClosed(draftId));
    dispatch(baseApi.util.invalidateTags(['Draft']));
  };
}
