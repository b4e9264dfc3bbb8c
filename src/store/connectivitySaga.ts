import {delay, race, take, takeLeading} from 'redux-saga/effects';
import {api} from '../api/endpoints.generated';
import {
  selectHasNetwork,
  selectIsOnline,
  serverReachabilityChanged,
} from './connectivitySlice';
import {appForegrounded} from './lifecycle';
import type {RootState} from './rootReducer';
import {ignoreFailure, runRequest, selectState, type Saga} from './sagaEffects';

export const FIRST_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 15_000;

const selectShouldProbe = (state: RootState) =>
  selectHasNetwork(state) && !selectIsOnline(state);

/** Offline screens disable their requests, so only a probe notices that the server is back. */
function* probeServer(): Saga {
  let delayMs = FIRST_PROBE_DELAY_MS;
  while (yield* selectState(selectShouldProbe)) {
    yield race([delay(delayMs), take(appForegrounded)]);
    yield* ignoreFailure(() =>
      runRequest(
        api.endpoints.getLiveness.initiate(undefined, {forceRefetch: true}),
      ),
    );
    delayMs = Math.min(delayMs * 2, MAX_PROBE_DELAY_MS);
  }
}

export function* connectivitySaga(): Saga {
  yield takeLeading(serverReachabilityChanged.match, probeServer);
}
