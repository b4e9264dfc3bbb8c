import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '../api/errorMessage';
import {useIsOnline} from '../store/hooks';
import {EmptyState} from './EmptyState';
import {OfflineBanner} from './OfflineBanner';
import {ScreenContent} from './ScreenContent';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Explains a failed load and offers a retry. Offline, it shows the banner too. */
export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const action = {label: t('common.retry'), onPress: onRetry};
  return (
    <ScreenContent>
      <OfflineBanner />
      {isOnline ? (
        <EmptyState
          icon="alert-circle-outline"
          badgeIcon="refresh"
          title={t('common.loadFailed')}
          message={getErrorMessage(error)}
          action={action}
        />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          badgeIcon="wifi"
          title={t('common.offline.emptyTitle')}
          message={t('common.offline.emptyMessage')}
          action={{...action, variant: 'secondary'}}
        />
      )}
    </ScreenContent>
  );
}
