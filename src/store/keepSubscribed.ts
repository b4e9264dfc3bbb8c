import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {put, takeEvery} from 'redux-saga/effects';
import {baseApi} from '../api/baseApi';
import {selectState, type Saga} from './sagaEffects';
import {signedIn} from './sessionActions';
import {selectIsSignedIn} from './sessionSlice';

/**
 * Keeps `endpoint.initiate(…)` subscribed while a patient is signed in, so that it follows every
 * invalidation, reconnect and return to the app, whichever screen is open.
 */
export function* keepSubscribed(
  request: ThunkAction<unknown, any, any, UnknownAction>,
): Saga {
  function* subscribe(): Saga {
    if (yield* selectState(selectIsSignedIn)) {
      yield put(request as unknown as UnknownAction);
    }
  }
  // Resetting the cache drops its subscriptions.
  yield takeEvery([signedIn.type, baseApi.util.resetApiState.type], subscribe);
  yield* subscribe();
}
