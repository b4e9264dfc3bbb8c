import {createAction} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import type {Persistor} from 'redux-persist';
import type {Services} from '../services';
import type {Unsubscribe} from '../services/device';
import {networkChanged, selectIsOnline} from './connectivitySlice';
import type {AppStore} from './createStore';

export const appForegrounded = createAction('app/foregrounded');
/** The app is online again after being offline. */
export const connectionRestored = createAction('app/connectionRestored');

/** Turns device events into actions, and makes the API cache refetch on reconnect and on return. */
export function subscribeToDeviceEvents(
  store: AppStore,
  persistor: Persistor,
  {appState, network}: Services,
): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, cacheEvents) => {
    let wasOnline = selectIsOnline(store.getState());
    const unsubscribers = [
      store.subscribe(() => {
        const isOnline = selectIsOnline(store.getState());
        const hasReconnected = isOnline && !wasOnline;
        wasOnline = isOnline;
        if (hasReconnected) {
          dispatch(cacheEvents.onOnline());
          dispatch(connectionRestored());
        }
      }),
      network.subscribe(isConnected => dispatch(networkChanged(isConnected))),
      appState.subscribe(visibility => {
        if (visibility === 'foreground') {
          dispatch(appForegrounded());
          dispatch(cacheEvents.onFocus());
        } else {
          dispatch(cacheEvents.onFocusLost());
          // Writes wait on a timer, which Android stops here, and the process may end under the card page.
          persistor.flush();
        }
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  });
}
