import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errorMessage';
import {
  useInboxInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notifications';
import {flattenPages} from '../../api/paging';
import {
  Button,
  EmptyState,
  Header,
  HeaderAction,
  List,
  OfflineBanner,
  QueryContent,
  Screen,
  SectionTitle,
  showToast,
  Skeleton,
  SkeletonCards,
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
  const notifications = flattenPages(query.data);
  const skeleton = (
    <Skeleton>
      <SkeletonCards count={5} />
    </Skeleton>
  );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {() =>
        notifications.length === 0 ? (
          <EmptyState
            icon="notifications-outline"
            badgeIcon="checkmark"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={browseStudiesAction}
          />
        ) : (
          <List
            data={notifications}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <NotificationCard
                notification={item}
                onPress={openNotification}
              />
            )}
            header={<InboxHeader fetchedAt={query.fulfilledTimeStamp} />}
            onRefresh={query.refetch}
            paging={query}
          />
        )
      }
    </QueryContent>
  );
}

function InboxHeader({fetchedAt}: {fetchedAt?: number}) {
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

  const markAllButton = (
    <Button
      variant="text"
      isFlush
      size="small"
      label={t('notifications.markAllRead')}
      disabled={!isOnline}
      onPress={markAllRead}
    />
  );
  return (
    <>
      <OfflineBanner lastUpdatedAt={fetchedAt} />
      {count > 0 ? (
        <SectionTitle
          title={t('notifications.unreadCount', {count})}
          trailing={markAllButton}
        />
      ) : (
        <SectionTitle title={t('notifications.empty.title')} />
      )}
    </>
  );
}
