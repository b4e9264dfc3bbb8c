import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '../../api/errorMessage';
import {Notice} from '../../components';
import {formatCountdown} from '../../utils/useRemainingSeconds';
import type {FolioAttempts} from './useFolioAttempts';

/** Shows the lock's countdown, or else the last refusal. */
export function AttemptNotice({attempts}: {attempts: FolioAttempts}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {error, lockSeconds} = attempts;
  if (lockSeconds > 0) {
    return (
      <Notice
        tone="error"
        icon="lock-closed-outline"
        title={t('results.folio.lockedTitle')}
        message={t('results.folio.lockedMessage', {
          time: formatCountdown(lockSeconds),
        })}
      />
    );
  }
  return error === undefined ? null : (
    <Notice tone="error" message={getErrorMessage(error)} />
  );
}
