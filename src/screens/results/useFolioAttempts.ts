import {useState} from 'react';

import {isApiError, type ApiErrorCode} from '../../api/apiError';
import {
  folioAttemptFailed,
  folioLockedByServer,
  selectFolioLockEnd,
} from '../../store/folioLockSlice';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {useRemainingSeconds} from '../../utils/useRemainingSeconds';

/** The refusals that the server counts against a folio. */
const COUNTED_ERROR_CODES: ApiErrorCode[] = [
  'invalid_folio_or_code',
  'birth_date_mismatch',
  'order_already_linked',
];

/** Tracks the requests that present `folio` with an access code, and their lock after five failures. */
export function useFolioAttempts(folio: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>();
  const lockSeconds = useRemainingSeconds(
    useAppSelector(state => selectFolioLockEnd(state, folio)),
  );

  function recordFailure(failure: unknown) {
    if (
      isApiError(failure) &&
      failure.errorCode === 'folio_locked' &&
      failure.retryAfterSeconds
    ) {
      dispatch(
        folioLockedByServer({
          folio,
          lockEnd: Date.now() + failure.retryAfterSeconds * 1000,
        }),
      );
      return;
    }
    if (
      isApiError(failure) &&
      COUNTED_ERROR_CODES.includes(failure.errorCode)
    ) {
      dispatch(folioAttemptFailed(Date.now()));
    }
    setError(failure);
  }

  return {
    error,
    lockSeconds,
    canAttempt: isOnline && lockSeconds === 0,
    clearError: () => setError(undefined),
    async runAttempt(sendRequest: () => Promise<void>) {
      setError(undefined);
      await sendRequest().catch(recordFailure);
    },
  };
}

export type FolioAttempts = ReturnType<typeof useFolioAttempts>;
