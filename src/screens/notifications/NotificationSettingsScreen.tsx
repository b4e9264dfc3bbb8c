import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errorMessage';
import {
  useGetNotificationSettingsQuery,
  useSaveNotificationSettingsMutation,
} from '../../api/notifications';
import type {NotificationSettings} from '../../api/types.generated';
import {
  Header,
  ListGroup,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenContent,
  SectionTitle,
  showToast,
  Skeleton,
  SkeletonRows,
  SwitchRow,
  Text,
  type IconName,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {
  permissionRequested,
  selectPushPermission,
} from '../../store/notificationsSlice';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {NotificationsSignedOut} from './NotificationsSignedOut';

const SWITCHES: {name: keyof NotificationSettings; icon: IconName}[] = [
  {name: 'resultReady', icon: 'document-text-outline'},
  {name: 'status', icon: 'flask-outline'},
  {name: 'reminder', icon: 'calendar-outline'},
  {name: 'payment', icon: 'card-outline'},
];

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useGetNotificationSettingsQuery(undefined, {skip: !isSignedIn});
  const skeleton = (
    <Skeleton>
      <SkeletonRows count={SWITCHES.length} />
    </Skeleton>
  );
  return (
    <Screen
      scroll={false}
      header={<Header title={t('notifications.settings.title')} />}>
      {isSignedIn ? (
        <QueryContent query={query} skeleton={skeleton}>
          {settings => <SettingsList settings={settings} />}
        </QueryContent>
      ) : (
        <NotificationsSignedOut />
      )}
    </Screen>
  );
}

function SettingsList({settings}: {settings: NotificationSettings}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [saveSettings] = useSaveNotificationSettingsMutation();

  async function saveChange(change: Partial<NotificationSettings>) {
    const {error} = await saveSettings({
      notificationSettings: {...settings, ...change},
    });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <ScreenContent>
      <OfflineBanner message={t('account.offline')} />
      <PermissionNotice />
      <SectionTitle title={t('notifications.settings.heading')} />
      <ListGroup hasIcons>
        {SWITCHES.map(({name, icon}) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`notifications.settings.${name}.title`)}
            subtitle={t(`notifications.settings.${name}.subtitle`)}
            disabled={!isOnline}
            value={settings[name]}
            onChange={value => saveChange({[name]: value})}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">{t('notifications.settings.footnote')}</Text>
    </ScreenContent>
  );
}

function PermissionNotice() {
  const {t} = useTranslation();
  const {browser} = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('notifications.settings.permission.title')}
      message={t('notifications.settings.permission.message')}
      action={{
        label: t(`notifications.settings.permission.${permission}`),
        onPress: () =>
          permission === 'denied'
            ? browser.openAppSettings()
            : dispatch(permissionRequested()),
      }}
    />
  );
}
