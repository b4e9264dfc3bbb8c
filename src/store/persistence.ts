import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistedState} from 'redux-persist';
import type {Services} from '../services';
import {signedOut} from './sessionActions';

const INSTALLATION_MARKER_KEY = 'isInstalled';

/** How a slice survives a restart. */
export interface Persistence<State> {
  /** `public` is unencrypted. Anything about a patient is `secure`. */
  storage: 'public' | 'secure';
  /** Stored data of any other version is discarded. */
  version: number;
  /** The fields to store; all of them when absent. */
  fields?: (keyof State & string)[];
  resetsOnSignOut?: boolean;
}

interface PersistableSlice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState(): State;
}

const getValueKind = (value: unknown) =>
  Array.isArray(value) ? 'array' : typeof value;

/** Reports whether `stored` has `version`, and no field of another kind than in `initialState`. */
function isCompatible(
  stored: NonNullable<PersistedState>,
  version: number,
  initialState: object,
): boolean {
  const storedFields: Record<string, unknown> = stored;
  return (
    stored._persist?.version === version &&
    Object.entries(initialState).every(
      ([field, initialValue]) =>
        initialValue == null ||
        !(field in stored) ||
        (storedFields[field] !== null &&
          getValueKind(storedFields[field]) === getValueKind(initialValue)),
    )
  );
}

/** Returns the reducer of `slice`, stored under the slice's name. Corrupt data is discarded. */
export function persistSlice<State extends object>(
  slice: PersistableSlice<State>,
  {storage, version, fields, resetsOnSignOut}: Persistence<State>,
  services: Services,
): Reducer<State> {
  const reducer: Reducer<State> = (state, action) =>
    resetsOnSignOut && signedOut.match(action)
      ? slice.getInitialState()
      : slice.reducer(state, action);
  const persistedReducer = persistReducer(
    {
      key: slice.name,
      storage:
        storage === 'secure'
          ? services.secureStorage
          : services.keyValueStorage,
      version,
      whitelist: fields,
      // The default gives up on a slow read after 5 s, and then overwrites the stored data.
      timeout: 0,
      migrate: async stored =>
        stored && isCompatible(stored, version, slice.getInitialState())
          ? stored
          : undefined,
    },
    reducer,
  );
  // The cast hides redux-persist's own `_persist` field from selectors.
  return persistedReducer as unknown as Reducer<State>;
}

/** The iOS keychain survives an uninstall, and unencrypted storage does not. */
export async function clearSecretsOnFirstLaunch(
  services: Services,
): Promise<void> {
  const {keyValueStorage, secureStorage} = services;
  if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await secureStorage.clear();
    await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }
}
