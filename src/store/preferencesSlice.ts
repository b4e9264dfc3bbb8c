import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Locale} from '../api/types.generated';
import type {Persistence} from './persistence';
import {signedIn, signedOut} from './sessionActions';

export type LanguagePreference = 'device' | Locale;

export interface PreferencesState {
  language: LanguagePreference;
  isBiometricLockEnabled: boolean;
  hasSeenWelcome: boolean;
}

const initialState: PreferencesState = {
  language: 'device',
  isBiometricLockEnabled: false,
  hasSeenWelcome: false,
};

export const preferencesPersistence: Persistence<PreferencesState> = {
  storage: 'public',
  version: 1,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChanged(state, {payload}: PayloadAction<LanguagePreference>) {
      state.language = payload;
    },
    biometricLockChanged(state, {payload}: PayloadAction<boolean>) {
      state.isBiometricLockEnabled = payload;
    },
    welcomeDismissed(state) {
      state.hasSeenWelcome = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, state => {
        state.hasSeenWelcome = true;
      })
      .addCase(signedOut, ({language}) => ({...initialState, language})),
  selectors: {
    selectLanguagePreference: state => state.language,
    selectIsBiometricLockEnabled: state => state.isBiometricLockEnabled,
    selectHasSeenWelcome: state => state.hasSeenWelcome,
  },
});

export const {languageChanged, biometricLockChanged, welcomeDismissed} =
  preferencesSlice.actions;
export const {
  selectLanguagePreference,
  selectIsBiometricLockEnabled,
  selectHasSeenWelcome,
} = preferencesSlice.selectors;
