import type {Reducer, Store} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  type Persistor,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import type {Services} from '../services';
import type {KeyValueStorage} from '../services/storage';
import {signedOut} from './sessionActions';

const INSTALLATION_MARKER_KEY = 'isInstalled';

/** How a slice survives a restart. */
export interface Persistence<State> {
  /** `public` is unencrypted. Anything about a patient is `secure`. */
  storage: 'public' | 'secure';
  /** Raise it, with an entry in `migrations`, when a stored field changes its shape. */
  version: number;
  /** Each function converts stored data to the version that is its key. */
  migrations?: MigrationManifest;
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

/** Drops each field of another kind than in `initialState`, and keeps the others. */
function dropInvalidFields(
  stored: PersistedState,
  initialState: object,
): PersistedState {
  const validFields: Record<string, unknown> = {...stored};
  for (const [field, initialValue] of Object.entries(initialState)) {
    const value = validFields[field];
    if (
      initialValue != null &&
      (value === null || getValueKind(value) !== getValueKind(initialValue))
    ) {
      delete validFields[field];
    }
  }
  return validFields as PersistedState;
}

/** Returns the reducer of `slice`, stored under the slice's name. Corrupt data is discarded. */
export function persistSlice<State extends object>(
  slice: PersistableSlice<State>,
  {
    storage,
    version,
    migrations = {},
    fields,
    resetsOnSignOut,
  }: Persistence<State>,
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
        dropInvalidFields(
          await createMigrate(migrations)(stored, version),
          slice.getInitialState(),
        ),
    },
    reducer,
  );
  // The cast hides redux-persist's own `_persist` field from selectors.
  return persistedReducer as unknown as Reducer<State>;
}

/** Reads every stored slice into `store`. Nothing is written until `persistor.persist()`. */
export function restoreState(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
    persistor.pause();
  });
}

/** Reports each read that fails, which redux-persist alone would take for absent data. */
export function watchStorageReads(
  services: Services,
  onFailure: (error: unknown) => void,
): Services {
  const watchReads = (storage: KeyValueStorage): KeyValueStorage => ({
    getItem: key =>
      storage.getItem(key).catch(error => {
        onFailure(error);
        throw error;
      }),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  });
  const {keyValueStorage, secureStorage} = services;
  return {
    ...services,
    keyValueStorage: watchReads(keyValueStorage),
    secureStorage: {
      ...watchReads(secureStorage),
      clear: () => secureStorage.clear(),
    },
  };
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
