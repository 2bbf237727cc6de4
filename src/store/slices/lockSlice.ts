import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {type ClockReading, isRelockRequired} from '@domain/lock/relock';

interface LockState {
  /** A session lasts from a launch or a relock until the next relock. */
  sessionId: number;
  isAuthenticated: boolean;
  backgroundedAt: ClockReading | null;
}

const initialState: LockState = {sessionId: 0, isAuthenticated: false, backgroundedAt: null};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    /** Ignores an earlier session's id, so a check that outlasts a relock cannot unlock. */
    sessionAuthenticated(state, {payload: sessionId}: PayloadAction<number>) {
      if (sessionId === state.sessionId) {
        state.isAuthenticated = true;
      }
    },
    backgroundEntered(state, {payload: now}: PayloadAction<ClockReading>) {
      state.backgroundedAt ??= now;
    },
    foregroundEntered(state, {payload: now}: PayloadAction<ClockReading>) {
      if (state.backgroundedAt !== null && isRelockRequired(state.backgroundedAt, now)) {
        state.sessionId += 1;
        state.isAuthenticated = false;
      }
      state.backgroundedAt = null;
    },
  },
});

export const {sessionAuthenticated, backgroundEntered, foregroundEntered} = lockSlice.actions;
