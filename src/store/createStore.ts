import {
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware, {END} from 'redux-saga';
import {ApiClient} from '../api/apiClient';
import {baseApi} from '../api/baseApi';
import type {Services} from '../services';
import type {StoreContext} from './context';
import {subscribeToDeviceEvents} from './lifecycle';
import {
  clearSecretsOnFirstLaunch,
  restoreState,
  watchStorageReads,
} from './persistence';
import {createRootReducer, type RootState} from './rootReducer';
import {rootSaga} from './rootSaga';
import {signedOut} from './sessionActions';
import {selectIsSignedIn} from './sessionSlice';

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export interface AppStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}

/**
 * Builds the store, restores what earlier launches stored, and starts the sagas. If the device
 * fails to read stored data it rejects and overwrites nothing, unless `canDiscardUnreadableData`.
 */
export async function createStore(
  deviceServices: Services,
  {canDiscardUnreadableData = false} = {},
) {
  let readError: unknown;
  const services = watchStorageReads(deviceServices, error => {
    readError = error;
  });
  const apiClient = new ApiClient(services, {
    onSessionExpired: () => store.dispatch(signedOut('expired')),
  });
  const context: StoreContext = {apiClient, services};
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: createRootReducer(services),
    devTools: __DEV__,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk the whole cached catalog on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sagaMiddleware),
  });

  // A failed cleanup is repeated at the next launch.
  await Promise.allSettled([
    clearSecretsOnFirstLaunch(services),
    services.files.clearTemporaryFiles(),
  ]);
  const [persistor] = await Promise.all([
    restoreState(store),
    apiClient.restoreSession(),
  ]);
  if (readError) {
    if (!canDiscardUnreadableData) {
      throw readError;
    }
    await Promise.allSettled([persistor.purge()]);
  }
  persistor.persist();
  // The tokens and the patient are stored apart, and neither is usable alone.
  const hasTokens = apiClient.getAccessToken() !== undefined;
  const isSessionCorrupt = hasTokens !== selectIsSignedIn(store.getState());
  // Unreadable preferences may have held the biometric lock, so the session ends with them.
  if (isSessionCorrupt || readError) {
    store.dispatch(signedOut('expired'));
    await Promise.allSettled([apiClient.endSession()]);
  }

  const unsubscribe = subscribeToDeviceEvents(store, persistor, services);
  sagaMiddleware.run(rootSaga, context);
  const stop = () => {
    unsubscribe();
    store.dispatch(END);
  };
  return {store, stop};
}
