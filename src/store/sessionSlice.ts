import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {api} from '../api/endpoints.generated';
import type {Patient} from '../api/types.generated';
import type {Persistence} from './persistence';
import {signedIn, signedOut, type SignOutReason} from './sessionActions';

export interface SessionState {
  patient: Patient | null;
  /** Why the last session ended, until the next sign-in. */
  signOutReason: SignOutReason | null;
  signOutCount: number;
}

const initialState: SessionState = {
  patient: null,
  signOutReason: null,
  signOutCount: 0,
};

export const sessionPersistence: Persistence<SessionState> = {
  storage: 'secure',
  version: 1,
  fields: ['patient'],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload}) => {
        state.patient = payload;
        state.signOutReason = null;
      })
      .addCase(signedOut, (state, {payload}) => {
        state.patient = null;
        state.signOutReason = payload;
        state.signOutCount += 1;
      })
      .addMatcher(
        isAnyOf(
          api.endpoints.getPatient.matchFulfilled,
          api.endpoints.saveProfile.matchFulfilled,
        ),
        (state, {payload}) => {
          state.patient = payload;
        },
      ),
  selectors: {
    selectPatient: state => state.patient,
    selectIsSignedIn: state => state.patient !== null,
    selectHasProfile: state => state.patient?.hasProfile ?? false,
    selectSignOutReason: state => state.signOutReason,
    selectSignOutCount: state => state.signOutCount,
  },
});

export const {
  selectPatient,
  selectIsSignedIn,
  selectHasProfile,
  selectSignOutReason,
  selectSignOutCount,
} = sessionSlice.selectors;
