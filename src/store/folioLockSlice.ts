import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

const FAILURE_LIMIT = 5;
const LOCK_WINDOW_MS = 15 * 60_000;

/** Times are epoch milliseconds on the device's clock. */
export interface FolioLockState {
  /** The recent failures of the folio forms, across folios. */
  failureTimes: number[];
  formLockEnd: number;
  /** The last lock that the server reported. It concerns one folio, so others stay usable. */
  serverLock: {folio: string; lockEnd: number} | null;
}

const initialState: FolioLockState = {
  failureTimes: [],
  formLockEnd: 0,
  serverLock: null,
};

export const folioLockPersistence: Persistence<FolioLockState> = {
  storage: 'secure',
  version: 1,
};

export const folioLockSlice = createSlice({
  name: 'folioLock',
  initialState,
  reducers: {
    folioAttemptFailed(state, {payload: failedAt}: PayloadAction<number>) {
      state.failureTimes = [
        ...state.failureTimes.filter(time => failedAt - time < LOCK_WINDOW_MS),
        failedAt,
      ];
      if (state.failureTimes.length >= FAILURE_LIMIT) {
        state.formLockEnd = failedAt + LOCK_WINDOW_MS;
      }
    },
    folioLockedByServer(
      state,
      {payload}: PayloadAction<{folio: string; lockEnd: number}>,
    ) {
      state.serverLock = payload;
    },
  },
  selectors: {
    /** Returns a time in the past when `folio` may be tried. */
    selectFolioLockEnd: ({formLockEnd, serverLock}, folio: string) =>
      Math.max(
        formLockEnd,
        serverLock?.folio === folio ? serverLock.lockEnd : 0,
      ),
  },
});

export const {folioAttemptFailed, folioLockedByServer} = folioLockSlice.actions;
export const {selectFolioLockEnd} = folioLockSlice.selectors;
