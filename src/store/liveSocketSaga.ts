import {delay, put, race, take} from 'redux-saga/effects';
import {api} from '../api/endpoints.generated';
import type {PushMessage} from '../services/push';
import type {StoreContext} from './context';
import {appForegrounded, connectionRestored} from './lifecycle';
import {pushMessageReceived} from './notificationsSlice';
import {ignoreFailure, type Saga} from './sagaEffects';

export const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Reloads whatever the lab or another device can change. Only data in use is fetched. */
const reloadLiveData = () =>
  api.util.invalidateTags([
    'Appointments',
    'Invoices',
    'Notifications',
    'Orders',
    'Purchases',
  ]);

/** Handles one connection's messages until it ends. */
function* followConnection(): Saga<{
  hasConnected: boolean;
  isTokenRejected: boolean;
}> {
  let hasConnected = false;
  while (true) {
    const {payload}: {payload: PushMessage} = yield take(pushMessageReceived);
    if (payload.kind === 'disconnected') {
      return {hasConnected, isTokenRejected: payload.isTokenRejected};
    }
    // `connected` reloads too, to catch up on what happened without a socket.
    if (payload.kind === 'connected' || payload.kind === 'data_changed') {
      hasConnected = true;
      yield put(reloadLiveData());
    }
  }
}

/** Keeps the live-update socket open until this saga is cancelled. */
export function* keepSocketOpen({apiClient, services}: StoreContext): Saga {
  let delayMs = FIRST_RECONNECT_DELAY_MS;
  try {
    while (true) {
      services.push.register(apiClient.getAccessToken() ?? '');
      const {hasConnected, isTokenRejected} = yield* followConnection();
      if (isTokenRejected) {
        // If the session was revoked, the refresh is refused and that signs the patient out.
        yield* ignoreFailure(() => apiClient.refreshTokens());
      }
      delayMs = hasConnected
        ? FIRST_RECONNECT_DELAY_MS
        : Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
      // The jitter spreads the reconnections that follow a server restart.
      yield race([
        delay(delayMs * (0.5 + Math.random() / 2)),
        take([appForegrounded.type, connectionRestored.type]),
      ]);
    }
  } finally {
    services.push.unregister();
  }
}
