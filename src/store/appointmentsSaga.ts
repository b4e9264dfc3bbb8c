import type {UnknownAction} from '@reduxjs/toolkit';
import {put, takeEvery} from 'redux-saga/effects';
import {appointmentsApi, UPCOMING_QUERY} from '../api/appointments';
import {selectState, type Saga} from './sagaEffects';
import {signedIn} from './sessionActions';
import {selectIsSignedIn} from './sessionSlice';

/**
 * Subscribes to the upcoming list until the API cache is reset, so the stored copy and the
 * reminders follow every invalidation, reconnect and return to the app, whichever screen is open.
 */
function* subscribeToUpcoming(): Saga {
  if (yield* selectState(selectIsSignedIn)) {
    const request =
      appointmentsApi.endpoints.listAppointments.initiate(UPCOMING_QUERY);
    yield put(request as unknown as UnknownAction);
  }
}

export function* appointmentsSaga(): Saga {
  yield takeEvery(
    [signedIn.type, appointmentsApi.util.resetApiState.type],
    subscribeToUpcoming,
  );
  yield* subscribeToUpcoming();
}
