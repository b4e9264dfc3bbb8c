import {getErrorCode, isConnectionError} from '../../api/apiError';
import {selectHasNetwork} from '../../store/connectivitySlice';
import {useAppSelector, useIsOnline} from '../../store/hooks';

/** Tells a slow service, which offers a retry, from an unreachable one, which disables the form. */
export function useRequestStatus(error: unknown) {
  const isOnline = useIsOnline();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const hasTimedOut = hasNetwork && getErrorCode(error) === 'timeout';
  return {
    isUnreachable: !isOnline && !hasTimedOut,
    shouldOfferRetry: isConnectionError(error),
  };
}
