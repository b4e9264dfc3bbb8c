import type {AppThunk} from '../store/createStore';
import {signedIn} from '../store/sessionActions';
import {api} from './endpoints.generated';
import type {Patient, SignInCodeVerification} from './types.generated';

export {useRequestSignInCodeMutation} from './endpoints.generated';

/** Exchanges an emailed code for a session, or rejects with an `ApiError`. */
export function signIn(
  signInCodeVerification: SignInCodeVerification,
): AppThunk<Promise<Patient>> {
  return async (dispatch, _getState, {apiClient}) => {
    const {patient, ...tokens} = await dispatch(
      // Untracked, so that the tokens never enter the store.
      api.endpoints.verifySignInCode.initiate(
        {signInCodeVerification},
        {track: false},
      ),
    ).unwrap();
    // The code is spent, so a keychain failure costs only the next launch's session.
    await Promise.allSettled([apiClient.startSession(tokens)]);
    dispatch(signedIn(patient));
    return patient;
  };
}
