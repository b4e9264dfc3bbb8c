import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errorMessage';
import {
  useInboxInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notifications';
import {
  Button,
  EmptyState,
  Header,
  HeaderAction,
  PagedList,
  Screen,
  SectionTitle,
  showToast,
  useBrowseStudiesAction,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectUnreadCount} from '../../store/notificationsSlice';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {NotificationCard} from './NotificationCard';
import {NotificationsSignedOut} from './NotificationsSignedOut';
import {useOpenNotification} from './useOpenNotification';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const settingsAction = isSignedIn && (
    <HeaderAction
      icon="settings-outline"
      label={t('notifications.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen
      scroll={false}
      header={
        <Header title={t('notifications.title')} actions={settingsAction} />
      }>
      {isSignedIn ? <Inbox /> : <NotificationsSignedOut />}
    </Screen>
  );
}

function Inbox() {
  const {t} = useTranslation();
  const browseStudiesAction = useBrowseStudiesAction();
  const query = useInboxInfiniteQuery();
  const openNotification = useOpenNotification();
  return (
    <PagedList
      query={query}
      header={<InboxHeader />}
      renderItem={notification => (
        <NotificationCard
          notification={notification}
          onPress={openNotification}
        />
      )}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          badgeIcon="checkmark"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
          action={browseStudiesAction}
        />
      }
    />
  );
}

function InboxHeader() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const count = useAppSelector(selectUnreadCount);
  const [markRead] = useMarkNotificationsReadMutation();

  async function markAllRead() {
    const {error} = await markRead({notificationSelection: {}});
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  if (count === 0) {
    return <SectionTitle title={t('notifications.empty.title')} />;
  }
  return (
    <SectionTitle
      title={t('notifications.unreadCount', {count})}
      trailing={
        <Button
          variant="text"
          isFlush
          size="small"
          label={t('notifications.markAllRead')}
          disabled={!isOnline}
          onPress={markAllRead}
        />
      }
    />
  );
}
