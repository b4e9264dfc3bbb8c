import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../store/hooks';
import type {DateInput} from '../utils/dates';
import {useDateFormat} from '../utils/useDateFormat';
import {Notice} from './Notice';
import {useAnnouncement} from './useAnnouncement';

interface OfflineBannerProps {
  /** When the data on screen was fetched. It replaces `message`. */
  lastUpdatedAt?: DateInput | null;
  /** Says what needs a connection on this screen. */
  message?: string;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({lastUpdatedAt, message}: OfflineBannerProps) {
  const {t} = useTranslation();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('common.offline.title'));
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={
        lastUpdatedAt
          ? t('common.offline.lastUpdated', {
              day: formatRelativeDay(lastUpdatedAt, 'dayMonth'),
              time: formatDate(lastUpdatedAt, 'time'),
            })
          : message ?? t('common.offline.message')
      }
    />
  );
}
