import {isAnyOf} from '@reduxjs/toolkit';
import {delay, put, race, take, takeLatest} from 'redux-saga/effects';
import {api} from '../api/endpoints.generated';
import {guestSessionEnded, selectGuestSession} from './guestSlice';
import {appForegrounded} from './lifecycle';
import {selectState, type Saga} from './sagaEffects';
import {guestSessionExpired} from './sessionActions';

function* expireGuestSession(): Saga {
  let session = yield* selectState(selectGuestSession);
  while (session?.token && Date.now() < session.expiresAt) {
    // Timers stop in the background, so the clock is read again on return.
    yield race([delay(session.expiresAt - Date.now()), take(appForegrounded)]);
    session = yield* selectState(selectGuestSession);
  }
  if (session?.token) {
    yield put(guestSessionExpired());
  }
}

/** Keeps the guest's order from staying in the cache after the access to it has ended. */
function* dropGuestData(): Saga {
  yield take(isAnyOf(guestSessionEnded, guestSessionExpired));
  yield put(api.util.resetApiState());
}

export function* guestSaga(): Saga {
  const {createGuestSession} = api.endpoints;
  yield takeLatest(createGuestSession.matchFulfilled, expireGuestSession);
  yield takeLatest(createGuestSession.matchFulfilled, dropGuestData);
}
