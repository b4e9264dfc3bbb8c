import {fork, put, takeEvery} from 'redux-saga/effects';
import {api} from '../api/endpoints.generated';
import type {StoreContext} from './context';
import {ignoreFailure, runRequest, selectState, type Saga} from './sagaEffects';
import {signedOut, type SignOutReason} from './sessionActions';
import {selectIsSignedIn} from './sessionSlice';

function* clearDevice(
  {apiClient, services}: StoreContext,
  {payload: reason}: ReturnType<typeof signedOut>,
): Saga {
  if (reason === 'requested') {
    // Signing out works offline too: without its tokens, the session cannot be used.
    yield fork(ignoreFailure, () => apiClient.revokeSession());
  }
  yield fork(ignoreFailure, () => apiClient.endSession());
  yield put(api.util.resetApiState());
  yield* ignoreFailure(() => services.files.clearTemporaryFiles());
}

function* signOut(reason: SignOutReason): Saga {
  yield put(signedOut(reason));
}

export function* sessionSaga(context: StoreContext): Saga {
  const {deleteAccount, getPatient, signOutAllDevices} = api.endpoints;
  yield takeEvery(signedOut.match, clearDevice, context);
  yield takeEvery(signOutAllDevices.matchFulfilled, signOut, 'all_devices');
  yield takeEvery(deleteAccount.matchFulfilled, signOut, 'account_deleted');

  // The stored patient shows at once; this picks up edits and revocations made elsewhere.
  if (yield* selectState(selectIsSignedIn)) {
    yield* ignoreFailure(() => runRequest(getPatient.initiate()));
  }
}
