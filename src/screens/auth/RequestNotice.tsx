import {getErrorCode} from '../../api/apiError';
import {useErrorMessage} from '../../api/errorMessage';
import {Notice, OfflineBanner} from '../../components';
import {useRequestStatus} from './useRequestStatus';

/** Explains why a sign-in step failed or is disabled. */
export function RequestNotice({error}: {error: unknown}) {
  const getErrorMessage = useErrorMessage();
  const {isUnreachable} = useRequestStatus(error);
  if (isUnreachable) {
    return <OfflineBanner />;
  }
  if (error === undefined || getErrorCode(error) === 'offline') {
    return null;
  }
  return <Notice tone="error" message={getErrorMessage(error)} />;
}
